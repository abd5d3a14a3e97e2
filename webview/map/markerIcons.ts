import { divIcon, type DivIcon } from 'leaflet';

import type {
  MapMarker,
  MarkerStatus,
} from '../../src/components/maps/mapMessages';

const TOUCH_TARGET_SIZE = 48;
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** Material Icons `night_shelter` and `apartment` (Apache License 2.0). */
const TYPE_GLYPHS: Record<MapMarker['type'], string> = {
  shelter:
    'M12 3 4 9v12h16V9l-8-6zm-2.25 9.5a1.25 1.25 0 1 1 0 2.5 1.25 1.25 0 0 1 0-2.5zM17 18h-1v-1.5H8V18H7v-7h1v4.5h3.5V12H15c1.1 0 2 .9 2 2v4z',
  base: 'M17 11V3H7v4H3v14h8v-4h2v4h8V11h-4zM7 19H5v-2h2v2zm0-4H5v-2h2v2zm0-4H5V9h2v2zm4 4H9v-2h2v2zm0-4H9V9h2v2zm0-4H9V5h2v2zm4 8h-2v-2h2v2zm0-4h-2V9h2v2zm0-4h-2V5h2v2zm4 12h-2v-2h2v2zm0-4h-2v-2h2v2z',
};

/** Stroked corner symbols, so that a status never depends on colour alone. */
const STATUS_GLYPHS: Record<MarkerStatus, string | null> = {
  open: 'm6.5 12.5 4 4 7-8',
  crowded: 'M12 6v7m0 5v.1',
  full: 'm7.5 7.5 9 9m0-9-9 9',
  closed: null,
  unknown: 'M8.5 9a3.5 3.5 0 1 1 5.3 3c-1.1.7-1.8 1.1-1.8 2m0 4.5v.1',
};

export const STATUS_COLORS: Record<MarkerStatus, string> = {
  open: '#047857',
  crowded: '#C2410C',
  full: '#B91C1C',
  closed: '#64748B',
  unknown: '#64748B',
};

/** Creates a shelter's icon: shape and glyph give the type, colour the status. */
export function createMarkerIcon(
  marker: MapMarker,
  isSelected: boolean,
): DivIcon {
  const body = document.createElement('div');
  body.classList.add('marker', `marker-${marker.type}`);
  body.classList.toggle('marker-selected', isSelected);
  body.style.color = STATUS_COLORS[marker.status];
  body.append(createGlyph('marker-type', TYPE_GLYPHS[marker.type]));

  const statusGlyph = STATUS_GLYPHS[marker.status];
  if (statusGlyph) {
    body.append(createGlyph('marker-status', statusGlyph));
  }

  return divIcon({
    html: body,
    className: 'marker-target',
    iconSize: [TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE],
  });
}

/** Creates the icon of the draggable pin, anchored at its tip. */
export function createPinIcon(): DivIcon {
  const path =
    'M12 1a8 8 0 0 0-8 8c0 6 8 14.5 8 14.5S20 15 20 9a8 8 0 0 0-8-8zm0 10.5a2.5 2.5 0 1 1 0-5 2.5 2.5 0 0 1 0 5z';
  const body = document.createElement('div');
  body.append(createGlyph('pin', path));

  return divIcon({
    html: body,
    className: 'pin-target',
    iconSize: [TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE],
    iconAnchor: [TOUCH_TARGET_SIZE / 2, TOUCH_TARGET_SIZE],
  });
}

function createGlyph(className: string, pathData: string) {
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('d', pathData);

  const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
  svg.setAttribute('class', className);
  svg.setAttribute('viewBox', '0 0 24 24');
  svg.setAttribute('aria-hidden', 'true');
  svg.append(path);
  return svg;
}
