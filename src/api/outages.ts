import { fetchSnapshot, type Snapshot } from './snapshot';
import type { Schemas } from './types';

export type OutageArea = Schemas['OutageArea'];
export type OutageSummary = Schemas['OutageSummary'];

export function fetchOutages(
  previous?: Snapshot<OutageSummary>,
): Promise<Snapshot<OutageSummary>> {
  return fetchSnapshot('/outages', previous);
}
