import type { WeatherNotice, WeatherReport } from '../../src/api/weather';

/** Defaults to a level 3 heavy rain warning. */
export function buildWeatherNotice(
  overrides: Partial<WeatherNotice> = {},
): WeatherNotice {
  return {
    id: `weather-${overrides.code ?? '03'}`,
    code: '03',
    codeSpace: 'weather',
    level: 'warning',
    alertLevel: 3,
    event: 'レベル３大雨警報',
    issuedAt: '2026-10-10T16:40:00Z',
    expiresAt: null,
    text: '',
    source: 'agency',
    ...overrides,
  };
}

export function buildGaleAdvisory(): WeatherNotice {
  return buildWeatherNotice({
    code: '15',
    level: 'advisory',
    alertLevel: null,
    event: '強風注意報',
  });
}

/** Defaults to a current report without notices. */
export function buildWeatherReport(
  overrides: Partial<WeatherReport> = {},
): WeatherReport {
  return {
    items: [],
    source: 'agency',
    fetchedAt: new Date().toISOString(),
    ...overrides,
  };
}
