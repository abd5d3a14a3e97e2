import town from '../town/town.json';
import { getNotificationTitles, launchWithFeedBaseline } from './feedSteps';
import { expect, test } from './support';

const OUTAGE_TITLE =
  'Power outage: Honmachi (本町) · Narato (楢戸) · Yuzukizawa (柚木沢)';

test('acceptance check 10: a failed outage fetch offers Retry and the company page', async ({
  device,
  server,
}) => {
  const { page } = device;
  await server.setScenario('upstream-error');
  await device.launch();

  await page.getByRole('button', { name: /^Outages/ }).click();
  await page.getByRole('button', { name: 'Open company page' }).click();

  await expect(
    page.getByText("Couldn't reach the power company"),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('No outages reported')).toBeHidden();
  await expect
    .poll(async () => (await device.getActivity()).openedUrls)
    .toEqual([town.outage.sourceUrl]);
});

test('keeps the last summary when the company becomes unreachable', async ({
  device,
  server,
}) => {
  await server.setScenario('typhoon');
  await device.launch({ name: 'Outages' });
  const area = device.page.getByText('Honmachi (本町)', { exact: true });
  await expect(area).toBeVisible();

  await server.setScenario('upstream-error');

  await expect(
    device.page.getByText("Couldn't reach the power company"),
  ).toBeVisible();
  await expect(area).toBeVisible();
});

test('notifies once of an outage and once of the restoration, and not of a failure between them', async ({
  device,
  server,
}) => {
  await launchWithFeedBaseline(device);
  await server.setScenario('typhoon');
  await expect
    .poll(() => getNotificationTitles(device, 'outage'))
    .toEqual([OUTAGE_TITLE]);
  await server.setScenario('upstream-error');
  await device.launch({ name: 'Outages' });
  await expect(
    device.page.getByText("Couldn't reach the power company"),
  ).toBeVisible();
  expect(await getNotificationTitles(device, 'outage')).toEqual([OUTAGE_TITLE]);

  await server.setScenario('no-warnings');

  await expect
    .poll(() => getNotificationTitles(device, 'outage'))
    .toEqual([OUTAGE_TITLE, 'Power restored']);
});
