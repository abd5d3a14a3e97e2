import i18next from 'i18next';

import type { Language } from '../../i18n/languages';
import type { Coordinate } from '../../shelters/distance';
import { getShelterName } from '../../shelters/shelterName';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { townConfig } from '../../town/townConfig';
import type { MapCamera, MapMarker } from '../maps/mapMessages';
import { STREET_ZOOM } from '../maps/TownMap';

const NEARBY_SHELTER_COUNT = 3;
/** About 1 km: someone just across the town's border still sees themselves. */
const TOWN_MARGIN_DEGREES = 0.01;

export function toMapMarker(
  shelter: ListedShelter,
  language: Language,
): MapMarker {
  const { id, lat, lon, type, status } = shelter;
  const statusText = i18next.t(`shelters.status.${status}`, { lng: language });
  return {
    id,
    lat,
    lon,
    type,
    status,
    label: `${getShelterName(shelter, language).text}, ${statusText}`,
  };
}

export function isNearTown({ lat, lon }: Coordinate): boolean {
  const { west, south, east, north } = townConfig.boundingBox;
  return (
    lat >= south - TOWN_MARGIN_DEGREES &&
    lat <= north + TOWN_MARGIN_DEGREES &&
    lon >= west - TOWN_MARGIN_DEGREES &&
    lon <= east + TOWN_MARGIN_DEGREES
  );
}

export function createCamera(coordinates: Coordinate[]): MapCamera {
  return {
    coordinates: coordinates.map(({ lat, lon }) => ({ lat, lon })),
    maxZoom: STREET_ZOOM,
  };
}

/** Frames `position` with the first of `sortedShelters`, or all shelters for someone elsewhere. */
export function createListCamera(
  sortedShelters: Coordinate[],
  position: Coordinate | null,
): MapCamera {
  return createCamera(
    position && isNearTown(position)
      ? [position, ...sortedShelters.slice(0, NEARBY_SHELTER_COUNT)]
      : sortedShelters,
  );
}
