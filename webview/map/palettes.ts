import type { MapOptions } from '../../src/components/maps/mapMessages';

const LIGHT_PALETTE = {
  land: '#F4F2EC',
  wood: '#D5E7CC',
  grass: '#E1EED4',
  farmland: '#ECF0DA',
  sand: '#F0EAD5',
  campus: '#F3EAD3',
  industry: '#EAE7E6',
  water: '#A8D1F0',
  building: '#E2DDD3',
  buildingOutline: '#D0C9BC',
  boundary: '#A99BC2',
  footpath: '#B3A690',
  street: '#FFFFFF',
  streetCasing: '#D3CDC1',
  mainRoad: '#FEF3C2',
  mainRoadCasing: '#DCC783',
  highway: '#FCD9A4',
  highwayCasing: '#DDA968',
  railway: '#7C8594',
  labelHalo: '#FFFFFF',
  placeLabel: '#1E293B',
  minorLabel: '#57534E',
  stationLabel: '#1E40AF',
  roadLabel: '#6B5427',
  waterLabel: '#1F6399',
  peakLabel: '#45612F',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  land: '#172133',
  wood: '#152B2B',
  grass: '#193130',
  farmland: '#1A2931',
  sand: '#252C38',
  campus: '#232B40',
  industry: '#1E273A',
  water: '#173C63',
  building: '#253147',
  buildingOutline: '#303E57',
  boundary: '#6E6499',
  footpath: '#56647B',
  street: '#3D4B63',
  streetCasing: '#131C2C',
  mainRoad: '#5C6A83',
  mainRoadCasing: '#131C2C',
  highway: '#8C7853',
  highwayCasing: '#131C2C',
  railway: '#8592A8',
  labelHalo: '#0F172A',
  placeLabel: '#F1F5F9',
  minorLabel: '#B4C0D1',
  stationLabel: '#A9CBFD',
  roadLabel: '#E0D3B4',
  waterLabel: '#8EC2F0',
  peakLabel: '#A5CBA6',
};

/** Basemap colours, muted so that the markers carry the meaning. */
export const PALETTES: Record<MapOptions['colorScheme'], Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};
