import { type GridLayer, latLngBounds, type LatLngBounds } from 'leaflet';
import { bytesToHeader, PMTiles } from 'pmtiles';
import { leafletLayer, type LeafletLayerOptions } from 'protomaps-leaflet';

import { readEmbeddedFile } from '../embeddedFiles';
import { createLabelRules } from './labelRules';
import { createPaintRules } from './paintRules';
import type { Palette } from './palettes';

/** Above this ratio, tiles cost more memory than they gain in sharpness. */
const MAX_PIXEL_RATIO = 2;

export interface Basemap {
  bounds: LatLngBounds;
  minZoom: number;
  createLayer(palette: Palette): GridLayer;
}

/** Opens the town's embedded `basemap.pmtiles` from memory. */
export function openBasemap(): Basemap {
  const { buffer } = readEmbeddedFile('basemap.pmtiles');
  const header = bytesToHeader(buffer);
  const archive = new PMTiles({
    getKey: () => 'basemap',
    getBytes: (offset, length) =>
      Promise.resolve({ data: buffer.slice(offset, offset + length) }),
  });

  return {
    bounds: latLngBounds(
      [header.minLat, header.minLon],
      [header.maxLat, header.maxLon],
    ),
    minZoom: header.minZoom,
    createLayer(palette) {
      const source = {
        // protomaps-leaflet declares the class of its own, older pmtiles release.
        url: archive as unknown as LeafletLayerOptions['url'],
        maxDataZoom: header.maxZoom,
        levelDiff: 0,
      };
      // The returned class extends `L.GridLayer`, which its declaration omits.
      return leafletLayer({
        sources: { '': source },
        paintRules: createPaintRules(palette),
        labelRules: createLabelRules(palette),
        backgroundColor: palette.land,
        devicePixelRatio: Math.min(
          Math.ceil(window.devicePixelRatio),
          MAX_PIXEL_RATIO,
        ),
        lang: 'ja',
      }) as unknown as GridLayer;
    },
  };
}
