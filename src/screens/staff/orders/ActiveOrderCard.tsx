import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button, ButtonRow, Card } from '../../../components/common';
import { SentDeviceCount } from '../../../components/staff/SentDeviceCount';
import { useLanguage } from '../../../i18n';
import { listOrderLevels } from '../../../orders/orderCommand';
import { formatDistrictNames } from '../../../town/townConfig';
import { OrderSummary, useOrderTitle } from './OrderSummary';

export function ActiveOrderCard({
  order,
}: {
  order: Schemas['StaffEvacuationOrder'];
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const title = useOrderTitle(order);

  // Every card has the same buttons, so their accessible names say which order they act on.
  function getLabelProps(label: string) {
    return {
      label,
      'aria-label': t('staffOrders.active.actionLabel', {
        action: label,
        order: `${title} · ${formatDistrictNames(order.districtIds, language)}`,
      }),
    };
  }

  return (
    <Card>
      <OrderSummary order={order} />
      <SentDeviceCount count={order.sentDeviceCount} />
      <ButtonRow>
        {listOrderLevels(order.hazard).length > 1 && (
          <Button
            variant="secondary"
            {...getLabelProps(t('staffOrders.active.change'))}
            onPress={() => navigation.navigate('StaffOrderEditor', { order })}
          />
        )}
        <Button
          variant="secondary"
          {...getLabelProps(t('staffOrders.active.lift'))}
          onPress={() => navigation.navigate('StaffOrderLift', { order })}
        />
      </ButtonRow>
      <Button
        variant="text"
        {...getLabelProps(t('staffOrders.active.openBroadcast'))}
        onPress={() =>
          navigation.navigate('StaffBroadcast', {
            broadcastId: order.broadcastId,
          })
        }
      />
    </Card>
  );
}
