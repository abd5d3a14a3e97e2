import type { Size } from './viewport';

export interface RenderRequest {
  canvas: HTMLCanvasElement;
  /** Canvas pixels per unit of the page's own `size`. */
  scale: number;
  /** The canvas position of the page's top left corner, in canvas pixels. */
  offsetX: number;
  offsetY: number;
  signal: AbortSignal;
}

/** One page of a PDF, or an image. */
export interface DocumentPage {
  size: Size;
  render(request: RenderRequest): Promise<void>;
  /** Frees what rendering has cached. The page can still be rendered again. */
  release?(): void;
}
