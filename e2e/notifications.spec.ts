import type { Schemas } from '../src/api/types';
import { townConfig } from '../src/town/townConfig';
import {
  createIdempotencyParams,
  expect,
  publishBroadcast,
  test,
  type Device,
  type Route,
  type StaffApi,
} from './support';

const TITLE_JA = '熊が出没しています';
const BODY_JA = '小学校の近くで熊が目撃されました。外出を控えてください。';
const TITLE_VI = 'Có gấu xuất hiện';
const BODY_VI = 'Có gấu gần trường tiểu học. Hãy hạn chế ra ngoài.';
const districtIds = townConfig.districts.slice(0, 1).map(({ id }) => id);

/** Launches the app and waits until it has connected and read the notification list. */
async function launchAndSync(device: Device, ...routes: Route[]) {
  const listResponse = device.page.waitForResponse(/\/notifications\?/);
  await device.launch(...routes);
  await listResponse;
  await expect
    .poll(async () => (await device.getStoredItems())['store.notified'])
    .toContain('"preexistingIds":[');
}

function publishAlert(
  staffApi: StaffApi,
  overrides: Partial<Schemas['BroadcastInput']> = {},
) {
  return publishBroadcast(staffApi, {
    titleJa: TITLE_JA,
    bodyJa: BODY_JA,
    category: 'emergency',
    sendPush: true,
    ...overrides,
  });
}

function issueOrder(staffApi: StaffApi) {
  return staffApi.POST('/staff/evacuation-orders', {
    params: createIdempotencyParams(),
    body: { level: 4, hazard: 'flood', districtIds, shelterIds: [] },
  });
}

async function getNotifiedTitles(device: Device): Promise<string[]> {
  const { notifications } = await device.getActivity();
  return notifications.map(notification => notification.title);
}

/** Publishes an emergency with a Vietnamese translation through the staff screens. */
async function publishThroughEditor({ page, t }: Device) {
  const translation = { languageName: 'Tiếng Việt' };
  await page.getByRole('button', { name: t('staff.broadcasts.new') }).click();
  await page.getByRole('radio', { name: 'Emergency' }).click();
  await page.getByLabel(t('staff.editor.titleJa')).fill(TITLE_JA);
  await page.getByLabel(t('staff.editor.bodyJa')).fill(BODY_JA);
  await page.getByRole('radio', { name: translation.languageName }).click();
  await page
    .getByLabel(t('staff.translations.titleField', translation))
    .fill(TITLE_VI);
  await page
    .getByLabel(t('staff.translations.bodyField', translation))
    .fill(BODY_VI);
  await expect(
    page.getByRole('checkbox', { name: t('staff.editor.sendPush') }),
  ).toBeChecked();
  await page.getByRole('button', { name: t('staff.editor.review') }).click();
  await page.getByRole('button', { name: t('staff.review.publish') }).click();
}

test('acceptance check 11: a published emergency notifies a resident, and a tap opens it', async ({
  createDevice,
}) => {
  const resident = await createDevice({ language: 'vi' });
  await launchAndSync(resident);
  const staff = await createDevice({ notificationPermission: 'denied' });
  await staff.signInAsStaff('editor');

  await publishThroughEditor(staff);
  await resident.getNotificationBanner(TITLE_VI).click();

  await expect(
    resident.page.getByRole('heading', { name: TITLE_VI }),
  ).toBeVisible();
  await expect(
    resident.page.getByRole('button', { name: resident.t('broadcasts.share') }),
  ).toBeVisible();
  expect((await resident.getActivity()).notifications).toMatchObject([
    {
      title: TITLE_VI,
      body: BODY_VI,
      payload: { type: 'broadcast', category: 'emergency' },
    },
  ]);
  // The staff member's own device is connected too.
  await expect(
    staff.page
      .getByText('Sent to 2 connected phones')
      .filter({ visible: true }),
  ).toBeVisible();
});

test('a device that was offline during a publish is notified exactly once', async ({
  device,
  staffApi,
}) => {
  await launchAndSync(device);
  await device.setOnline(false);
  await publishAlert(staffApi);

  await device.setOnline(true);

  await expect(device.getNotificationBanner(TITLE_JA)).toBeVisible();
  await launchAndSync(device);
  // A later alert marks the point by which a repeat would have shown.
  await publishAlert(staffApi, { titleJa: '続報' });
  await expect
    .poll(() => getNotifiedTitles(device))
    .toEqual([TITLE_JA, '続報']);
});

