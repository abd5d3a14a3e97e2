import type { ViewerPoint } from '../../src/components/hazardMaps/viewerMessages';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends ViewerPoint, Size {}

/** `screen = content * zoom + (x, y)`; content units are pixels at zoom 1. */
export interface Transform extends ViewerPoint {
  zoom: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 24;

const PAGE_MARGIN = 8;

/** Returns the page's size at zoom 1, where all of it fits into the view. */
export function fitPage(pageSize: Size, viewSize: Size): Size {
  const scale = Math.min(
    (viewSize.width - 2 * PAGE_MARGIN) / pageSize.width,
    (viewSize.height - 2 * PAGE_MARGIN) / pageSize.height,
  );
  return { width: pageSize.width * scale, height: pageSize.height * scale };
}

/** Keeps the page on the screen, centred on an axis where it is the smaller. */
export function clampTransform(
  { x, y, zoom }: Transform,
  pageSize: Size,
  viewSize: Size,
): Transform {
  return {
    zoom,
    x: clampOffset(x, pageSize.width * zoom, viewSize.width),
    y: clampOffset(y, pageSize.height * zoom, viewSize.height),
  };
}

function clampOffset(
  offset: number,
  contentLength: number,
  viewLength: number,
) {
  const slack = viewLength - contentLength;
  return slack >= 0 ? slack / 2 : Math.min(0, Math.max(slack, offset));
}

/** Multiplies the zoom by `factor`, within its limits, keeping `focus` in place. */
export function zoomAround(
  { x, y, zoom }: Transform,
  factor: number,
  focus: ViewerPoint,
): Transform {
  const nextZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom * factor));
  const ratio = nextZoom / zoom;
  return {
    zoom: nextZoom,
    x: focus.x - (focus.x - x) * ratio,
    y: focus.y - (focus.y - y) * ratio,
  };
}

/** Returns the part of the page that is on the screen, in content units. */
export function getVisibleRegion(
  { x, y, zoom }: Transform,
  pageSize: Size,
  viewSize: Size,
): Rect {
  return {
    x: Math.max(0, -x / zoom),
    y: Math.max(0, -y / zoom),
    width: Math.min(pageSize.width, viewSize.width / zoom),
    height: Math.min(pageSize.height, viewSize.height / zoom),
  };
}
