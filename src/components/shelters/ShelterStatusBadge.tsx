import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { ShelterStatus } from '../../shelters/shelterStatus';
import type { Tone } from '../../theme';
import type { Instant } from '../../utils/time';
import { Badge } from '../common';

interface ShelterStatusBadgeProps {
  status: ShelterStatus;
  /** Given when `status` is no longer confirmed: the badge turns neutral and names this time. */
  staleAsOf?: Instant;
}

const STATUS_TONES: Record<ShelterStatus, Tone> = {
  open: 'success',
  crowded: 'caution',
  full: 'emergency',
  closed: 'neutral',
  unknown: 'neutral',
};

export function ShelterStatusBadge({
  status,
  staleAsOf,
}: ShelterStatusBadgeProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();

  if (status === 'unknown') {
    return <Badge icon="help-outline" label={t('shelters.status.unknown')} />;
  }
  if (staleAsOf !== undefined) {
    const time = formatTimestamp(staleAsOf);
    return (
      <Badge
        icon="history"
        label={t(`shelters.staleStatus.${status}`, { time })}
      />
    );
  }
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`shelters.status.${status}`)} />
  );
}
