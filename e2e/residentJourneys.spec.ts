import { getOrderAction, getOrderLevelName } from '../src/town/orderWording';
import { openShelter } from './maps/helpers';
import { expect, getTranslator, test, VIEWPORTS } from './support';
import { issueOrder } from './support/orders';

test('a resident who reads no Japanese reads an order on a phone set to Japanese', async ({
  createDevice,
  staffApi,
}) => {
  const order = { level: 4, hazard: 'landslide' } as const;
  await issueOrder(staffApi, order);
  const device = await createDevice({ language: 'ja' });
  const { page } = device;
  await device.launch();

  await page.getByText('Language', { exact: true }).click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await expect(page.getByText(getOrderAction(order, 'vi'))).toBeInViewport();
  await expect(
    page.getByRole('button', {
      name: getTranslator('vi')('orders.shelter.seeOpen'),
    }),
  ).toBeInViewport();
});

test.describe('a resident with the largest text during a level 3 order', () => {
  const order = { level: 3, hazard: 'landslide' } as const;
  const deviceOptions = {
    language: 'ja',
    textScale: 2,
    viewport: VIEWPORTS.small,
  } as const;

  test('sees the order without scrolling', async ({
    createDevice,
    staffApi,
  }) => {
    await issueOrder(staffApi, order);
    const device = await createDevice(deviceOptions);

    await device.launch();

    await expect(
      device.page.getByText(getOrderAction(order, 'ja')),
    ).toBeInViewport({ ratio: 1 });
  });

  test('goes from the notification to the nearest suitable shelter', async ({
    createDevice,
    staffApi,
  }) => {
    const device = await createDevice(deviceOptions);
    const { page, t } = device;
    await device.launch();
    await page.getByText(t('orders.clear.title')).waitFor();
    await issueOrder(staffApi, order);

    await device
      .getNotificationBanner(getOrderLevelName(order.level, 'ja'))
      .click();
    await page
      .getByRole('button', { name: t('orders.shelter.seeOpen') })
      .click();
    await page
      .getByRole('button', { name: t('shelters.location.offerTitle') })
      .click();
    await page.getByRole('button', { name: /^若葉小学校.*330\sm/ }).click();

    await expect(
      page.getByRole('heading', { name: '若葉小学校' }),
    ).toBeInViewport();
    await expect(
      page.getByRole('button', { name: t('shelters.directions.label') }),
    ).toBeInViewport();
  });

  test('is not offered an open shelter that does not suit the hazard', async ({
    createDevice,
    staffApi,
  }) => {
    const floodOnlyShelter = '柚木沢集会所';
    await openShelter(staffApi, floodOnlyShelter);
    await issueOrder(staffApi, order);
    const device = await createDevice(deviceOptions);
    const { page, t } = device;
    await device.launch();

    await page
      .getByRole('button', { name: t('orders.shelter.seeOpen') })
      .click();

    await expect(
      page.getByText(t('shelters.count', { count: 2 })),
    ).toBeVisible();
    await expect(page.getByText(floodOnlyShelter)).toBeHidden();
  });
});

test('a visitor after an earthquake finds what to do and where to go on a first launch with no network', async ({
  createDevice,
}) => {
  const device = await createDevice({
    isOnline: false,
    notificationPermission: 'undetermined',
  });
  const { page } = device;
  await device.launch();

  await page.getByRole('button', { name: 'Emergency guide' }).click();
  await page.getByRole('button', { name: 'In an earthquake' }).click();
  await page.getByRole('button', { name: 'See suitable shelters' }).click();
  await page.getByRole('button', { name: 'Show the nearest first' }).click();

  await expect(
    page.getByRole('checkbox', { name: 'Earthquake', checked: true }),
  ).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByRole('button', { name: /^Wakaba Elementary School/ }),
  ).toContainText(/330\sm.*Status unknown/);
});
