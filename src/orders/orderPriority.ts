import type { EvacuationOrder } from '../api/evacuationOrders';

export function includesDistrict(
  order: EvacuationOrder,
  districtId: string | null,
): districtId is string {
  return districtId !== null && order.districtIds.includes(districtId);
}

/** Sorts the orders for `districtId` first, then by level and time. None is dropped. */
export function sortOrders(
  orders: readonly EvacuationOrder[],
  districtId: string | null,
): EvacuationOrder[] {
  return [...orders].sort(
    (a, b) =>
      Number(includesDistrict(b, districtId)) -
        Number(includesDistrict(a, districtId)) ||
      b.level - a.level ||
      Date.parse(b.issuedAt) - Date.parse(a.issuedAt),
  );
}

/**
 * Returns the order whose card points to a shelter. Travel may be unsafe at
 * level 5, so there is none while `districtId` is under that level.
 */
export function findOrderWithShelterGuidance(
  sortedOrders: readonly EvacuationOrder[],
  districtId: string | null,
): EvacuationOrder | undefined {
  const isTravelUnsafe = sortedOrders.some(
    order => order.level === 5 && includesDistrict(order, districtId),
  );
  return isTravelUnsafe
    ? undefined
    : sortedOrders.find(order => order.level < 5);
}
