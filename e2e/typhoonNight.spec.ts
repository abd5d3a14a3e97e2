import { StaffOrdersPage } from './pages/staffOrders';
import { type Device, expect, publishBroadcast, test } from './support';
import { getShelterId } from './support/orders';

const getOrderCard = ({ page }: Device) =>
  page.getByRole('main').getByRole('region');

async function launchResident(device: Device, districtName: string) {
  await device.launch({ name: 'MyDistrict' });
  await device.page.getByRole('radio', { name: districtName }).click();
  await device.page
    .getByRole('button', { name: device.t('common.back') })
    .click();
  await expect(
    device.page.getByText(device.t('orders.clear.title'), { exact: true }),
  ).toBeVisible();
}

async function listNotificationTitles(device: Device) {
  const { notifications } = await device.getActivity();
  return notifications.map(({ title }) => title);
}

test('a whole night reaches a Japanese and a Vietnamese resident', async ({
  createDevice,
  staffApi,
}) => {
  test.slow();
  // The officer's own notification banners would cover the forms.
  const officer = await createDevice({ notificationPermission: 'denied' });
  const japanese = await createDevice({
    language: 'ja',
    locationPermission: 'granted',
  });
  const vietnamese = await createDevice({
    language: 'vi',
    locationPermission: 'granted',
  });
  const ordersPage = new StaffOrdersPage(officer);
  await officer.signInAsStaff('editor');
  await launchResident(japanese, '楢戸');
  await launchResident(vietnamese, 'Honmachi');

  await test.step('level 3 names the district and the nearest open shelter', async () => {
    await ordersPage.issueOrder({
      level: 3,
      hazard: 'landslide',
      districtIds: ['honmachi', 'narato', 'yuzukizawa'],
      shelterNames: ['若葉小学校', '若葉町民体育館'],
    });

    await expect(getOrderCard(japanese)).toContainText('高齢者等避難');
    await expect(getOrderCard(japanese)).toContainText('あなたの地区：楢戸');
    await expect(getOrderCard(vietnamese)).toContainText(
      'Khu vực của bạn: Honmachi',
    );
    await expect(getOrderCard(vietnamese)).toContainText(
      'Trường Tiểu học Wakaba',
    );
  });

  await test.step('level 4 replaces level 3', async () => {
    await ordersPage.raiseOrder(4);

    await expect(getOrderCard(japanese)).toContainText('避難指示');
    await expect(getOrderCard(vietnamese)).toContainText('Cấp 4');
  });

  await test.step('a routine broadcast does not displace the order', async () => {
    await publishBroadcast(staffApi, { titleJa: 'ごみ収集は中止します' });

    await expect(japanese.page.getByText('ごみ収集は中止します')).toBeVisible();
    await expect(getOrderCard(japanese)).toContainText('避難指示');
  });

  await test.step('a full shelter changes the recommendation', async () => {
    await staffApi.POST('/staff/shelters/status', {
      body: {
        shelterIds: [getShelterId('若葉小学校')],
        isOpen: true,
        occupancy: 'full',
      },
    });

    await expect(getOrderCard(japanese)).toContainText('若葉町民体育館');
    await expect(getOrderCard(vietnamese)).toContainText(
      'Nhà thi đấu thị trấn Wakaba',
    );
  });

  await test.step('a partial lift leaves the other districts under the order', async () => {
    await ordersPage.liftOrder({ districtIds: ['narato'] });

    await expect(getOrderCard(japanese)).toContainText(
      '対象地区：本町、柚木沢',
    );
    await expect(getOrderCard(vietnamese)).toContainText(
      'Khu vực của bạn: Honmachi',
    );
  });

  await test.step('a full lift brings back the all-clear', async () => {
    await ordersPage.liftOrder();

    await expect(
      japanese.page.getByText('避難情報は出ていません', { exact: true }),
    ).toBeVisible();
    await expect(
      vietnamese.page.getByText('Không có lệnh sơ tán', { exact: true }),
    ).toBeVisible();
  });

  await test.step('each action notified once, in the language of the resident', async () => {
    await expect
      .poll(() => listNotificationTitles(vietnamese))
      .toEqual([
        expect.stringContaining('Cấp 3'),
        expect.stringContaining('Cấp 4'),
        expect.stringContaining('Đã gỡ bỏ một phần'),
        expect.stringContaining('Đã gỡ bỏ lệnh sơ tán'),
      ]);
    await expect
      .poll(() => listNotificationTitles(japanese))
      .toEqual([
        expect.stringContaining('警戒レベル3'),
        expect.stringContaining('警戒レベル4'),
        expect.stringContaining('【一部解除】'),
        expect.stringContaining('【解除】'),
      ]);
  });
});
