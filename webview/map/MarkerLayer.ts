import {
  canvas,
  circleMarker,
  layerGroup,
  type Map as LeafletMap,
  marker as createLeafletMarker,
} from 'leaflet';

import type { MapMarker } from '../../src/components/maps/mapMessages';
import { selectIconMarkers } from './declutter';
import { createMarkerIcon, STATUS_COLORS } from './markerIcons';

/** The margin around the view that is also drawn, as a fraction of its size. */
const OVERSCAN_RATIO = 0.3;

/**
 * Draws the markers near the view: an icon where there is room, and a dot on
 * one shared canvas elsewhere, so that thousands of shelters stay responsive.
 */
export class MarkerLayer {
  private readonly layers = layerGroup();
  private readonly dotRenderer = canvas({
    padding: OVERSCAN_RATIO,
    tolerance: 12,
  });
  private markers: MapMarker[] = [];
  private selectedId: string | null = null;

  constructor(
    private readonly map: LeafletMap,
    private readonly onPress: (markerId: string) => void,
  ) {
    this.layers.addTo(map);
    map.on('moveend', () => this.redraw());
  }

  setMarkers(markers: MapMarker[]): void {
    this.markers = markers;
    this.redraw();
  }

  setSelection(markerId: string | null): void {
    this.selectedId = markerId;
    this.redraw();
  }

  findSelectedMarker(): MapMarker | undefined {
    return this.markers.find(({ id }) => id === this.selectedId);
  }

  private redraw() {
    const bounds = this.map.getBounds().pad(OVERSCAN_RATIO);
    const nearbyMarkers = this.markers.filter(({ lat, lon }) =>
      bounds.contains([lat, lon]),
    );
    const projectedMarkers = nearbyMarkers.map(marker => {
      const { x, y } = this.map.project([marker.lat, marker.lon]);
      return { marker, x, y };
    });
    const iconMarkers = new Set(
      selectIconMarkers(projectedMarkers, this.selectedId),
    );

    this.layers.clearLayers();
    for (const marker of nearbyMarkers) {
      const layer = iconMarkers.has(marker)
        ? this.createIcon(marker)
        : this.createDot(marker);
      layer.on('click', () => this.onPress(marker.id)).addTo(this.layers);
    }
  }

  private createIcon(marker: MapMarker) {
    const isSelected = marker.id === this.selectedId;
    return createLeafletMarker([marker.lat, marker.lon], {
      icon: createMarkerIcon(marker, isSelected),
      title: marker.label,
      zIndexOffset: isSelected ? 1000 : 0,
      // Panning on focus would redraw the icon between press and release.
      autoPanOnFocus: false,
    });
  }

  private createDot({ lat, lon, status }: MapMarker) {
    return circleMarker([lat, lon], {
      renderer: this.dotRenderer,
      radius: 5,
      color: '#FFFFFF',
      weight: 1.5,
      fillColor: STATUS_COLORS[status],
      fillOpacity: 1,
      bubblingMouseEvents: false,
    });
  }
}
