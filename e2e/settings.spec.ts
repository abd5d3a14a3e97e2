import {
  getDetailRoute,
  getHeardBroadcastIds,
  getStoredText,
} from './broadcastSteps';
import { expect, publishBroadcast, test } from './support';

test('clearing cached data removes the broadcasts and keeps the heard marks', async ({
  device,
  staffApi,
}) => {
  const { id, titleJa } = await publishBroadcast(staffApi);
  await device.launch(getDetailRoute(id));
  await expect.poll(() => getHeardBroadcastIds(device)).toEqual([id]);
  await expect.poll(() => getStoredText(device)).toContain(titleJa);
  await device.setOnline(false);
  await device.launch({ name: 'Settings' });

  await device.page.getByRole('button', { name: 'Clear cached data' }).click();
  await device.page.getByRole('button', { name: 'Clear', exact: true }).click();

  await expect.poll(() => getStoredText(device)).not.toContain(titleJa);
  expect(await getHeardBroadcastIds(device)).toEqual([id]);
});

test('the dark appearance survives a restart', async ({ device }) => {
  await device.launch({ name: 'Appearance' });

  await device.page.getByRole('radio', { name: 'Dark' }).click();
  await device.launch({ name: 'Settings' });

  await expect(
    device.page.getByRole('heading', { name: 'Settings' }),
  ).toHaveCSS('color', 'rgb(248, 250, 252)');
});

test('a screen view reaches the server with only the device id, screen and language', async ({
  device,
}) => {
  await device.launch();
  const responsePromise = device.page.waitForResponse(
    response =>
      response.url().endsWith('/events') &&
      Boolean(response.request().postData()?.includes('Settings')),
  );

  await device.page
    .getByRole('button', { name: 'Settings', exact: true })
    .click();

  const response = await responsePromise;
  expect(response.status()).toBe(204);
  expect(response.request().postDataJSON()).toEqual({
    items: [
      { deviceId: expect.any(String), screen: 'Settings', language: 'en' },
    ],
  });
});
