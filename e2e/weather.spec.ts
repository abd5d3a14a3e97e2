import { expect, test } from './support';
import { getNotificationTitles, launchWithFeedBaseline } from './feedSteps';

const TYPHOON_WARNINGS = [
  'Level 3 Warning (Flood): 若葉川',
  'Level 3 Warning (Heavy Rain)',
  'Level 4 Urgent Warning (Landslide)',
];

test('acceptance check 9: Weather says that no warnings are in effect', async ({
  device,
}) => {
  await device.launch();

  await device.page.getByRole('button', { name: /^Weather/ }).click();

  await expect(device.page.getByText('No warnings in effect.')).toBeVisible();
});

test('lists the notices of a typhoon by severity', async ({
  device,
  server,
}) => {
  await server.setScenario('typhoon');

  await device.launch({ name: 'Weather' });

  await expect(
    device.page.getByRole('heading', { name: /Warning|Advisory/ }),
  ).toHaveText([
    /Level 4/,
    /Level 3/,
    /Level 3/,
    'Thunderstorm Advisory',
    'Gale Advisory',
  ]);
});

test('withdraws the all-clear when the agency becomes unreachable', async ({
  device,
  server,
}) => {
  await device.launch({ name: 'Weather' });
  const allClear = device.page.getByText('No warnings in effect.');
  await expect(allClear).toBeVisible();

  await server.setScenario('upstream-error');

  await expect(
    device.page.getByText("Couldn't reach the weather agency"),
  ).toBeVisible();
  await expect(allClear).toBeHidden();
});

test('notifies of each warning once, across a restart', async ({
  device,
  server,
}) => {
  await launchWithFeedBaseline(device);
  await server.setScenario('typhoon');
  await expect
    .poll(() => getNotificationTitles(device, 'weather'))
    .toEqual(TYPHOON_WARNINGS);

  await device.launch({ name: 'Weather' });
  await expect(device.page.getByText('5 notices in effect')).toBeVisible();
  await server.setScenario('no-warnings');

  await expect(device.page.getByText('No warnings in effect.')).toBeVisible();
  expect(await getNotificationTitles(device, 'weather')).toEqual(
    TYPHOON_WARNINGS,
  );
});

test('notifies of the warnings that were issued while offline', async ({
  device,
  server,
}) => {
  await launchWithFeedBaseline(device);
  await device.setOnline(false);
  await server.setScenario('typhoon');

  await device.setOnline(true);

  await expect
    .poll(() => getNotificationTitles(device, 'weather'))
    .toEqual(TYPHOON_WARNINGS);
});