test('a fresh install is not notified of earlier alerts', async ({
  device,
  staffApi,
}) => {
  await publishAlert(staffApi);

  await launchAndSync(device);

  await publishAlert(staffApi, { titleJa: '続報' });
  await expect.poll(() => getNotifiedTitles(device)).toEqual(['続報']);
});

test('missed routine broadcasts become one summary that opens the list', async ({
  device,
  staffApi,
}) => {
  await launchAndSync(device);
  await device.setOnline(false);
  await publishAlert(staffApi, { category: 'general', titleJa: '断水' });
  await publishAlert(staffApi, { category: 'general', titleJa: '防災訓練' });
  await device.setOnline(true);

  await device.getNotificationBanner('New broadcasts: 2').click();

  await expect(
    device.page.getByRole('heading', { name: 'Broadcasts' }),
  ).toBeVisible();
  expect(await getNotifiedTitles(device)).toHaveLength(1);
});

test('a switched-off category stays silent, and an emergency does not', async ({
  device,
  staffApi,
}) => {
  await launchAndSync(device, { name: 'Settings' });
  await device.page.getByRole('switch', { name: 'General' }).click();

  await publishAlert(staffApi, { category: 'general', titleJa: '断水' });
  await publishAlert(staffApi);

  await expect.poll(() => getNotifiedTitles(device)).toEqual([TITLE_JA]);
});

test('withdrawing removes the delivered notification', async ({
  device,
  staffApi,
}) => {
  await launchAndSync(device);
  const { id } = await publishAlert(staffApi);
  await expect(device.getNotificationBanner(TITLE_JA)).toBeVisible();

  await staffApi.POST('/staff/broadcasts/{id}/withdraw', {
    params: { path: { id } },
  });

  await expect(device.getNotificationBanner(TITLE_JA)).toBeHidden();
});

test('an open list shows a new broadcast by itself, without a push', async ({
  device,
  staffApi,
}) => {
  await launchAndSync(device, { name: 'BroadcastList' });
  await expect(
    device.page.getByText('No broadcasts yet.').last(),
  ).toBeVisible();

  await publishAlert(staffApi, { sendPush: false });

  await expect(
    device.page.getByRole('button', { name: TITLE_JA }),
  ).toBeVisible();
  expect(await getNotifiedTitles(device)).toEqual([]);
});

test('Home shows a delivered order although its refetch fails', async ({
  device,
  staffApi,
}) => {
  await launchAndSync(device);
  await expect(device.page.getByText('No evacuation orders')).toBeVisible();
  await device.stubResponse('/evacuation-orders', 503);

  await issueOrder(staffApi);

  await expect(device.getNotificationBanner(/Level 4/)).toBeVisible();
  await expect(
    device.page.getByRole('main').getByText('Level 4 · Flood', { exact: true }),
  ).toBeVisible();
  await expect(device.page.getByText('No evacuation orders')).toBeHidden();
});

test('issue, then lift: an alarm, a normal notification and no active order', async ({
  device,
  staffApi,
}) => {
  await launchAndSync(device);
  await issueOrder(staffApi);
  await expect(device.getNotificationBanner(/Level 4/)).toBeVisible();

  await staffApi.POST('/staff/evacuation-orders/lift', {
    params: createIdempotencyParams(),
    body: { hazard: 'flood', districtIds, reason: 'ended' },
  });

  await expect
    .poll(async () => (await device.getActivity()).notifications)
    .toMatchObject([{ priority: 'alarm' }, { priority: 'normal' }]);
  await expect(device.page.getByText('No evacuation orders')).toBeVisible();
});

test('a fresh install is invited, and prompted only after the explanation', async ({
  createDevice,
}) => {
  const device = await createDevice({ notificationPermission: 'undetermined' });
  const turnOn = device.page.getByRole('button', { name: 'Turn on alerts' });
  await device.launch();
  await turnOn.click();
  await expect(device.page.getByText(/Loudspeakers are hard/)).toBeVisible();
  expect((await device.getActivity()).permissionPrompts).toEqual([]);

  await turnOn.click();

  await expect(turnOn).toBeHidden();
  expect((await device.getActivity()).permissionPrompts).toEqual([
    'notification',
  ]);
});

test('the alert check follows the connection', async ({ device }) => {
  await device.launch({ name: 'AlertCheck' });
  await expect(device.page.getByText(/is set up for alerts/)).toBeVisible();

  await device.setOnline(false);

  await expect(device.page.getByText('Alerts may not reach you')).toBeVisible();
});
