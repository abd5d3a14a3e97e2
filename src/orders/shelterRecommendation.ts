import type { EvacuationOrder } from '../api/evacuationOrders';
import { isWelfareOnly } from '../shelters/shelterFilters';
import {
  isAcceptingPeople,
  type ListedShelter,
} from '../shelters/shelterStatus';

/** Returns the shelters that anyone may be sent to while `orders` are active. */
export function listRecommendableShelters(
  shelters: readonly ListedShelter[],
  orders: readonly EvacuationOrder[],
): ListedShelter[] {
  return shelters.filter(
    shelter =>
      shelter.type === 'shelter' &&
      isAcceptingPeople(shelter.lastKnownStatus) &&
      !isWelfareOnly(shelter) &&
      orders.every(order => shelter.hazards.includes(order.hazard)),
  );
}
