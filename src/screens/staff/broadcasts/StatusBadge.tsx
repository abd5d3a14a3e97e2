import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Badge, type IconName } from '../../../components/common';
import type { Tone } from '../../../theme';

type Status = Schemas['BroadcastStatus'];

const statusStyles: Record<Status, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit' },
  published: { tone: 'success', icon: 'check' },
  withdrawn: { tone: 'neutral', icon: 'block' },
};

export function StatusBadge({ status }: { status: Status }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`staff.broadcasts.statuses.${status}`)}
      {...statusStyles[status]}
    />
  );
}
