import type { Schemas } from '../api/types';
import type { ListedShelter } from './shelterStatus';

export const shelterHazards = [
  'landslide',
  'flood',
  'earthquake',
] as const satisfies Schemas['Hazard'][];

export interface ShelterFilters {
  type: Schemas['ShelterType'] | null;
  /** A shelter must be suitable for all of them. */
  hazards: Schemas['Hazard'][];
  isOpenOnly: boolean;
}

export const NO_FILTERS: ShelterFilters = {
  type: null,
  hazards: [],
  isOpenOnly: false,
};

/** `isOpenOnly` goes by the last known status, which each row shows with its age. */
export function filterShelters(
  shelters: ListedShelter[],
  { type, hazards, isOpenOnly }: ShelterFilters,
): ListedShelter[] {
  return shelters.filter(
    shelter =>
      (type === null || shelter.type === type) &&
      hazards.every(hazard => shelter.hazards.includes(hazard)) &&
      !(isOpenOnly && ['closed', 'unknown'].includes(shelter.lastKnownStatus)),
  );
}

/** Whether only people who need care may use `shelter`. */
export function isWelfareOnly({
  designations,
}: Pick<ListedShelter, 'designations'>): boolean {
  return designations.includes('welfareShelter');
}
