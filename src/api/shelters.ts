import { fetchSnapshot, type Snapshot } from './snapshot';
import type { Schemas } from './types';

export type Shelter = Schemas['Shelter'];
export type ShelterDetails = Schemas['ShelterDetails'];
export type ShelterList = Schemas['ShelterList'];

export function fetchShelters(
  previous?: Snapshot<ShelterList>,
): Promise<Snapshot<ShelterList>> {
  return fetchSnapshot('/shelters', previous);
}
