/** The messages between `TownMap` and the map page in `webview/map`. */

export interface MapCoordinate {
  lat: number;
  lon: number;
}

export interface MapPosition extends MapCoordinate {
  /** Radius of the uncertainty circle, in metres. */
  accuracy: number;
}

export type MarkerStatus = 'open' | 'crowded' | 'full' | 'closed' | 'unknown';

export interface MapMarker extends MapCoordinate {
  id: string;
  /** Accessible name. The page treats it as text, never as markup. */
  label: string;
  type: 'shelter' | 'base';
  status: MarkerStatus;
}

/** The page's edges that the app's own views cover, in CSS pixels. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapOptions {
  colorScheme: 'light' | 'dark';
  insets: MapInsets;
  isInteractive: boolean;
  isMotionReduced: boolean;
}

export interface MapCamera {
  /** The coordinates to fit into the view; empty for the whole town. */
  coordinates: MapCoordinate[];
  maxZoom: number;
}

export type MapCommand =
  | { type: 'setOptions'; options: MapOptions }
  | { type: 'setCamera'; camera: MapCamera }
  | { type: 'setMarkers'; markers: MapMarker[] }
  | { type: 'setSelection'; markerId: string | null }
  | { type: 'setPosition'; position: MapPosition | null }
  | { type: 'setPin'; coordinate: MapCoordinate | null }
  | { type: 'zoomBy'; levelCount: number };

export type MapEvent =
  | { type: 'rendered' }
  | { type: 'failed'; reason: string }
  | { type: 'markerPressed'; markerId: string }
  | { type: 'mapPressed'; coordinate: MapCoordinate }
  | { type: 'pinDragged'; coordinate: MapCoordinate };
