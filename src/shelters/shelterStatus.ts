import type { Shelter, ShelterDetails } from '../api/shelters';

export type ShelterStatus = 'open' | 'crowded' | 'full' | 'closed' | 'unknown';

/** A shelter as residents see it. */
export interface ListedShelter extends ShelterDetails {
  /** `unknown` unless the data is current, so it can be trusted as it is. */
  status: ShelterStatus;
  /** What the server last said. Show it only together with the data's age. */
  lastKnownStatus: ShelterStatus;
  /** Staff may leave it unset for an open shelter. */
  occupancy?: Shelter['occupancy'];
  statusUpdatedAt: string | null;
}

/** Combines `isOpen` and `occupancy` into one value. */
export function getShelterStatus({
  isOpen,
  occupancy,
}: Pick<Shelter, 'isOpen' | 'occupancy'>): ShelterStatus {
  if (!isOpen) {
    return 'closed';
  }
  return occupancy === 'crowded' || occupancy === 'full' ? occupancy : 'open';
}

/** Whether a shelter with `status` is open and still has room. */
export function isAcceptingPeople(status: ShelterStatus): boolean {
  return status === 'open' || status === 'crowded';
}
