import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';

type Category = Schemas['BroadcastCategory'];

export const categoryStyles: Record<Category, { tone: Tone; icon: IconName }> =
  {
    emergency: { tone: 'emergency', icon: 'warning' },
    evacuation: { tone: 'caution', icon: 'directions-run' },
    general: { tone: 'info', icon: 'info' },
  };

export function CategoryBadge({ category }: { category: Category }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.categories.${category}`)}
      {...categoryStyles[category]}
    />
  );
}
