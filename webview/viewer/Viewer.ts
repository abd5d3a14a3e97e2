import type {
  ViewerEvent,
  ViewerPoint,
  ViewerState,
} from '../../src/components/hazardMaps/viewerMessages';
import { postEvent, postFailure } from '../bridge';
import type { DocumentPage } from './documentPage';
import { PageView } from './PageView';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  type Size,
  type Transform,
  zoomAround,
} from './viewport';

/** How long the view must be still before it is rendered sharply. */
const RENDER_DELAY_MS = 120;
const DOUBLE_TAP_ZOOM = 4;
/** The horizontal velocity that turns an unzoomed page, in pixels per second. */
const PAGE_TURN_VELOCITY = 400;
/** The time in which a fling slows to 1/e of its velocity. */
const FLING_TIME_CONSTANT_MS = 300;
const FLING_DURATION_MS = 3 * FLING_TIME_CONSTANT_MS;

/** Displays one page of a document, and moves it on command. */
export class Viewer {
  private readonly page: DocumentPage;
  private pageView: PageView;
  private renderController = new AbortController();
  private renderTimer = 0;
  private flingFrame = 0;
  private postedState = '';

  constructor(
    private readonly pages: DocumentPage[],
    private readonly pageIndex: number,
  ) {
    const page = pages[pageIndex];
    if (!page) {
      throw new Error(
        `pageIndex ${pageIndex} is outside the ${pages.length} pages`,
      );
    }
    this.page = page;
    this.pageView = new PageView(page, getWindowSize());
    this.setTransform(this.pageView.transform);
  }

  /** Adopts the window's new size, keeping the zoom and the centre. */
  resize(): void {
    const previousView = this.pageView;
    this.dispose();
    this.pageView = new PageView(this.page, getWindowSize());
    this.setTransform(this.pageView.matchView(previousView));
  }

  pan(offset: ViewerPoint): void {
    const { x, y, zoom } = this.pageView.transform;
    this.setTransform({ x: x + offset.x, y: y + offset.y, zoom });
  }

  zoom(factor: number, focus?: ViewerPoint): void {
    const { transform, viewSize } = this.pageView;
    const center = { x: viewSize.width / 2, y: viewSize.height / 2 };
    this.setTransform(zoomAround(transform, factor, focus ?? center));
  }

  toggleZoom(focus: ViewerPoint): void {
    const isZoomed = this.pageView.transform.zoom > MIN_ZOOM;
    this.zoom(isZoomed ? 1 / MAX_ZOOM : DOUBLE_TAP_ZOOM, focus);
  }

  /** Returns the index of the page that a swipe at `velocity` turns to, if any. */
  findSwipeTarget(velocity: ViewerPoint): number | null {
    const isSwipe =
      this.pageView.transform.zoom === MIN_ZOOM &&
      Math.abs(velocity.x) > Math.max(PAGE_TURN_VELOCITY, Math.abs(velocity.y));
    const targetIndex = this.pageIndex - Math.sign(velocity.x);
    return isSwipe && this.pages[targetIndex] ? targetIndex : null;
  }

  /** Continues a pan at `velocity`, slowing exponentially, until the next command. */
  fling(velocity: ViewerPoint): void {
    const start = this.pageView.transform;
    const startTime = performance.now();
    const advanceFrame = () => {
      const elapsedMs = performance.now() - startTime;
      const travelSeconds =
        (FLING_TIME_CONSTANT_MS / 1000) *
        (1 - Math.exp(-elapsedMs / FLING_TIME_CONSTANT_MS));
      this.setTransform({
        zoom: start.zoom,
        x: start.x + velocity.x * travelSeconds,
        y: start.y + velocity.y * travelSeconds,
      });
      if (elapsedMs < FLING_DURATION_MS) {
        this.flingFrame = requestAnimationFrame(advanceFrame);
      }
    };
    advanceFrame();
  }

  dispose(): void {
    this.cancelPendingWork();
    this.pageView.dispose();
  }

  private setTransform(transform: Transform) {
    this.cancelPendingWork();
    this.pageView.setTransform(transform);
    this.postState();
    this.renderTimer = window.setTimeout(
      () => void this.renderPage(),
      RENDER_DELAY_MS,
    );
  }

  private cancelPendingWork() {
    cancelAnimationFrame(this.flingFrame);
    clearTimeout(this.renderTimer);
    this.renderController.abort();
  }

  private async renderPage() {
    this.renderController = new AbortController();
    const { signal } = this.renderController;
    try {
      await this.pageView.render(signal);
      postEvent<ViewerEvent>({ type: 'rendered' });
    } catch (error) {
      if (!signal.aborted) {
        postFailure(error);
      }
    }
  }

  /** Posts the state when it has changed, not on every frame of a gesture. */
  private postState() {
    const { zoom } = this.pageView.transform;
    const state: ViewerState = {
      pageIndex: this.pageIndex,
      pageCount: this.pages.length,
      canZoomIn: zoom < MAX_ZOOM,
      canZoomOut: zoom > MIN_ZOOM,
    };
    const serializedState = JSON.stringify(state);
    if (serializedState !== this.postedState) {
      this.postedState = serializedState;
      postEvent<ViewerEvent>({ type: 'stateChanged', state });
    }
  }
}

function getWindowSize(): Size {
  return { width: window.innerWidth, height: window.innerHeight };
}
