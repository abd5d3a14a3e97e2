import { getDistance, getGreatCircleBearing } from 'geolib';
import i18next from 'i18next';

import type { Language } from '../i18n/languages';
import { formatNumber } from '../utils/number';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** Clockwise from north. */
const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const METERS_PER_KILOMETER = 1000;
/** A position is no more accurate than this. */
const ROUNDING_METERS = 10;

/** Returns the straight-line distance in metres. */
export function getDistanceMeters(
  origin: Coordinate,
  destination: Coordinate,
): number {
  return getDistance(origin, destination);
}

export function getCompassDirection(
  origin: Coordinate,
  destination: Coordinate,
): CompassDirection {
  const sectorCount = COMPASS_DIRECTIONS.length;
  const sectorIndex = Math.round(
    (getGreatCircleBearing(origin, destination) / 360) * sectorCount,
  );
  return COMPASS_DIRECTIONS[sectorIndex % sectorCount] ?? 'north';
}

/** Returns `items` nearest first. */
export function sortByDistance<Item extends Coordinate>(
  items: readonly Item[],
  origin: Coordinate,
): Item[] {
  return items
    .map(item => ({ item, meters: getDistanceMeters(origin, item) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ item }) => item);
}

/** Formats "350 m", "1.4 km" or "86 km", with a no-break space. */
export function formatDistance(meters: number, language: Language): string {
  const roundedMeters =
    Math.max(1, Math.round(meters / ROUNDING_METERS)) * ROUNDING_METERS;
  if (roundedMeters < METERS_PER_KILOMETER) {
    return `${roundedMeters}\u00a0m`;
  }
  const kilometers = meters / METERS_PER_KILOMETER;
  const maximumFractionDigits = kilometers < 10 ? 1 : 0;
  return `${formatNumber(kilometers, language, { maximumFractionDigits })}\u00a0km`;
}

/** Returns the texts "350 m" and "north-west" for `destination`, seen from `origin`. */
export function describeOffset(
  origin: Coordinate,
  destination: Coordinate,
  language: Language,
): { distance: string; direction: string } {
  return {
    distance: formatDistance(getDistanceMeters(origin, destination), language),
    direction: i18next.t(
      `shelters.compass.${getCompassDirection(origin, destination)}`,
      { lng: language },
    ),
  };
}
