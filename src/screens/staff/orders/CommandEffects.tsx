import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import type { OrderCommand } from '../../../orders/orderCommand';
import { useSystemStatus } from '../../../queries/systemStatus';

/** Says how many devices `command` notifies and how many shelters it opens. */
export function CommandEffects({ command }: { command: OrderCommand }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const status = useSystemStatus();

  const effects = [];
  if (status.isSuccess) {
    const count = status.data.connectedDeviceCount;
    effects.push(
      t('staffOrders.review.notifies', { count, number: formatNumber(count) }),
    );
  }
  if (command.kind === 'issue' && command.input.shelterIds.length > 0) {
    effects.push(
      t('staffOrders.review.opens', { count: command.input.shelterIds.length }),
    );
  }

  if (effects.length === 0) {
    return null;
  }
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {effects.join(' · ')}
    </Text>
  );
}
