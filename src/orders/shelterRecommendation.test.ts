import { buildEvacuationOrder } from '../../test/factories/evacuationOrders';
import type { ListedShelter } from '../shelters/shelterStatus';
import { listRecommendableShelters } from './shelterRecommendation';

const orders = [
  buildEvacuationOrder({ hazard: 'flood' }),
  buildEvacuationOrder({ hazard: 'landslide' }),
];

function isRecommended(overrides: Partial<ListedShelter>) {
  const shelter = {
    type: 'shelter',
    lastKnownStatus: 'open',
    designations: ['emergencySite'],
    hazards: ['flood', 'landslide'],
    ...overrides,
  } as ListedShelter;
  return listRecommendableShelters([shelter], orders).length === 1;
}

it.each<[string, Partial<ListedShelter>]>([
  ['open', {}],
  ['crowded', { lastKnownStatus: 'crowded' }],
])('recommends a shelter that is %s', (_description, overrides) => {
  expect(isRecommended(overrides)).toBe(true);
});

it.each<[string, Partial<ListedShelter>]>([
  ['closed', { lastKnownStatus: 'closed' }],
  ['full', { lastKnownStatus: 'full' }],
  ['of unknown status', { lastKnownStatus: 'unknown' }],
  ['suitable for only one active hazard', { hazards: ['flood'] }],
  ['a disaster-response base', { type: 'base' }],
  ['welfare-only', { designations: ['welfareShelter'] }],
])('does not recommend a shelter that is %s', (_description, overrides) => {
  expect(isRecommended(overrides)).toBe(false);
});
