import { findDistrictIdAt } from './districtLookup';

it('finds the district around a position', () => {
  expect(findDistrictIdAt({ lat: 36.06543, lon: 138.80758 })).toBe('narato');
});

it('finds no district outside the town', () => {
  expect(findDistrictIdAt({ lat: 35.6812, lon: 139.7671 })).toBeUndefined();
});
