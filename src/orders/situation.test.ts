import { findUrgentBroadcast, getSituationWithoutOrders } from './situation';

describe('getSituationWithoutOrders', () => {
  const clearInput = {
    freshness: { orders: 'current', weather: 'current', broadcasts: 'current' },
    hasWeatherWarning: false,
    hasUrgentBroadcast: false,
  } as const;

  it('is clear when every source is current and reports nothing', () => {
    expect(getSituationWithoutOrders(clearInput)).toEqual({ kind: 'clear' });
  });

  it.each([
    ['orders', 'stale'],
    ['orders', 'unknown'],
    ['weather', 'stale'],
    ['weather', 'unknown'],
    ['broadcasts', 'stale'],
    ['broadcasts', 'unknown'],
  ])('is unconfirmed when the %s source is %s', (source, sourceFreshness) => {
    const freshness = { ...clearInput.freshness, [source]: sourceFreshness };

    const situation = getSituationWithoutOrders({ ...clearInput, freshness });

    expect(situation).toEqual({ kind: 'unconfirmed', source });
  });

  it.each(['hasWeatherWarning', 'hasUrgentBroadcast'])(
    'is not clear with %s',
    condition => {
      const situation = getSituationWithoutOrders({
        ...clearInput,
        [condition]: true,
      });

      expect(situation).toEqual({ kind: 'alert' });
    },
  );
});

describe('findUrgentBroadcast', () => {
  const now = Date.parse('2026-10-11T00:00:00Z');
  const urgent = {
    category: 'evacuation',
    airedAt: '2026-10-10T00:01:00Z',
  } as const;

  it('finds one behind a later routine broadcast', () => {
    const routine = {
      category: 'general',
      airedAt: '2026-10-10T23:00:00Z',
    } as const;

    expect(findUrgentBroadcast([routine, urgent], now)).toBe(urgent);
  });

  it('ignores one that is 24 hours old', () => {
    const old = { ...urgent, airedAt: '2026-10-10T00:00:00Z' };

    expect(findUrgentBroadcast([old], now)).toBeUndefined();
  });

  it('ignores the broadcast of a lifting', () => {
    const lifting = {
      ...urgent,
      category: 'emergency',
      orderStatus: 'current',
    } as const;

    expect(findUrgentBroadcast([lifting], now)).toBeUndefined();
  });
});
