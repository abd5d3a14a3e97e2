import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EvacuationOrder } from '../../api/evacuationOrders';
import { ListGroup, ListRow, Notice } from '../../components/common';
import { OrderCard } from '../../components/orders/OrderCard';
import { ShelterGuidance } from '../../components/orders/ShelterGuidance';
import { useFormatters } from '../../hooks/useFormatters';
import {
  findOrderWithShelterGuidance,
  sortOrders,
} from '../../orders/orderPriority';
import { useSettingsStore } from '../../stores/settingsStore';

interface ActiveOrdersProps {
  orders: EvacuationOrder[];
  /** When the orders were last confirmed, if they are no longer current. */
  staleAsOf: number | undefined;
}

/** One card for each active order, the resident's own district first. */
export function ActiveOrders({ orders, staleAsOf }: ActiveOrdersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const districtId = useSettingsStore(state => state.districtId);

  const sortedOrders = sortOrders(orders, districtId);
  const guidedOrder = findOrderWithShelterGuidance(sortedOrders, districtId);

  return (
    <>
      {sortedOrders.map((order, index) => (
        <OrderCard
          key={`${order.broadcastId}/${order.level}`}
          order={order}
          isCompact={index > 0}
        >
          {order === guidedOrder && <ShelterGuidance orders={orders} />}
        </OrderCard>
      ))}
      {staleAsOf !== undefined && (
        <Notice
          tone="caution"
          icon="history"
          message={t('orders.staleOrders', {
            time: formatTimestamp(staleAsOf),
          })}
        />
      )}
      {districtId === null && (
        <ListGroup>
          <ListRow
            icon="place"
            title={t('orders.myDistrict.choose')}
            onPress={() => navigation.navigate('MyDistrict')}
          />
        </ListGroup>
      )}
    </>
  );
}
