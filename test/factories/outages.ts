import type { OutageArea, OutageSummary } from '../../src/api/outages';

export function buildOutageArea(
  overrides: Partial<OutageArea> = {},
): OutageArea {
  return { name: '本町', households: 620, restoreEta: null, ...overrides };
}

/** Defaults to a current summary without outages. */
export function buildOutageSummary(
  overrides: Partial<OutageSummary> = {},
): OutageSummary {
  const areas = overrides.areas ?? [];
  return {
    areas,
    totalHouseholds: areas.reduce((sum, area) => sum + area.households, 0),
    fetchedAt: new Date().toISOString(),
    sourceUrl: 'https://power.example/outages',
    ...overrides,
  };
}
