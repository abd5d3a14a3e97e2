import { readFile } from 'node:fs/promises';

import {
  countColors,
  expireCachedLists,
  getVisibleFrame,
  MIN_DRAWN_COLOR_COUNT,
} from './maps/helpers';
import {
  createIdempotencyParams,
  type Device,
  expect,
  getData,
  getSeedFilePath,
  type StaffApi,
  test,
} from './support';

const LANDSLIDE_ROUTE = {
  name: 'HazardMapViewer',
  params: { kind: 'landslide' },
};

async function expectDrawnMap(device: Device) {
  await expect(
    device.page.getByRole('button', { name: 'Zoom in' }),
  ).toBeVisible();
  expect(
    await countColors(getVisibleFrame(device).locator('canvas.bitmap')),
  ).toBeGreaterThan(MIN_DRAWN_COLOR_COUNT);
}

async function viewLandslideMap(device: Device) {
  await device.launch(LANDSLIDE_ROUTE);
  await expectDrawnMap(device);
}

/** Replaces the two-page landslide PDF with an image. */
async function publishImageVersion(staffApi: StaffApi) {
  const formData = new FormData();
  formData.append(
    'file',
    new Blob([await readFile(getSeedFilePath('hazard-map-earthquake.png'))]),
    'map.png',
  );
  return getData(
    staffApi.POST('/staff/hazard-maps', {
      params: { ...createIdempotencyParams(), query: { kind: 'landslide' } },
      body: { file: '' },
      bodySerializer: () => formData,
    }),
  );
}

async function getPaperBox(device: Device) {
  return getVisibleFrame(device)
    .locator('.paper')
    .evaluate(paper => paper.getBoundingClientRect().toJSON() as DOMRect);
}

test('acceptance check 8: a viewed landslide map renders from the cache in airplane mode', async ({
  device,
}) => {
  await viewLandslideMap(device);
  await device.setOnline(false);
  await device.launch({ name: 'HazardMaps' });

  await device.page
    .getByRole('button', { name: /Landslide hazard map.*Saved for offline/ })
    .click();

  await expectDrawnMap(device);
});

test('a new version replaces the saved map', async ({ device, staffApi }) => {
  await viewLandslideMap(device);
  await publishImageVersion(staffApi);
  await expireCachedLists(device);

  await device.launch(LANDSLIDE_ROUTE);

  const listFileNames = () =>
    device.page.evaluate(async () =>
      (await (await caches.open('documents')).keys()).map(({ url }) =>
        url.split('/').pop(),
      ),
    );
  await expect.poll(listFileNames).toEqual(['landslide-2.png']);
  await expectDrawnMap(device);
  await expect(device.page.getByText('1 / 2')).toBeHidden();
});

test('a truncated download of a new version keeps the saved map', async ({
  device,
  staffApi,
}) => {
  await viewLandslideMap(device);
  await device.page.goto('about:blank');
  const { fileUrl } = await publishImageVersion(staffApi);
  await device.stubResponse(fileUrl, { json: 'truncated' });
  await expireCachedLists(device);

  await device.launch(LANDSLIDE_ROUTE);

  await expect(device.page.getByText(/A newer version exists/)).toBeVisible();
  await expect(device.page.getByText('1 / 2')).toBeVisible();
});

test('the page buttons turn the pages of a PDF', async ({ device }) => {
  await viewLandslideMap(device);

  await device.page.getByRole('button', { name: 'Next page' }).click();

  await expect(device.page.getByText('2 / 2')).toBeVisible();
  await expect(
    device.page.getByRole('button', { name: 'Next page' }),
  ).toBeDisabled();
});

test('a double tap zooms in', async ({ device }) => {
  await viewLandslideMap(device);
  const { width } = await getPaperBox(device);

  await device.page
    .getByRole('img', { name: 'Landslide hazard map' })
    .dblclick();

  await expect
    .poll(async () => (await getPaperBox(device)).width)
    .toBeCloseTo(4 * width, 0);
});

test('dragging pans a zoomed map', async ({ device }) => {
  const { page } = device;
  await viewLandslideMap(device);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page.getByRole('button', { name: 'Move left' })).toBeVisible();
  const { x } = await getPaperBox(device);

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(220, 400, { steps: 12 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getPaperBox(device)).x - x)
    .toBeGreaterThan(80);
});

test('pinching zooms in', async ({ device }) => {
  await viewLandslideMap(device);
  const { width } = await getPaperBox(device);
  const session = await device.page.context().newCDPSession(device.page);
  const createTouchPoints = (spread: number) =>
    [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouchPoints(30),
  });
  for (let spread = 40; spread <= 150; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: createTouchPoints(spread),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await getPaperBox(device)).width)
    .toBeGreaterThan(2 * width);
});
