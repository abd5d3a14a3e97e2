import sheltersJson from '../../town/shelters.json';
import type { ShelterDetails } from '../api/shelters';

/**
 * The shelters at the time of the build, without status. TypeScript widens the
 * enums of an imported JSON file to `string`, hence the assertion.
 */
export const bundledShelters = sheltersJson.items as ShelterDetails[];
