import type { Coordinates } from '../../src/services/location';
import town from '../../town/town.json';

export const townCenter: Coordinates = {
  latitude: town.center.lat,
  longitude: town.center.lon,
};

export const townEdge: Coordinates = {
  latitude: (town.center.lat + 3 * town.boundingBox.north) / 4,
  longitude: (town.center.lon + 3 * town.boundingBox.east) / 4,
};

export const osakaStation: Coordinates = {
  latitude: 34.7025,
  longitude: 135.4959,
};
