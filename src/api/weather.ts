import { fetchSnapshot, type Snapshot } from './snapshot';
import type { Schemas } from './types';

export type WeatherLevel = Schemas['WeatherLevel'];
export type WeatherNotice = Schemas['WeatherNotice'];
export type WeatherReport = Schemas['WeatherReport'];

export function fetchWeather(
  previous?: Snapshot<WeatherReport>,
): Promise<Snapshot<WeatherReport>> {
  return fetchSnapshot('/weather', previous);
}
