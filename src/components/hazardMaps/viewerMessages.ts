/** The messages between `DocumentViewer` and the page in `webview/viewer`. */

/** A point or an offset in CSS pixels, relative to the page's top left. */
export interface ViewerPoint {
  x: number;
  y: number;
}

export type ViewerCommand =
  /** The page cannot read the app's files, so the file arrives in chunks. */
  | { type: 'appendChunk'; base64: string }
  /** Drops the chunks of an interrupted transfer. */
  | { type: 'clearChunks' }
  | { type: 'open'; fileType: 'pdf' | 'image' }
  | { type: 'setBackground'; color: string }
  | { type: 'pan'; offset: ViewerPoint }
  /** `velocity` is in pixels per second. */
  | { type: 'fling'; velocity: ViewerPoint }
  /** `focus` defaults to the centre of the view. */
  | { type: 'zoom'; factor: number; focus?: ViewerPoint }
  | { type: 'toggleZoom'; focus: ViewerPoint }
  | { type: 'showPage'; pageIndex: number };

export interface ViewerState {
  pageIndex: number;
  pageCount: number;
  canZoomIn: boolean;
  canZoomOut: boolean;
}

export type ViewerEvent =
  | { type: 'rendered' }
  | { type: 'failed'; reason: string }
  | { type: 'stateChanged'; state: ViewerState };
