import { toInstant, toTownDateTime } from './townDateTime';

describe('townDateTime', () => {
  it('reads 17:00 UTC as 2:00 on the next day', () => {
    const noon = toTownDateTime(Date.parse('2027-09-29T03:00:00Z'));

    const night = toTownDateTime(Date.parse('2027-09-29T17:00:00Z'));

    expect(night).toEqual({ dayIndex: noon.dayIndex + 1, minuteOfDay: 120 });
  });

  it('converts back to the same minute', () => {
    const instant = Date.parse('2027-12-31T15:07:00Z');

    expect(toInstant(toTownDateTime(instant + 30_000))).toBe(instant);
  });
});
