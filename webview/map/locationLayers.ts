import {
  circle,
  divIcon,
  type Layer,
  type LatLng,
  layerGroup,
  marker,
} from 'leaflet';

import type {
  MapCoordinate,
  MapPosition,
} from '../../src/components/maps/mapMessages';
import { createPinIcon } from './markerIcons';

/** Rounds to 6 decimals (about 0.1 m), the precision of published shelter lists. */
export function toCoordinate({ lat, lng }: LatLng): MapCoordinate {
  return { lat: Number(lat.toFixed(6)), lon: Number(lng.toFixed(6)) };
}

/** Creates the device's position: a dot inside its accuracy circle. */
export function createPositionLayer({
  lat,
  lon,
  accuracy,
}: MapPosition): Layer {
  return layerGroup([
    circle([lat, lon], {
      radius: accuracy,
      className: 'accuracy',
      interactive: false,
    }),
    marker([lat, lon], {
      icon: divIcon({ className: 'position', iconSize: [22, 22] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: 500,
    }),
  ]);
}

/** Creates the draggable pin with which staff choose a coordinate. */
export function createPinLayer(
  { lat, lon }: MapCoordinate,
  onDragEnd: (coordinate: MapCoordinate) => void,
): Layer {
  const pin = marker([lat, lon], {
    icon: createPinIcon(),
    draggable: true,
    autoPan: true,
    keyboard: false,
    zIndexOffset: 2000,
  });
  return pin.on('dragend', () => onDragEnd(toCoordinate(pin.getLatLng())));
}
