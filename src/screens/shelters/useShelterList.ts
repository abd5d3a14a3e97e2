import { useMemo } from 'react';

import { useLanguage } from '../../i18n';
import { type Coordinate, sortByDistance } from '../../shelters/distance';
import {
  filterShelters,
  type ShelterFilters,
} from '../../shelters/shelterFilters';
import { sortByName } from '../../shelters/shelterName';
import type { ListedShelter } from '../../shelters/shelterStatus';

/** Returns the shelters that match `filters`: nearest first, or by name without a position. */
export function useShelterList(
  shelters: ListedShelter[],
  filters: ShelterFilters,
  position: Coordinate | null,
): ListedShelter[] {
  const language = useLanguage();
  const sortedShelters = useMemo(
    () =>
      position
        ? sortByDistance(shelters, position)
        : sortByName(shelters, language),
    [shelters, position, language],
  );
  return useMemo(
    () => filterShelters(sortedShelters, filters),
    [sortedShelters, filters],
  );
}
