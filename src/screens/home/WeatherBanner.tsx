export function WeatherBanner() {
  return null;
}
