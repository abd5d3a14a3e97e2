import { fetchSnapshot, type Snapshot } from './snapshot';
import type { Schemas } from './types';

export type HazardMap = Schemas['HazardMap'];
export type HazardMapKind = Schemas['HazardMapKind'];
export type HazardMapList = Schemas['HazardMapList'];

export const hazardMapKinds = [
  'landslide',
  'earthquake',
] as const satisfies HazardMapKind[];

export function fetchHazardMaps(
  previous?: Snapshot<HazardMapList>,
): Promise<Snapshot<HazardMapList>> {
  return fetchSnapshot('/hazard-maps', previous);
}
