import AxeBuilder from '@axe-core/playwright';

import { expect, test, type Device } from './support';
import {
  loadScreenStates,
  openScreenState,
  waitForStableLayout,
} from './support/screenCatalogue';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Keyboard scrolling concerns browsers; a phone's screen reader scrolls any list.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findViolations(device: Device, colorScheme: 'light' | 'dark') {
  await device.page.emulateMedia({ colorScheme });
  await waitForStableLayout(device);
  const { violations } = await new AxeBuilder({ page: device.page })
    .setLegacyMode()
    .withTags(WCAG_AA_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({
      colorScheme,
      rule: id,
      html,
      failureSummary,
    })),
  );
}

for (const state of loadScreenStates()) {
  test.describe(() => {
    test.use({ seed: state.seed ?? 'sample' });

    test(`${state.area}/${state.name} meets WCAG 2.2 AA`, async ({
      server,
      staffApi,
      createDevice,
    }) => {
      const device = await openScreenState(
        state,
        { server, staffApi, createDevice },
        { language: 'en' },
      );

      const violations = [
        ...(await findViolations(device, 'light')),
        ...(await findViolations(device, 'dark')),
      ];

      expect(violations).toEqual([]);
    });
  });
}
