import { languages } from '../src/i18n/languages';
import { getOrderAction, getOrderLevelName } from '../src/town/orderWording';
import { formatDistrictNames } from '../src/town/townConfig';
import {
  type Device,
  expect,
  publishBroadcast,
  test,
  VIEWPORTS,
} from './support';
import { issueOrder } from './support/orders';

const getAllClear = ({ page }: Device) =>
  page.getByText('No evacuation orders', { exact: true });
const getOrderCards = ({ page }: Device) =>
  page.getByRole('region', { name: /^Level \d/ });

test.describe('the all-clear', () => {
  test('appears when every source is current and reports nothing', async ({
    device,
  }) => {
    await device.launch();

    await expect(getAllClear(device)).toBeVisible();
  });

  test('gives way to "can\'t check" when the device goes offline', async ({
    device,
  }) => {
    await device.launch();
    await expect(getAllClear(device)).toBeVisible();

    await device.setOnline(false);

    await expect(
      device.page.getByText("Can't check for evacuation orders"),
    ).toBeVisible();
    await expect(getAllClear(device)).toBeHidden();
  });

  test('does not appear while the weather agency is unreachable', async ({
    device,
    server,
  }) => {
    await server.setScenario('upstream-error');

    await device.launch();

    await expect(
      device.page.getByText("Can't check for weather warnings"),
    ).toBeVisible();
    await expect(getAllClear(device)).toBeHidden();
  });

  test('gives way to an emergency broadcast that a routine one followed', async ({
    device,
    staffApi,
  }) => {
    await publishBroadcast(staffApi, {
      category: 'emergency',
      titleJa: '火災が発生しました',
    });
    await publishBroadcast(staffApi);

    await device.launch();

    await expect(device.page.getByText('火災が発生しました')).toBeVisible();
    await expect(getAllClear(device)).toBeHidden();
  });
});

test.describe('the order card', () => {
  test('survives a restart offline', async ({ device, staffApi }) => {
    await issueOrder(staffApi);
    await device.launch();
    await expect
      .poll(async () => JSON.stringify(await device.getStoredItems()))
      .toContain('yuzukizawa\\"]');

    await device.setOnline(false);
    await device.launch();

    await expect(getOrderCards(device)).toContainText('Evacuation order');
  });

  test('shows an order that was just delivered although the refetch fails', async ({
    device,
    staffApi,
  }) => {
    await device.launch();
    await expect(getAllClear(device)).toBeVisible();
    await device.stubResponse('/evacuation-orders', 503);

    await issueOrder(staffApi);

    await expect(getOrderCards(device)).toContainText('Evacuation order');
  });

  test('keeps the order beside the server message after a 503', async ({
    device,
    staffApi,
  }) => {
    await issueOrder(staffApi);
    await device.launch();
    await expect(getOrderCards(device)).toBeVisible();
    await device.stubResponse('/evacuation-orders', 503);

    await device.setOnline(false);
    await device.setOnline(true);

    await expect(
      device.page.getByText("Can't reach the town's server"),
    ).toBeVisible();
    await expect(getOrderCards(device)).toBeVisible();
  });

  test('for my district comes before a higher level elsewhere', async ({
    device,
    staffApi,
  }) => {
    await issueOrder(staffApi, {
      level: 5,
      districtIds: ['kirigairi'],
      shelterIds: [],
    });
    await issueOrder(staffApi, { level: 3, districtIds: ['narato'] });
    await device.launch({ name: 'MyDistrict' });

    await device.page.getByRole('radio', { name: 'Narato' }).click();
    await device.page.getByRole('button', { name: 'Back' }).click();

    await expect(getOrderCards(device)).toContainText([
      'Your district: Narato',
      'Districts: Kirigairi',
    ]);
  });

  test('at level 5 sends nobody to a shelter', async ({
    createDevice,
    staffApi,
  }) => {
    await issueOrder(staffApi, { level: 5 });
    const device = await createDevice({ locationPermission: 'granted' });

    await device.launch();

    await expect(getOrderCards(device).getByRole('button')).toHaveText([
      /Read the full order/,
    ]);
  });

  test('links to the open shelters without a position', async ({
    createDevice,
    staffApi,
  }) => {
    await issueOrder(staffApi);
    const device = await createDevice({ locationPermission: 'denied' });
    await device.launch();

    await device.page
      .getByRole('button', { name: 'See open shelters' })
      .click();

    await expect(device.page.getByText('2 shelters')).toBeVisible();
  });

  test('says so when no shelter qualifies', async ({ device, staffApi }) => {
    await issueOrder(staffApi, { shelterIds: [] });

    await device.launch();

    await expect(getOrderCards(device)).toContainText(
      'No suitable shelter with room is open.',
    );
  });

  for (const language of languages) {
    test(`is whole at 320 wide and 200% text in ${language}`, async ({
      createDevice,
      staffApi,
    }) => {
      const order = {
        level: 3,
        hazard: 'landslide',
        districtIds: ['honmachi', 'yuzukizawa'],
      } as const;
      await issueOrder(staffApi, {
        ...order,
        districtIds: [...order.districtIds],
      });
      const device = await createDevice({
        language,
        textScale: 2,
        viewport: VIEWPORTS.small,
      });

      await device.launch();

      const card = device.page.getByRole('main').getByRole('region').first();
      await expect(card).toContainText(
        getOrderLevelName(order.level, language),
      );
      await expect(card).toContainText(getOrderAction(order, language));
      await expect(card).toContainText(
        formatDistrictNames(order.districtIds, language),
      );
      const clippedTexts = await card.evaluate(element =>
        [element, ...element.querySelectorAll('[dir=auto]')]
          .filter(
            node =>
              node.scrollWidth > node.clientWidth + 1 ||
              node.scrollHeight > node.clientHeight + 4,
          )
          .map(node => node.textContent),
      );
      expect(clippedTexts).toEqual([]);
    });
  }
});
