import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSystemStatus } from '../../queries/systemStatus';
import { Text } from '../common';

interface SendEffectsProps {
  isPushed: boolean;
  openedShelterCount?: number;
}

/** Says how many devices a send notifies and how many shelters it opens. */
export function SendEffects({
  isPushed,
  openedShelterCount = 0,
}: SendEffectsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const status = useSystemStatus();

  function describePush(): string {
    if (!isPushed) {
      return t('staff.delivery.none');
    }
    if (!status.isSuccess) {
      return t('staff.review.notifies');
    }
    const count = status.data.connectedDeviceCount;
    return t('staff.review.notifiesCount', {
      count,
      number: formatNumber(count),
    });
  }

  const effects = [
    describePush(),
    openedShelterCount > 0 &&
      t('staffOrders.review.opens', { count: openedShelterCount }),
  ];
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {effects.filter(Boolean).join('\n')}
    </Text>
  );
}
