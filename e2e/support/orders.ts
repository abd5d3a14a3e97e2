import type { Schemas } from '../../src/api/types';
import shelterSnapshot from '../../town/shelters.json';
import { createIdempotencyParams, getData, type StaffApi } from './staffApi';

/** Returns the id of the sample town's shelter named `nameJa`. */
export function getShelterId(nameJa: string): string {
  const shelter = shelterSnapshot.items.find(item => item.nameJa === nameJa);
  if (!shelter) {
    throw new Error(`town/shelters.json has no shelter named ${nameJa}`);
  }
  return shelter.id;
}

/** Issues a level 4 landslide order for three districts, unless `overrides` says otherwise. */
export function issueOrder(
  staffApi: StaffApi,
  overrides: Partial<Schemas['OrderIssueInput']> = {},
) {
  return getData(
    staffApi.POST('/staff/evacuation-orders', {
      params: createIdempotencyParams(),
      body: {
        level: 4,
        hazard: 'landslide',
        districtIds: ['honmachi', 'narato', 'yuzukizawa'],
        shelterIds: ['若葉小学校', '若葉町民体育館'].map(getShelterId),
        ...overrides,
      },
    }),
  );
}
