import {
  formatDistance,
  getCompassDirection,
  sortByDistance,
} from './distance';

const ORIGIN = { lat: 36, lon: 138 };

describe('getCompassDirection', () => {
  it.each([
    [0.01, 0, 'north'],
    [0.01, -0.001, 'north'],
    [0.01, 0.012, 'northEast'],
    [0, 0.01, 'east'],
    [-0.01, 0.012, 'southEast'],
    [-0.01, 0, 'south'],
    [-0.01, -0.012, 'southWest'],
    [0, -0.01, 'west'],
    [0.01, -0.012, 'northWest'],
  ])(
    'maps an offset of %p, %p degrees to %s',
    (latOffset, lonOffset, expected) => {
      const destination = {
        lat: ORIGIN.lat + latOffset,
        lon: ORIGIN.lon + lonOffset,
      };

      expect(getCompassDirection(ORIGIN, destination)).toBe(expected);
    },
  );
});

describe('formatDistance', () => {
  it.each([
    [0, '10 m'],
    [347, '350 m'],
    [996, '1 km'],
    [1_440, '1.4 km'],
    [86_400, '86 km'],
  ])('formats %p metres as %s', (meters, expected) => {
    expect(formatDistance(meters, 'en')).toBe(expected.replace(' ', '\u00a0'));
  });

  it("uses the language's decimal separator", () => {
    expect(formatDistance(1_440, 'vi')).toBe('1,4\u00a0km');
  });
});

describe('sortByDistance', () => {
  it('compares metres, not degrees', () => {
    const north = { lat: 36.01, lon: 138 };
    const east = { lat: 36, lon: 138.011 };

    expect(sortByDistance([north, east], ORIGIN)).toEqual([east, north]);
  });
});
