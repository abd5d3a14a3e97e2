import { expect, type Page, test } from '@playwright/test';

import type {
  MapCommand,
  MapEvent,
  MapMarker,
} from '../src/components/maps/mapMessages';
import town from '../town/town.json';
import { AssetPage } from './maps/AssetPage';
import { countColors, MIN_DRAWN_COLOR_COUNT } from './maps/helpers';
import { VIEWPORTS } from './support';

test.use({ viewport: VIEWPORTS.regular });

const MARKER: MapMarker = {
  ...town.center,
  id: 'school',
  label: 'School',
  type: 'shelter',
  status: 'open',
};

async function openMap(
  page: Page,
  colorScheme: 'light' | 'dark' = 'light',
  maxZoom = 16,
) {
  const map = await AssetPage.open<MapCommand, MapEvent>(page, 'map');
  await map.post({
    type: 'setOptions',
    options: {
      colorScheme,
      insets: { top: 0, bottom: 0 },
      isInteractive: true,
      isMotionReduced: true,
    },
  });
  await map.post({
    type: 'setCamera',
    camera: { coordinates: [town.center], maxZoom },
  });
  await map.waitForEvent('rendered');
  return map;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the map page draws the ${colorScheme} street map from file:// with the network off`, async ({
    page,
  }) => {
    await openMap(page, colorScheme);

    await expect
      .poll(() => countColors(page.locator('.leaflet-tile-loaded')))
      .toBeGreaterThan(MIN_DRAWN_COLOR_COUNT);
    await expect(page.getByText(town.mapAttribution)).toBeVisible();
  });
}

test('the map page treats a name with markup as text', async ({ page }) => {
  const map = await openMap(page);
  const label = '"><b id="injected">School</b>';

  await map.post({ type: 'setMarkers', markers: [{ ...MARKER, label }] });

  await expect(page.getByRole('button')).toHaveAttribute('title', label);
  await expect(page.locator('#injected')).toHaveCount(0);
});

test('the map page reports a pressed marker, and no press on the map', async ({
  page,
}) => {
  const map = await openMap(page);
  await map.post({ type: 'setMarkers', markers: [MARKER] });

  await page.getByTitle('School').click();

  await expect
    .poll(() => map.events)
    .toEqual([{ type: 'markerPressed', markerId: 'school' }]);
});

test('the map page reports where the pin was dragged', async ({ page }) => {
  const map = await openMap(page);
  await map.post({ type: 'setPin', coordinate: town.center });

  await page.locator('.pin').hover();
  await page.mouse.down();
  await page.mouse.move(300, 200, { steps: 5 });
  await page.mouse.up();

  await expect.poll(() => map.events).toMatchObject([{ type: 'pinDragged' }]);
  const [{ coordinate }] = map.events as [
    Extract<MapEvent, { type: 'pinDragged' }>,
  ];
  expect(coordinate.lat).toBeGreaterThan(town.center.lat);
  expect(coordinate.lon).toBeGreaterThan(town.center.lon);
});

test('the map page bounds the number of icons for 2,000 shelters', async ({
  page,
}) => {
  const map = await openMap(page, 'light', 13);
  const markers = Array.from({ length: 2000 }, (_, index) => ({
    ...MARKER,
    id: String(index),
    lat: town.center.lat + (Math.floor(index / 40) - 25) / 1000,
    lon: town.center.lon + ((index % 40) - 20) / 1000,
  }));

  await map.post({ type: 'setMarkers', markers });

  const iconCount = await page.locator('.marker').count();
  expect(iconCount).toBeGreaterThan(20);
  expect(iconCount).toBeLessThan(200);
});
