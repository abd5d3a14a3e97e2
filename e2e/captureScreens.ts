import path from 'node:path';

import { test, VIEWPORTS, type Device } from './support';
import { PROJECT_DIRECTORY } from './support/paths';
import {
  loadScreenStates,
  openScreenState,
  waitForStableLayout,
} from './support/screenCatalogue';
import { screenshotOptionsSchema } from './support/screenshotOptions';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const TEXT_SCALES = { regular: 1, small: 2 };
const MAX_EXTRA_HEIGHT = 3000;

const options = screenshotOptionsSchema.parse(
  JSON.parse(process.env.SCREENSHOT_OPTIONS ?? '{}'),
);

function measureScrollOverflow({ page }: Device): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function resizeDevice(device: Device, size: keyof typeof VIEWPORTS) {
  const { width, height } = VIEWPORTS[size];
  await device.page.setViewportSize({ width, height });
  await device.updateSettings({ textScale: TEXT_SCALES[size] });
  if (options.isFullHeight) {
    await waitForStableLayout(device);
    const extraHeight = Math.min(
      await measureScrollOverflow(device),
      MAX_EXTRA_HEIGHT,
    );
    await device.page.setViewportSize({ width, height: height + extraHeight });
  }
}

for (const state of loadScreenStates()) {
  test.describe(() => {
    test.use({ seed: state.seed ?? 'sample', deviceScaleFactor: 2 });

    for (const language of options.languages) {
      test(`${state.area}/${state.name} in ${language}`, async ({
        server,
        staffApi,
        createDevice,
      }) => {
        const device = await openScreenState(
          state,
          { server, staffApi, createDevice },
          { language },
        );

        for (const size of options.sizes) {
          await resizeDevice(device, size);
          for (const theme of options.themes) {
            await device.page.emulateMedia({ colorScheme: theme });
            await waitForStableLayout(device);
            const fileName = `${state.name}.${language}.${theme}.${size}.png`;
            await device.page.screenshot({
              path: path.join(OUTPUT_DIRECTORY, state.area, fileName),
            });
          }
        }
      });
    }
  });
}
