import { StaffOrdersPage } from './pages/staffOrders';
import { expect, getData, test as base, type StaffApi } from './support';
import { issueOrder } from './support/orders';

const test = base.extend<{ staffConsole: StaffOrdersPage }>({
  async staffConsole({ device }, provide) {
    await device.signInAsStaff('editor');
    await provide(new StaffOrdersPage(device));
  },
});

const LANDSLIDE_ORDER = {
  level: 4 as const,
  hazard: 'landslide' as const,
  districtIds: ['honmachi', 'narato', 'yuzukizawa'],
  shelterNames: ['若葉小学校', '若葉町民体育館'],
};

async function listOrders(staffApi: StaffApi) {
  const { items } = await getData(staffApi.GET('/evacuation-orders'));
  return items.map(({ level, districtIds }) => ({ level, districtIds }));
}

async function listBroadcasts(staffApi: StaffApi) {
  return (await getData(staffApi.GET('/broadcasts'))).items;
}

test('issues an order for three districts and two shelters in at most 10 taps', async ({
  device,
  staffConsole,
  staffApi,
}) => {
  let tapCount = 0;
  await device.page.exposeFunction('countTap', () => tapCount++);
  await device.page.evaluate(
    `addEventListener('pointerdown', () => countTap(), true)`,
  );

  await staffConsole.issueOrder(LANDSLIDE_ORDER);

  const shelters = await getData(staffApi.GET('/shelters'));
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(10);
  expect(await listOrders(staffApi)).toEqual([
    { level: 4, districtIds: LANDSLIDE_ORDER.districtIds },
  ]);
  expect(shelters.items.filter(({ isOpen }) => isOpen)).toHaveLength(2);
});

test('reviews the notification and the full text in another language', async ({
  device: { page },
  staffConsole,
}) => {
  await staffConsole.reviewIssue(LANDSLIDE_ORDER);

  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await expect(page.getByText('Cấp 4: sơ tán ngay (sạt lở đất)')).toHaveCount(
    2,
  );
  await expect(
    page.getByText(/Nơi trú ẩn đang mở: .*Trường Tiểu học Wakaba/),
  ).toBeVisible();
});

test('asks for a second review when another officer acted first', async ({
  device: { page },
  staffConsole,
  staffApi,
}) => {
  await staffConsole.reviewIssue(LANDSLIDE_ORDER);
  await expect(
    page.getByText('Districts: Honmachi, Narato, Yuzukizawa'),
  ).toBeVisible();
  await issueOrder(staffApi, { level: 5, districtIds: ['narato'] });

  await staffConsole.getSendButton('issue', 4).click();

  await expect(
    page.getByText('The orders changed while you were reviewing'),
  ).toBeVisible();
  await expect(page.getByText('Districts: Honmachi, Yuzukizawa')).toBeVisible();
  expect(await listBroadcasts(staffApi)).toHaveLength(1);
});

test('refuses to lift an order that another officer has just lifted', async ({
  createDevice,
  device: { page },
  staffConsole,
  staffApi,
}) => {
  await issueOrder(staffApi);
  await staffConsole.reviewLift();
  await expect(staffConsole.getSendButton('ended')).toBeVisible();
  const otherDevice = await createDevice();
  await otherDevice.signInAsStaff('admin');
  await new StaffOrdersPage(otherDevice).liftOrder();

  await staffConsole.getSendButton('ended').click();

  await expect(
    page.getByText('has already been changed or lifted'),
  ).toBeVisible();
  expect(await listBroadcasts(staffApi)).toHaveLength(2);
});

test('lowers an order', async ({ staffConsole, staffApi }) => {
  await issueOrder(staffApi, { districtIds: ['narato'] });

  await staffConsole.lowerOrder(3);

  expect(await listOrders(staffApi)).toEqual([
    { level: 3, districtIds: ['narato'] },
  ]);
});

test('lifts an order for some of its districts', async ({
  staffConsole,
  staffApi,
}) => {
  await issueOrder(staffApi);

  await staffConsole.liftOrder({ districtIds: ['honmachi', 'narato'] });

  expect(await listOrders(staffApi)).toEqual([
    { level: 4, districtIds: ['yuzukizawa'] },
  ]);
});

test('shows no order on the console after a full lifting', async ({
  device: { page },
  staffConsole,
  staffApi,
}) => {
  await issueOrder(staffApi);

  await staffConsole.liftOrder();

  await expect(page.getByText('No orders in force')).toBeVisible();
});

test('retracting a raised order restores its previous level', async ({
  staffConsole,
  staffApi,
}) => {
  await issueOrder(staffApi, { level: 3, districtIds: ['narato'] });
  await staffConsole.raiseOrder(5);

  await staffConsole.liftOrder({ reason: 'issuedInError' });

  expect(await listOrders(staffApi)).toEqual([
    { level: 3, districtIds: ['narato'] },
  ]);
});

test('publishes a template in 10 languages without typing', async ({
  device,
  staffApi,
}) => {
  const { page } = device;
  await device.signInAsStaff('editor');
  await page.getByRole('button', { name: 'New broadcast' }).click();
  await page.getByRole('button', { name: 'Quick templates' }).click();
  await page.getByRole('button', { name: 'Bear sighting' }).click();
  await page.getByRole('checkbox', { name: 'Kirigairi' }).click();
  await page.getByRole('button', { name: 'Time Choose' }).click();
  await page
    .getByRole('radiogroup', { name: 'Hour' })
    .getByRole('radio', { name: '7', exact: true })
    .click();
  await page
    .getByRole('radiogroup', { name: 'Minute' })
    .getByRole('radio', { name: '30' })
    .click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Create the text' }).click();

  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByText('Broadcast published')).toBeVisible();
  const [broadcast] = await listBroadcasts(staffApi);
  expect(broadcast?.bodyJa).toMatch(/霧ヶ入[^]*7時30分/);
  expect(Object.keys(broadcast?.translations ?? {})).toHaveLength(9);
  expect(broadcast?.translations.vi?.body).toMatch(/Kirigairi[^]*7:30/);
});

test('the typhoon scenario has one order and open shelters, also when repeated', async ({
  server,
  staffApi,
}) => {
  await server.setScenario('typhoon');

  await server.setScenario('typhoon');

  const shelters = await getData(staffApi.GET('/shelters'));
  expect(await listOrders(staffApi)).toEqual([
    { level: 4, districtIds: LANDSLIDE_ORDER.districtIds },
  ]);
  expect(shelters.items.some(({ isOpen }) => isOpen)).toBe(true);
});

test('the no-warnings scenario lifts only the order of the typhoon scenario', async ({
  server,
  staffApi,
}) => {
  await issueOrder(staffApi, { level: 3, districtIds: ['kirigairi'] });
  await server.setScenario('typhoon');

  await server.setScenario('no-warnings');

  expect(await listOrders(staffApi)).toEqual([
    { level: 3, districtIds: ['kirigairi'] },
  ]);
});
