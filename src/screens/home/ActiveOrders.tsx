import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EvacuationOrder } from '../../api/evacuationOrders';
import { ListGroup, ListRow } from '../../components/common';
import { OrderCard } from '../../components/orders/OrderCard';
import { ShelterGuidance } from '../../components/orders/ShelterGuidance';
import {
  findOrderWithShelterGuidance,
  sortOrders,
} from '../../orders/orderPriority';
import { useSettingsStore } from '../../stores/settingsStore';

/** One card for each active order, the resident's own district first. */
export function ActiveOrders({ orders }: { orders: EvacuationOrder[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
