import { isPointInPolygon } from 'geolib';

import districtBoundaries from '../../town/districts.geo.json';

/** A GeoJSON ring: a closed list of [longitude, latitude]. */
type Ring = number[][];

interface DistrictFeature {
  properties: { id: string };
  geometry: { type: string; coordinates: Ring[] | Ring[][] };
}

const features: DistrictFeature[] = districtBoundaries.features;

/** Returns the id of the district that contains the position, if any does. */
export function findDistrictIdAt(position: { lat: number; lon: number }): string | undefined {
  return features.find(({ geometry }) => {
    const polygons = (
      geometry.type === 'MultiPolygon' ? geometry.coordinates : [geometry.coordinates]
    ) as Ring[][];
    return polygons.some(([outline = [], ...holes]) =>
      isInsideRing(position, outline) && !holes.some(hole => isInsideRing(position, hole)),
    );
  })?.properties.id;
}

function isInsideRing(position: { lat: number; lon: number }, ring: Ring): boolean {
  return isPointInPolygon(position, ring.map(([lon = 0, lat = 0]) => ({ lat, lon })));
}
