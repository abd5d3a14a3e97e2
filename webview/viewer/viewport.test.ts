import fc from 'fast-check';

import {
  clampTransform,
  fitPage,
  getVisibleRegion,
  MAX_ZOOM,
  MIN_ZOOM,
  zoomAround,
} from './viewport';

const VIEW_SIZE = { width: 400, height: 800 };
const TOLERANCE = 1e-6;

const offset = fc.integer({ min: -20_000, max: 20_000 });
const anyTransform = fc.record({
  x: offset,
  y: offset,
  zoom: fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }),
});
const length = fc.integer({ min: 10, max: 10_000 });
const anyPageSize = fc.record({ width: length, height: length });

it('keeps the content under the focus in place while zooming', () => {
  const focus = { x: 120, y: 500 };

  fc.assert(
    fc.property(
      anyTransform,
      fc.double({ min: 0.01, max: 100, noNaN: true }),
      (before, factor) => {
        const after = zoomAround(before, factor, focus);

        expect((focus.x - after.x) / after.zoom).toBeCloseTo(
          (focus.x - before.x) / before.zoom,
        );
        expect((focus.y - after.y) / after.zoom).toBeCloseTo(
          (focus.y - before.y) / before.zoom,
        );
      },
    ),
    { seed: 1 },
  );
});

it.each([
  [1000, MAX_ZOOM],
  [0.001, MIN_ZOOM],
])('limits a zoom by the factor %p to %p', (factor, expectedZoom) => {
  expect(zoomAround({ x: 0, y: 0, zoom: 2 }, factor, { x: 0, y: 0 }).zoom).toBe(
    expectedZoom,
  );
});

it('centres a page that is smaller than the view', () => {
  const transform = clampTransform(
    { x: 999, y: -999, zoom: 1 },
    { width: 300, height: 200 },
    VIEW_SIZE,
  );

  expect(transform).toEqual({ x: 50, y: 300, zoom: 1 });
});

it('keeps the visible region inside the page for any transform', () => {
  fc.assert(
    fc.property(anyTransform, anyPageSize, (transform, originalSize) => {
      const pageSize = fitPage(originalSize, VIEW_SIZE);

      const region = getVisibleRegion(
        clampTransform(transform, pageSize, VIEW_SIZE),
        pageSize,
        VIEW_SIZE,
      );

      expect(region.x + region.width).toBeLessThanOrEqual(
        pageSize.width + TOLERANCE,
      );
      expect(region.y + region.height).toBeLessThanOrEqual(
        pageSize.height + TOLERANCE,
      );
    }),
    { seed: 1 },
  );
});
