import type { AppInfo } from '../services';
import type { Coordinate } from './distance';

/** Formats "36.05217,138.817592", which every maps app accepts as a search. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat},${lon}`;
}

/**
 * Returns the URL of a walking route to `destination`. On Android an https URL
 * would open a browser, which hides a missing maps app and needs a network.
 */
export function getDirectionsUrl(
  destination: Coordinate,
  platform: AppInfo['platform'],
): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${formatCoordinate(destination)}&dirflg=w`
    : `google.navigation:q=${formatCoordinate(destination)}&mode=w`;
}
