import { z } from 'zod';

import type { EvacuationOrder } from '../../../api/evacuationOrders';
import type { Schemas } from '../../../api/types';
import { ORDER_LEVELS, type OrderCommand } from '../../../orders/orderCommand';
import {
  isWelfareOnly,
  shelterHazards,
} from '../../../shelters/shelterFilters';
import type { ListedShelter } from '../../../shelters/shelterStatus';

export const orderFormSchema = z.object({
  level: z.literal(ORDER_LEVELS),
  hazard: z.enum(shelterHazards),
  districtIds: z.array(z.string()).min(1),
  shelterIds: z.array(z.string()),
});

export type OrderFormValues = z.infer<typeof orderFormSchema>;

/** Whether choosing `level` for `changedOrder` is a lowering, which issuing never is. */
export function isLowering(
  level: Schemas['OrderLevel'] | undefined,
  changedOrder: EvacuationOrder | undefined,
): boolean {
  return (
    level !== undefined &&
    changedOrder !== undefined &&
    level < changedOrder.level
  );
}

export function buildOrderCommand(
  { shelterIds, ...input }: OrderFormValues,
  changedOrder: EvacuationOrder | undefined,
): OrderCommand {
  return isLowering(input.level, changedOrder)
    ? { kind: 'lower', input }
    : { kind: 'issue', input: { ...input, shelterIds } };
}

/** Returns the shelters that suit `hazard`: those in `districtIds` first, welfare shelters last. */
export function listSheltersToOffer(
  shelters: readonly ListedShelter[],
  hazard: Schemas['Hazard'],
  districtIds: readonly string[],
): ListedShelter[] {
  function getRank(shelter: ListedShelter): number {
    if (isWelfareOnly(shelter)) {
      return 2;
    }
    return districtIds.some(id => id === shelter.districtId) ? 0 : 1;
  }
  return shelters
    .filter(
      ({ type, hazards }) => type === 'shelter' && hazards.includes(hazard),
    )
    .sort((a, b) => getRank(a) - getRank(b));
}

/** Returns why the server would leave `shelter` out of an order's text, if it would. */
export function getOmissionReason(
  shelter: ListedShelter,
  activeOrders: readonly EvacuationOrder[],
): 'welfareOnly' | 'otherHazard' | 'full' | undefined {
  if (isWelfareOnly(shelter)) {
    return 'welfareOnly';
  }
  if (activeOrders.some(order => !shelter.hazards.includes(order.hazard))) {
    return 'otherHazard';
  }
  return shelter.lastKnownStatus === 'full' ? 'full' : undefined;
}
