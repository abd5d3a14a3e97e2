import { getFreshness } from './freshness';

const MINUTE_MS = 60_000;
const now = Date.parse('2026-10-10T17:00:00Z');

it('reports data that never loaded as unknown', () => {
  expect(getFreshness({ asOf: undefined, isUnconfirmed: false, now })).toBe(
    'unknown',
  );
});

it.each([
  [0, 'current'],
  [15, 'current'],
  [16, 'stale'],
  [-16, 'stale'],
])('reports data aged %i minutes as %s', (ageMinutes, expected) => {
  const asOf = now - ageMinutes * MINUTE_MS;

  expect(getFreshness({ asOf, isUnconfirmed: false, now })).toBe(expected);
});

it('reports recent data as stale when it could not be confirmed', () => {
  expect(getFreshness({ asOf: now, isUnconfirmed: true, now })).toBe('stale');
});
