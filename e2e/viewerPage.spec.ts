import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import type {
  ViewerCommand,
  ViewerEvent,
} from '../src/components/hazardMaps/viewerMessages';
import { AssetPage } from './maps/AssetPage';
import { countColors, MIN_DRAWN_COLOR_COUNT } from './maps/helpers';
import { getSeedFilePath, VIEWPORTS } from './support';

const PIXEL_RATIO = 3;
const CHUNK_BYTE_COUNT = 400_000;

test.use({ viewport: VIEWPORTS.regular, deviceScaleFactor: PIXEL_RATIO });

/** "避難" in Shift_JIS, in a font that the file does not embed: unreadable without CMaps. */
const PDF_WITHOUT_EMBEDDED_FONT = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>> endobj
4 0 obj <</Length 39>> stream
BT /F1 72 Tf 20 20 Td <94F093EF> Tj ET
endstream endobj
5 0 obj <</Type/Font/Subtype/Type0/BaseFont/MS-Gothic/Encoding/90ms-RKSJ-H/DescendantFonts[6 0 R]>> endobj
6 0 obj <</Type/Font/Subtype/CIDFontType2/BaseFont/MS-Gothic/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>/FontDescriptor 7 0 R>> endobj
7 0 obj <</Type/FontDescriptor/FontName/MS-Gothic/Flags 4>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

async function openDocument(
  page: Page,
  content: Buffer,
  fileType: 'pdf' | 'image',
) {
  const viewer = await AssetPage.open<ViewerCommand, ViewerEvent>(
    page,
    'viewer',
  );
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTE_COUNT) {
    await viewer.post({
      type: 'appendChunk',
      base64: content.toString('base64', offset, offset + CHUNK_BYTE_COUNT),
    });
  }
  await viewer.post({ type: 'open', fileType });
  return viewer;
}

async function openZoomedPdf(page: Page) {
  const viewer = await openDocument(
    page,
    await readFile(getSeedFilePath('hazard-map-landslide.pdf')),
    'pdf',
  );
  await viewer.waitForEvent('rendered');
  await viewer.post({ type: 'zoom', factor: 24 });
  await viewer.waitForEvent('rendered');
  return viewer;
}

for (const [fileName, fileType] of [
  ['hazard-map-landslide.pdf', 'pdf'],
  ['hazard-map-earthquake.png', 'image'],
] as const) {
  test(`the viewer page draws ${fileName} from file:// with the network off`, async ({
    page,
  }) => {
    const viewer = await openDocument(
      page,
      await readFile(getSeedFilePath(fileName)),
      fileType,
    );

    await viewer.waitForEvent('rendered');

    expect(await countColors(page.locator('canvas.bitmap'))).toBeGreaterThan(
      MIN_DRAWN_COLOR_COUNT,
    );
  });

  test(`the viewer page reports a failure for a corrupt ${fileType} file`, async ({
    page,
  }) => {
    const viewer = await openDocument(
      page,
      Buffer.from('not a document'),
      fileType,
    );

    await expect.poll(() => viewer.events).toMatchObject([{ type: 'failed' }]);
  });
}

test('the viewer page draws Japanese text whose font is not embedded', async ({
  page,
}) => {
  const viewer = await openDocument(
    page,
    Buffer.from(PDF_WITHOUT_EMBEDDED_FONT),
    'pdf',
  );

  await viewer.waitForEvent('rendered');

  expect(await countColors(page.locator('canvas.bitmap'))).toBeGreaterThan(1);
});

test("the viewer page renders a zoomed region at the screen's resolution", async ({
  page,
}) => {
  await openZoomedPdf(page);

  const density = await page
    .locator('canvas.bitmap')
    .last()
    .evaluate(
      (canvas: HTMLCanvasElement) =>
        canvas.width / canvas.getBoundingClientRect().width,
    );

  expect(density).toBeCloseTo(PIXEL_RATIO, 1);
});

test('the viewer page holds at most two screens of pixels at the largest zoom', async ({
  page,
}) => {
  const { width, height } = VIEWPORTS.regular;
  await openZoomedPdf(page);

  const pixelCount = await page
    .locator('canvas')
    .evaluateAll((canvases: HTMLCanvasElement[]) =>
      canvases.reduce(
        (total, canvas) => total + canvas.width * canvas.height,
        0,
      ),
    );

  expect(pixelCount).toBeLessThanOrEqual(2 * width * height * PIXEL_RATIO ** 2);
});

test('the viewer page turns to the next page on a swipe to the left', async ({
  page,
}) => {
  const viewer = await openDocument(
    page,
    await readFile(getSeedFilePath('hazard-map-landslide.pdf')),
    'pdf',
  );
  await viewer.waitForEvent('rendered');

  await viewer.post({ type: 'fling', velocity: { x: -900, y: 50 } });

  await expect
    .poll(() => viewer.events[0])
    .toMatchObject({ state: { pageIndex: 1 } });
});

test('the viewer page keeps its zoom and centre when a bar takes some of its height', async ({
  page,
}) => {
  const viewer = await openZoomedPdf(page);
  const before = await page.locator('.paper').boundingBox();

  await page.setViewportSize({
    ...VIEWPORTS.regular,
    height: VIEWPORTS.regular.height - 40,
  });
  await viewer.waitForEvent('rendered');

  const after = await page.locator('.paper').boundingBox();
  expect(after?.width).toBe(before?.width);
  expect(after?.y).toBeCloseTo((before?.y ?? NaN) - 20, 0);
});
