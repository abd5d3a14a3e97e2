import {
  type FitBoundsOptions,
  latLngBounds,
  type LatLngBounds,
  type Layer,
  layerGroup,
  map as createMap,
  type Map as LeafletMap,
} from 'leaflet';

import type {
  MapCamera,
  MapCommand,
  MapEvent,
  MapOptions,
} from '../../src/components/maps/mapMessages';
import { postEvent } from '../bridge';
import type { Basemap } from './basemap';
import {
  createPinLayer,
  createPositionLayer,
  toCoordinate,
} from './locationLayers';
import { MarkerLayer } from './MarkerLayer';
import { PALETTES } from './palettes';

const MAX_ZOOM = 18;

/** The space between the outermost coordinate and the edge, in pixels. */
const CAMERA_PADDING = 28;
/** The app's zoom buttons cover this much of the right edge. */
const CONTROLS_WIDTH = 52;

/** Applies the app's commands to a Leaflet map and reports what the user presses. */
export class MapPage {
  private readonly map: LeafletMap;
  private readonly markerLayer: MarkerLayer;
  private readonly positionLayers = layerGroup();
  private readonly pinLayers = layerGroup();
  private tileLayer?: Layer;
  private options?: MapOptions;
  private hasRendered = false;

  constructor(
    container: HTMLElement,
    private readonly basemap: Basemap,
    private readonly townBounds: LatLngBounds,
  ) {
    this.map = createMap(container, {
      zoomControl: false,
      attributionControl: false,
      minZoom: basemap.minZoom,
      maxZoom: MAX_ZOOM,
      maxBounds: basemap.bounds,
      maxBoundsViscosity: 1,
    }).fitBounds(townBounds);
    this.positionLayers.addTo(this.map);
    this.pinLayers.addTo(this.map);
    this.markerLayer = new MarkerLayer(this.map, markerId =>
      postEvent<MapEvent>({ type: 'markerPressed', markerId }),
    );
    this.map.on('click', ({ latlng }) =>
      postEvent<MapEvent>({
        type: 'mapPressed',
        coordinate: toCoordinate(latlng),
      }),
    );
    this.map.on('resize', () => {
      this.limitZoomOut();
      this.revealSelection();
    });
    this.limitZoomOut();
  }

  handleCommand(command: MapCommand): void {
    switch (command.type) {
      case 'setOptions':
        return this.setOptions(command.options);
      case 'setCamera':
        return this.setCamera(command.camera);
      case 'setMarkers':
        return this.markerLayer.setMarkers(command.markers);
      case 'setSelection':
        return this.markerLayer.setSelection(command.markerId);
      case 'setPosition':
        this.positionLayers.clearLayers();
        if (command.position) {
          this.positionLayers.addLayer(createPositionLayer(command.position));
        }
        return;
      case 'setPin':
        this.pinLayers.clearLayers();
        if (command.coordinate) {
          this.pinLayers.addLayer(
            createPinLayer(command.coordinate, coordinate =>
              postEvent<MapEvent>({ type: 'pinDragged', coordinate }),
            ),
          );
        }
        return;
      case 'zoomBy':
        this.map.zoomIn(command.levelCount, { animate: this.shouldAnimate() });
        return;
    }
  }

  private setOptions(options: MapOptions) {
    const { colorScheme, insets, isInteractive } = options;
    if (colorScheme !== this.options?.colorScheme) {
      this.setColorScheme(colorScheme);
    }
    document.body.style.setProperty('--inset-bottom', `${insets.bottom}px`);
    this.map.getContainer().inert = !isInteractive;
    this.options = options;
  }

  private setColorScheme(colorScheme: MapOptions['colorScheme']) {
    const palette = PALETTES[colorScheme];
    document.body.dataset.colorScheme = colorScheme;
    this.map.getContainer().style.background = palette.land;

    this.tileLayer?.remove();
    this.tileLayer = this.basemap
      .createLayer(palette)
      .once('load', () => {
        this.hasRendered = true;
        postEvent<MapEvent>({ type: 'rendered' });
      })
      .addTo(this.map);
  }

  private setCamera({ coordinates, maxZoom }: MapCamera) {
    const bounds =
      coordinates.length > 0
        ? latLngBounds(coordinates.map(({ lat, lon }) => [lat, lon]))
        : this.townBounds;

    this.map.invalidateSize();
    this.map.fitBounds(bounds, {
      maxZoom,
      ...this.getViewOptions(),
    });
  }

  /** Keeps the selected marker in view when the app's panel for it resizes the map. */
  private revealSelection() {
    const marker = this.markerLayer.findSelectedMarker();
    if (marker) {
      this.map.panInside([marker.lat, marker.lon], this.getViewOptions());
    }
  }

  /** Returns the padding that keeps a target clear of the app's own views. */
  private getViewOptions(): FitBoundsOptions {
    const { top = 0, bottom = 0 } = this.options?.insets ?? {};
    const right = this.options?.isInteractive ? CONTROLS_WIDTH : 0;
    return {
      paddingTopLeft: [CAMERA_PADDING, CAMERA_PADDING + top],
      paddingBottomRight: [CAMERA_PADDING + right, CAMERA_PADDING + bottom],
      animate: this.shouldAnimate(),
    };
  }

  /** Stops zooming out at the level that shows the whole archive. */
  private limitZoomOut() {
    this.map.options.minZoom = this.basemap.minZoom;
    this.map.setMinZoom(this.map.getBoundsZoom(this.basemap.bounds));
  }

  private shouldAnimate() {
    return this.hasRendered && !this.options?.isMotionReduced;
  }
}
