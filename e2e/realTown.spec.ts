import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  countColors,
  getShelterRows,
  getVisibleFrame,
  MIN_DRAWN_COLOR_COUNT,
  waitForMapTiles,
} from './maps/helpers';
import { buildPreviewForTown } from './maps/realTown';
import { type Device, expect, test } from './support';

const SAMPLES_DIRECTORY = process.env.REAL_SAMPLES_DIRECTORY ?? '';
const TOWN_HALL = { latitude: 35.987389, longitude: 139.100064 };

test.describe('the app built with a town directory for Yokoze', () => {
  test.skip(SAMPLES_DIRECTORY === '', 'REAL_SAMPLES_DIRECTORY is not set');
  // One worker builds once for both tests.
  test.describe.configure({ mode: 'default' });

  let projectDirectory: string;
  let previewDirectory: string;

  test.beforeAll(async () => {
    projectDirectory = await mkdtemp(path.join(tmpdir(), 'machikoe-town-'));
    previewDirectory = await buildPreviewForTown(
      path.join(SAMPLES_DIRECTORY, 'real-data/yokoze'),
      projectDirectory,
    );
  });

  test.afterAll(() => rm(projectDirectory, { recursive: true }));

  async function launchShelters(device: Device) {
    await device.page.route(`${process.env.PREVIEW_URL}**`, route =>
      route.fulfill({
        path: path.join(
          previewDirectory,
          new URL(route.request().url()).pathname,
        ),
      }),
    );
    await device.launch({ name: 'Shelters' });
  }

  test('draws its streets and shelters', async ({ createDevice }, testInfo) => {
    const device = await createDevice({
      isOnline: false,
      locationPermission: 'granted',
      position: TOWN_HALL,
    });

    await launchShelters(device);

    const map = getVisibleFrame(device);
    await expect(map.locator('.position')).toBeInViewport();
    await waitForMapTiles(map);
    await expect(
      device.page.getByRole('heading', { name: '31 shelters' }),
    ).toBeVisible();
    await expect(map.getByText(/OpenStreetMap contributors/)).toBeVisible();
    await expect(map.getByTitle(/横瀬/).first()).toBeAttached();
    expect(
      await countColors(map.locator('.leaflet-tile-loaded')),
    ).toBeGreaterThan(MIN_DRAWN_COLOR_COUNT);
    await device.page.screenshot({ path: testInfo.outputPath('shelters.png') });
  });

  test('opens directions without the notice of the sample town', async ({
    createDevice,
  }) => {
    const device = await createDevice({ isOnline: false });
    await launchShelters(device);
    await getShelterRows(device).first().click();

    await device.page.getByRole('button', { name: 'Directions' }).click();

    await expect
      .poll(async () => (await device.getActivity()).openedUrls)
      .toEqual([expect.stringMatching(/q=35\.9\d+,139\.\d+&mode=w/)]);
  });
});
