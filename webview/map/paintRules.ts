import {
  exp,
  type Filter,
  LineSymbolizer,
  type PaintRule,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

import { matchClass, matchSurface } from './featureFilters';
import type { Palette } from './palettes';

/** Line widths in pixels at zoom 12, 15 and 18. */
type Widths = [number, number, number];

interface Road {
  filter: Filter;
  widths: Widths;
  color: 'street' | 'mainRoad' | 'highway';
  minZoom?: number;
}

const CASING_WIDTH = 1.4;

/** In painting order: larger roads cover smaller ones. */
const ROADS: Road[] = [
  {
    filter: matchClass('service'),
    widths: [0, 1, 5],
    color: 'street',
    minZoom: 15,
  },
  {
    filter: matchClass('minor'),
    widths: [0.3, 2.4, 11],
    color: 'street',
    minZoom: 13,
  },
  { filter: matchClass('tertiary'), widths: [0.8, 4, 14], color: 'street' },
  {
    filter: matchClass('secondary', 'primary'),
    widths: [1.4, 5, 16],
    color: 'mainRoad',
  },
  {
    filter: matchClass('trunk', 'motorway'),
    widths: [2.2, 6.5, 19],
    color: 'highway',
  },
];

/** Returns the rules that draw OpenMapTiles layers in `palette`, bottom first. */
export function createPaintRules(palette: Palette): PaintRule[] {
  return [
    ...createLandRules(palette),
    ...createWaterRules(palette),
    {
      dataLayer: 'building',
      minzoom: 14,
      symbolizer: new PolygonSymbolizer({
        fill: palette.building,
        stroke: palette.buildingOutline,
        width: zoom => (zoom >= 16 ? 0.6 : 0),
      }),
    },
    {
      dataLayer: 'boundary',
      symbolizer: createDashedLine(palette.boundary, 1.5, [6, 4]),
    },
    ...createRoadRules(palette),
    ...createRailwayRules(palette),
  ];
}

function createLandRules(palette: Palette): PaintRule[] {
  return [
    createFillRule('landcover', palette.wood, matchClass('wood')),
    createFillRule('landcover', palette.grass, matchClass('grass', 'wetland')),
    createFillRule('landcover', palette.farmland, matchClass('farmland')),
    createFillRule('landcover', palette.sand, matchClass('sand', 'rock')),
    createFillRule(
      'landuse',
      palette.campus,
      matchClass('school', 'university', 'kindergarten', 'hospital'),
    ),
    createFillRule(
      'landuse',
      palette.industry,
      matchClass('industrial', 'railway', 'quarry'),
    ),
    createFillRule(
      'landuse',
      palette.grass,
      matchClass('pitch', 'playground', 'stadium'),
    ),
  ];
}

function createWaterRules(palette: Palette): PaintRule[] {
  return [
    {
      dataLayer: 'waterway',
      minzoom: 13,
      filter: matchSurface(matchClass('stream', 'canal', 'drain', 'ditch')),
      symbolizer: createLine(palette.water, [0.5, 1.2, 3]),
    },
    {
      dataLayer: 'waterway',
      filter: matchSurface(matchClass('river')),
      symbolizer: createLine(palette.water, [1.2, 3, 9]),
    },
    createFillRule('water', palette.water),
  ];
}

function createRoadRules(palette: Palette): PaintRule[] {
  const createRule = (road: Road, symbolizer: LineSymbolizer): PaintRule => ({
    dataLayer: 'transportation',
    filter: road.filter,
    minzoom: road.minZoom,
    symbolizer,
  });

  return [
    {
      dataLayer: 'transportation',
      minzoom: 15,
      filter: matchClass('path', 'track'),
      symbolizer: createDashedLine(palette.footpath, 1, [3, 2]),
    },
    ...ROADS.map(road =>
      createRule(
        road,
        createLine(palette[`${road.color}Casing`], road.widths, CASING_WIDTH),
      ),
    ),
    ...ROADS.map(road =>
      createRule(road, createLine(palette[road.color], road.widths)),
    ),
  ];
}

/** Japanese maps draw a surface railway as a line of alternating blocks. */
function createRailwayRules(palette: Palette): PaintRule[] {
  const isMainLine: Filter = (_zoom, { props }) =>
    (props.class === 'rail' || props.class === 'transit') && !props.service;

  return [
    {
      dataLayer: 'transportation',
      filter: isMainLine,
      symbolizer: createDashedLine(palette.railway, 1, [4, 4]),
    },
    {
      dataLayer: 'transportation',
      filter: matchSurface(isMainLine),
      symbolizer: createLine(palette.railway, [1.4, 3.4, 5]),
    },
    {
      dataLayer: 'transportation',
      minzoom: 15,
      filter: matchSurface(isMainLine),
      symbolizer: createDashedLine(palette.land, 1.8, [9, 9]),
    },
  ];
}

function createFillRule(
  dataLayer: string,
  fill: string,
  filter?: Filter,
): PaintRule {
  return { dataLayer, filter, symbolizer: new PolygonSymbolizer({ fill }) };
}

function createLine(color: string, widths: Widths, extraWidth = 0) {
  const stops = widths.map((width, index) => [
    12 + index * 3,
    width + extraWidth,
  ]);
  return new LineSymbolizer({
    color,
    width: exp(1.5, stops),
    lineCap: 'round',
    lineJoin: 'round',
  });
}

function createDashedLine(color: string, width: number, dash: number[]) {
  return new LineSymbolizer({
    color,
    dash,
    dashColor: color,
    dashWidth: width,
  });
}
