import type { Shelter } from '../../../api/shelters';
import type { Schemas } from '../../../api/types';

export const statusChoices = ['closed', 'open', 'crowded', 'full'] as const;

export type StatusChoice = (typeof statusChoices)[number];

/**
 * Returns the request that gives `shelters` the status `choice`. `open` reports
 * free space only if all of them are open already, so that opening a selection
 * never marks a full shelter in it as available.
 */
export function buildStatusInput(
  shelters: readonly Shelter[],
  choice: StatusChoice,
): Schemas['ShelterStatusInput'] {
  const shelterIds = shelters.map(shelter => shelter.id);
  switch (choice) {
    case 'closed':
      return { shelterIds, isOpen: false };
    case 'open':
      return shelters.every(shelter => shelter.isOpen)
        ? { shelterIds, isOpen: true, occupancy: 'available' }
        : { shelterIds, isOpen: true };
    default:
      return { shelterIds, isOpen: true, occupancy: choice };
  }
}
