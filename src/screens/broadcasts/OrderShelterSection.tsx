import { ShelterGuidance } from '../../components/orders/ShelterGuidance';
import { findOrderWithShelterGuidance } from '../../orders/orderPriority';
import { useEvacuationOrders } from '../../queries/evacuationOrders';
import { useSettingsStore } from '../../stores/settingsStore';

/** Says where to go below an active order's text, because its notification opens there and not on Home. */
export function OrderShelterSection({ broadcastId }: { broadcastId: string }) {
  const orders = useEvacuationOrders().data?.items ?? [];
  const districtId = useSettingsStore(state => state.districtId);

  const isEvacuationRequested = orders.some(
    order => order.broadcastId === broadcastId && order.level < 5,
  );
  return isEvacuationRequested &&
    findOrderWithShelterGuidance(orders, districtId) ? (
    <ShelterGuidance orders={orders} />
  ) : null;
}
