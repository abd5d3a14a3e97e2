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
  land: '#101827',
  wood: '#102423',
  grass: '#142A29',
  farmland: '#132028',
  sand: '#252C38',
  campus: '#1A2134',
  industry: '#161E2F',
  water: '#173C63',
  building: '#1C2638',
  buildingOutline: '#27334A',
  boundary: '#6E6499',
  footpath: '#56647B',
  street: '#36445B',
  streetCasing: '#0C1320',
  mainRoad: '#5C6A83',
  mainRoadCasing: '#0C1320',
  highway: '#8C7853',
  highwayCasing: '#0C1320',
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
