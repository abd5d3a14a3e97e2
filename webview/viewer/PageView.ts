import type { DocumentPage } from './documentPage';
import {
  clampTransform,
  fitPage,
  getVisibleRegion,
  MIN_ZOOM,
  type Rect,
  type Size,
  type Transform,
} from './viewport';

/** Canvas pixels per content unit of the whole-page bitmap. */
const OVERVIEW_DENSITY = 3;

/** A rendered region of the page; `region` is in content units. */
interface Bitmap {
  canvas: HTMLCanvasElement;
  region: Rect;
}

/**
 * Displays one page with at most two bitmaps, each about the size of the
 * screen: an overview of the whole page, and the visible region at the current
 * zoom. Canvas memory therefore does not grow with the zoom.
 */
export class PageView {
  private readonly paper = document.createElement('div');
  private readonly pageRect: Rect;
  private overview?: Bitmap;
  private detail?: Bitmap;
  transform: Transform = { x: 0, y: 0, zoom: MIN_ZOOM };

  constructor(
    private readonly page: DocumentPage,
    readonly viewSize: Size,
  ) {
    this.pageRect = { x: 0, y: 0, ...fitPage(page.size, viewSize) };
    this.paper.className = 'paper';
    document.body.append(this.paper);
  }

  /** Moves the existing bitmaps at once; `render` makes them sharp again. */
  setTransform(transform: Transform): void {
    this.transform = clampTransform(transform, this.pageRect, this.viewSize);
    this.positionElement(this.paper, this.pageRect);
    for (const bitmap of [this.overview, this.detail]) {
      if (bitmap) {
        this.positionElement(bitmap.canvas, bitmap.region);
      }
    }
  }

  /** Returns the transform that shows what `other` shows, in this view's size. */
  matchView(other: PageView): Transform {
    const { x, y, zoom } = other.transform;
    const ratio = this.pageRect.width / other.pageRect.width;
    return {
      zoom,
      x: this.viewSize.width / 2 - (other.viewSize.width / 2 - x) * ratio,
      y: this.viewSize.height / 2 - (other.viewSize.height / 2 - y) * ratio,
    };
  }

  async render(signal: AbortSignal): Promise<void> {
    this.overview ??= await this.renderBitmap(
      this.pageRect,
      OVERVIEW_DENSITY,
      signal,
    );

    const density = this.transform.zoom * window.devicePixelRatio;
    const region = getVisibleRegion(
      this.transform,
      this.pageRect,
      this.viewSize,
    );
    const detail =
      density > OVERVIEW_DENSITY
        ? await this.renderBitmap(region, density, signal)
        : undefined;
    disposeCanvas(this.detail?.canvas);
    this.detail = detail;
  }

  dispose(): void {
    disposeCanvas(this.overview?.canvas);
    disposeCanvas(this.detail?.canvas);
    this.paper.remove();
    this.page.release?.();
  }

  private async renderBitmap(
    region: Rect,
    density: number,
    signal: AbortSignal,
  ): Promise<Bitmap> {
    const canvas = document.createElement('canvas');
    canvas.className = 'bitmap';
    canvas.width = Math.max(1, Math.round(region.width * density));
    canvas.height = Math.max(1, Math.round(region.height * density));

    try {
      await this.page.render({
        canvas,
        scale: (density * this.pageRect.width) / this.page.size.width,
        offsetX: -region.x * density,
        offsetY: -region.y * density,
        signal,
      });
      if (signal.aborted) {
        throw new Error('rendering was aborted');
      }
    } catch (error) {
      disposeCanvas(canvas);
      throw error;
    }

    this.positionElement(canvas, region);
    document.body.append(canvas);
    return { canvas, region };
  }

  private positionElement({ style }: HTMLElement, rect: Rect) {
    const { x, y, zoom } = this.transform;
    style.width = `${rect.width * zoom}px`;
    style.height = `${rect.height * zoom}px`;
    style.transform = `translate(${rect.x * zoom + x}px, ${rect.y * zoom + y}px)`;
  }
}

function disposeCanvas(canvas: HTMLCanvasElement | undefined) {
  if (canvas) {
    // WebKit keeps a removed canvas's memory until its size is zero.
    canvas.width = 0;
    canvas.height = 0;
    canvas.remove();
  }
}
