import { expect, test, type Device } from './support';

function sendRequest({ page }: Device, url: string) {
  return page.evaluate(
    requestUrl =>
      new Promise<string>(resolve => {
        const request = new XMLHttpRequest();
        request.open('GET', requestUrl);
        request.onload = request.onerror = event => resolve(event.type);
        request.send();
      }),
    url,
  );
}

test.describe('the simulated device', () => {
  test('fails a request while offline', async ({ device, server }) => {
    await device.launch();

    await device.setOnline(false);

    expect(await sendRequest(device, `${server.url}/healthz`)).toBe('error');
  });

  test('fails a pending request when it goes offline', async ({
    device,
    server,
  }) => {
    await device.launch();
    await device.stubResponse('/healthz', 'pending');
    const requestSent = device.page.waitForRequest(`${server.url}/healthz`);
    const outcome = sendRequest(device, `${server.url}/healthz`);
    await requestSent;

    await device.setOnline(false);

    expect(await outcome).toBe('error');
  });

  test('closes the live connection when it goes offline', async ({
    device,
  }) => {
    const socketOpened = device.page.waitForEvent('websocket');
    await device.launch();
    const socket = await socketOpened;

    await device.setOnline(false);

    await expect.poll(() => socket.isClosed()).toBe(true);
  });

  test('reaches the server again when back online', async ({
    createDevice,
    server,
  }) => {
    const device = await createDevice({ isOnline: false });
    await device.launch();

    await device.setOnline(true);

    expect(await sendRequest(device, `${server.url}/healthz`)).toBe('load');
  });
});

test.describe("the preview's controls", () => {
  test.beforeEach(async ({ device }) => {
    await device.page.setViewportSize({ width: 1280, height: 900 });
    await device.page.goto('/');
  });

  test('take the app offline', async ({ device: { page, t } }) => {
    await page.getByLabel('Network').selectOption('Offline');

    await expect(
      page.frameLocator('.phone').getByText(t('common.offline')).first(),
    ).toBeVisible();
  });

  test("double the size of the app's text", async ({ device: { page, t } }) => {
    const title = page
      .frameLocator('.phone')
      .getByText(t('home.tiles.shelters'), { exact: true });
    const fontSize = await title.evaluate(element =>
      parseFloat(getComputedStyle(element).fontSize),
    );

    await page.getByLabel('Text size').selectOption('200%');

    await expect(title).toHaveCSS('font-size', `${2 * fontSize}px`);
  });
});
