import { fetchSnapshot, type Snapshot } from './snapshot';
import type { Schemas } from './types';

export type EvacuationOrder = Schemas['EvacuationOrder'];
export type EvacuationOrderList = Schemas['EvacuationOrderList'];

export function fetchEvacuationOrders(
  previous?: Snapshot<EvacuationOrderList>,
): Promise<Snapshot<EvacuationOrderList>> {
  return fetchSnapshot('/evacuation-orders', previous);
}
