import { getButton, getText } from './pages/locators';
import {
  BROADCAST_TEXT,
  chooseRecording,
  fillBroadcast,
  getBodyField,
  listRecords,
  openNewBroadcast,
  RECORDING,
  reviewAndPublish,
} from './pages/staffBroadcasts';
import { StaffOrdersPage } from './pages/staffOrders';
import {
  type Device,
  expect,
  getData,
  publishBroadcast,
  test,
} from './support';
import { getShelterId, issueOrder } from './support/orders';

const UNCONFIRMED = 'Sending was not confirmed';

/** The next write to `urlPattern` reaches the server, and its response is lost. */
async function loseNextResponse(
  { page }: Device,
  urlPattern: string,
): Promise<void> {
  let isLost = false;
  await page.route(urlPattern, async route => {
    if (isLost || route.request().method() === 'GET') {
      return route.fallback();
    }
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test.describe('orders', () => {
  async function openConsole(device: Device): Promise<StaffOrdersPage> {
    await device.signInAsStaff('editor');
    return new StaffOrdersPage(device);
  }

  async function reviewFloodOrder(device: Device) {
    const staffConsole = await openConsole(device);
    await staffConsole.reviewIssue({
      level: 4,
      hazard: 'flood',
      districtIds: ['narato'],
    });
    return staffConsole.getSendButton('issue', 4);
  }

  test('an order composed offline is issued after reconnecting', async ({
    device,
  }) => {
    const staffConsole = await openConsole(device);
    await device.setOnline(false);
    await staffConsole.reviewIssue({
      level: 4,
      hazard: 'flood',
      districtIds: ['narato'],
    });
    await expect(getText(device, 'No internet connection')).toBeVisible();

    await device.setOnline(true);
    await staffConsole.getSendButton('issue', 4).click();

    await expect(getText(device, 'Order issued')).toBeVisible();
  });

  test('an order that failed offline is not sent by reconnecting', async ({
    device,
    staffApi,
  }) => {
    const sendButton = await reviewFloodOrder(device);
    await expect(sendButton).toBeVisible();
    await device.setOnline(false);
    await sendButton.click();
    await expect(getText(device, UNCONFIRMED)).toBeVisible();

    await device.setOnline(true);

    await expect(getText(device, /Notifies \d connected phone/)).toBeVisible();
    expect(await listRecords(staffApi)).toEqual([]);
  });

  test('a retry after a lost response gives one order', async ({
    device,
    staffApi,
  }) => {
    const sendButton = await reviewFloodOrder(device);
    await loseNextResponse(device, '**/staff/evacuation-orders');
    await sendButton.click();
    await expect(getText(device, UNCONFIRMED)).toBeVisible();

    await getButton(device, 'Retry').click();

    await expect(getText(device, 'Order issued')).toBeVisible();
    expect(await listRecords(staffApi)).toHaveLength(1);
  });

  test('a retry after a lost response gives one lifting', async ({
    device,
    staffApi,
  }) => {
    await issueOrder(staffApi);
    const staffConsole = await openConsole(device);
    await staffConsole.reviewLift();
    await loseNextResponse(device, '**/lift');
    await staffConsole.getSendButton('ended').click();
    await expect(getText(device, UNCONFIRMED)).toBeVisible();

    await getButton(device, 'Retry').click();

    await expect(getText(device, 'Order lifted')).toBeVisible();
    expect(await listRecords(staffApi)).toHaveLength(2);
  });
});

test.describe('broadcasts', () => {
  test('a retry after a lost response publishes once', async ({
    device,
    staffApi,
  }) => {
    await openNewBroadcast(device);
    await fillBroadcast(device, BROADCAST_TEXT);
    await loseNextResponse(device, '**/staff/broadcasts');
    await reviewAndPublish(device);

    await getButton(device, 'Retry').click();

    await expect(getText(device, 'Broadcast published')).toBeVisible();
    expect(await listRecords(staffApi)).toHaveLength(1);
  });

  test('a retry after a lost response and a restart publishes once', async ({
    device,
    staffApi,
  }) => {
    await openNewBroadcast(device);
    await fillBroadcast(device, BROADCAST_TEXT);
    await loseNextResponse(device, '**/staff/broadcasts');
    await reviewAndPublish(device);
    await expect(getButton(device, 'Retry')).toBeVisible();

    await device.launch({ name: 'StaffBroadcastEditor' });
    await reviewAndPublish(device);

    await expect(getText(device, 'Broadcast published')).toBeVisible();
    expect(await listRecords(staffApi)).toHaveLength(1);
  });

  test('text edited after a lost response corrects the first broadcast', async ({
    device,
    staffApi,
  }) => {
    await openNewBroadcast(device);
    await fillBroadcast(device, BROADCAST_TEXT);
    await loseNextResponse(device, '**/staff/broadcasts');
    await reviewAndPublish(device);
    await expect(getButton(device, 'Retry')).toBeVisible();
    await getButton(device, 'Back').click();
    await getBodyField(device).fill('火の元を確かめてください。');

    await reviewAndPublish(device);
    await getButton(device, 'Continue with my text').click();
    await getButton(device, 'Publish changes').click();

    await expect(getText(device, 'Changes published')).toBeVisible();
    expect(await listRecords(staffApi)).toMatchObject([
      { bodyJa: '火の元を確かめてください。' },
    ]);
  });

  test('a template created again after a lost response publishes once', async ({
    device,
    staffApi,
  }) => {
    async function publishTestTemplate() {
      await device.launch({ name: 'StaffTemplates' });
      await device.page.getByRole('button', { name: 'test broadcast' }).click();
      await getButton(device, 'Create the text').click();
      await reviewAndPublish(device);
    }
    await device.signInAsStaff('editor');
    await loseNextResponse(device, '**/staff/broadcasts');
    await publishTestTemplate();
    await expect(getText(device, UNCONFIRMED)).toBeVisible();

    await publishTestTemplate();

    await expect(getText(device, 'Broadcast published')).toBeVisible();
    expect(await listRecords(staffApi)).toHaveLength(1);
  });

  test('a deletion retried after a lost response succeeds', async ({
    device,
    staffApi,
  }) => {
    const { id } = await publishBroadcast(staffApi, { status: 'draft' });
    await device.signInAsStaff('editor');
    await device.launch({
      name: 'StaffBroadcast',
      params: { broadcastId: id },
    });
    await loseNextResponse(device, `**/staff/broadcasts/${id}`);
    await getButton(device, 'Delete draft').click();
    const dialog = device.page.getByRole('dialog');
    const confirmButton = dialog.getByRole('button', { name: 'Delete draft' });
    await confirmButton.click();
    await expect(dialog.getByRole('alert')).toBeVisible();

    await confirmButton.click();

    await expect(getText(device, 'Draft deleted')).toBeVisible();
  });
});

test.describe('recordings', () => {
  test.beforeEach(async ({ device }) => {
    await openNewBroadcast(device);
    await fillBroadcast(device, BROADCAST_TEXT);
    await chooseRecording(device, RECORDING);
    await device.page.route('**/audio', route => route.abort());
    await reviewAndPublish(device);
    await expect(getText(device, /recording wasn't uploaded/)).toBeVisible();
  });

  test('the text is published although the upload fails', async ({
    staffApi,
  }) => {
    expect(await listRecords(staffApi)).toMatchObject([
      { status: 'published', audioUrl: null },
    ]);
  });

  test('a failed upload can be retried from the console', async ({
    device,
  }) => {
    await getButton(device, 'Back').click();
    await device.page.unroute('**/audio');

    await device.page.getByRole('button', { name: 'earthquake.mp3' }).click();
    await getButton(device, 'Retry').click();

    await expect(getText(device, /Audio 0:2[67]/)).toBeVisible();
  });
});

test.describe('shelters', () => {
  const shelterId = getShelterId('若葉小学校');

  test.beforeEach(({ device }) => device.signInAsStaff('editor'));

  test('a status whose response was lost appears as saved', async ({
    device,
  }) => {
    await device.launch({ name: 'StaffShelters' });
    await loseNextResponse(device, '**/staff/shelters/status');
    const fullOption = device.page.getByRole('radio', { name: 'Full' }).first();

    await fullOption.click();

    await expect(fullOption).toBeChecked();
  });

  test("an edit retried after a lost response is not reported as a colleague's", async ({
    device,
    staffApi,
  }) => {
    await device.launch({ name: 'StaffShelterEditor', params: { shelterId } });
    await device.page.getByLabel('Capacity').fill('500');
    await loseNextResponse(device, `**/staff/shelters/${shelterId}`);
    await getButton(device, 'Save').click();
    await expect(
      getText(device, "Can't reach the town's server"),
    ).toBeVisible();

    await getButton(device, 'Save').click();

    await expect(getText(device, 'Shelter saved')).toBeVisible();
    const { items } = await getData(staffApi.GET('/shelters'));
    expect(items.find(({ id }) => id === shelterId)?.capacity).toBe(500);
  });
});
