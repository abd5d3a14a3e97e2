import { buildEvacuationOrder } from '../../test/factories/evacuationOrders';
import { findOrderWithShelterGuidance, sortOrders } from './orderPriority';

const level3InHonmachi = buildEvacuationOrder({
  level: 3,
  hazard: 'flood',
  districtIds: ['honmachi'],
});
const level4InNarato = buildEvacuationOrder({
  level: 4,
  hazard: 'flood',
  districtIds: ['narato'],
});
const level5InNarato = buildEvacuationOrder({
  level: 5,
  districtIds: ['narato'],
});

describe('sortOrders', () => {
  it('puts the highest level first', () => {
    expect(sortOrders([level3InHonmachi, level4InNarato], null)).toEqual([
      level4InNarato,
      level3InHonmachi,
    ]);
  });

  it('puts my district before a higher level elsewhere', () => {
    expect(sortOrders([level4InNarato, level3InHonmachi], 'honmachi')).toEqual([
      level3InHonmachi,
      level4InNarato,
    ]);
  });
});

describe('findOrderWithShelterGuidance', () => {
  it('skips a level 5 order', () => {
    expect(
      findOrderWithShelterGuidance([level5InNarato, level3InHonmachi], null),
    ).toBe(level3InHonmachi);
  });

  it('finds none while my district is under level 5', () => {
    expect(
      findOrderWithShelterGuidance([level5InNarato, level4InNarato], 'narato'),
    ).toBeUndefined();
  });
});
