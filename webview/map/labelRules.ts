import {
  CenteredTextSymbolizer,
  type LabelRule,
  LineLabelSymbolizer,
  OffsetTextSymbolizer,
  TextPlacements,
} from 'protomaps-leaflet';

import { matchClass } from './featureFilters';
import type { Palette } from './palettes';

/** tilemaker stores the local name in `name:latin`, whatever its script. */
const NAME_PROPERTIES = ['name:ja', 'name', 'name:latin'];

const LANDMARK_CLASSES = [
  'town_hall',
  'school',
  'hospital',
  'post',
  'library',
  'police',
  'fire_station',
];

/** Returns the label rules in `palette`. Earlier rules win a collision. */
export function createLabelRules(palette: Palette): LabelRule[] {
  const createTextStyle = (font: string, fill: string) => ({
    labelProps: NAME_PROPERTIES,
    font: `${font} sans-serif`,
    fill,
    stroke: palette.labelHalo,
    width: 1.5,
  });
  const createPointLabel = (font: string, fill: string) =>
    new CenteredTextSymbolizer(createTextStyle(font, fill));
  const createLineLabel = (fill: string) =>
    new LineLabelSymbolizer(createTextStyle('500 12px', fill));

  return [
    {
      dataLayer: 'place',
      maxzoom: 14,
      filter: matchClass('city', 'town', 'village'),
      symbolizer: createPointLabel('700 16px', palette.placeLabel),
    },
    {
      dataLayer: 'poi',
      minzoom: 13,
      filter: matchClass('railway'),
      symbolizer: createPointLabel('700 13px', palette.stationLabel),
    },
    {
      dataLayer: 'place',
      minzoom: 13,
      filter: matchClass('quarter', 'suburb', 'hamlet', 'neighbourhood'),
      symbolizer: createPointLabel('600 13px', palette.minorLabel),
    },
    {
      dataLayer: 'mountain_peak',
      minzoom: 13,
      symbolizer: createPointLabel('500 12px', palette.peakLabel),
    },
    {
      dataLayer: 'poi',
      minzoom: 15,
      filter: matchClass(...LANDMARK_CLASSES),
      // Most landmarks are shelters, so the label goes below their marker.
      symbolizer: new OffsetTextSymbolizer({
        ...createTextStyle('500 12px', palette.minorLabel),
        placements: [TextPlacements.S],
        offsetY: 22,
      }),
    },
    {
      dataLayer: 'transportation_name',
      minzoom: 14,
      filter: matchClass('trunk', 'primary', 'secondary', 'tertiary'),
      symbolizer: createLineLabel(palette.roadLabel),
    },
    {
      dataLayer: 'waterway',
      minzoom: 14,
      filter: matchClass('river'),
      symbolizer: createLineLabel(palette.waterLabel),
    },
    {
      dataLayer: 'poi',
      minzoom: 17,
      filter: (zoom, feature) =>
        !matchClass('bus', 'railway', ...LANDMARK_CLASSES)(zoom, feature),
      symbolizer: createPointLabel('400 12px', palette.minorLabel),
    },
  ];
}
