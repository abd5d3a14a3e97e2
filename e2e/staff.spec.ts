import logins from '../dev/logins.json';
import { getButton, getText } from './pages/locators';
import {
  BROADCAST_TEXT,
  chooseRecording,
  editAsColleague,
  fillBroadcast,
  getBodyField,
  getTitleField,
  listRecords,
  openNewBroadcast,
  RECORDING,
  reviewAndPublish,
  selectCategory,
} from './pages/staffBroadcasts';
import { expect, publishBroadcast, test } from './support';
import { issueOrder } from './support/orders';

test('acceptance check 12: an 81-character title is refused and nothing is saved', async ({
  device,
  staffApi,
}) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, { ...BROADCAST_TEXT, titleJa: 'あ'.repeat(81) });

  await getButton(device, 'Save draft').click();

  await expect(getText(device, 'Use 80 characters or fewer.')).toBeVisible();
  expect(await listRecords(staffApi)).toEqual([]);
});

test('a long press on the version opens staff sign-in', async ({ device }) => {
  await device.launch({ name: 'Settings' });

  await device.page
    .getByRole('button', { name: /Version/ })
    .click({ delay: 800 });

  await expect(getButton(device, 'Sign in')).toBeVisible();
});

test('a resident plays the audio of a broadcast that staff published', async ({
  device: officer,
  createDevice,
}) => {
  await openNewBroadcast(officer);
  await fillBroadcast(officer, BROADCAST_TEXT);
  await chooseRecording(officer, RECORDING);
  await reviewAndPublish(officer);
  await expect(getText(officer, /Audio 0:2[67]/)).toBeVisible();
  const resident = await createDevice();
  await resident.launch();

  await getText(resident, BROADCAST_TEXT.titleJa).click();
  await getButton(resident, 'Play').click();

  await expect(getText(resident, '0:01')).toBeVisible();
});

test('staff see how many connected phones a push was sent to', async ({
  device,
}) => {
  await openNewBroadcast(device);
  await selectCategory(device, 'emergency');
  await fillBroadcast(device, BROADCAST_TEXT);

  await reviewAndPublish(device);

  await expect(getText(device, 'Sent to 1 connected phone')).toBeVisible();
});

test('Back after publishing returns to the console', async ({ device }) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, BROADCAST_TEXT);
  await reviewAndPublish(device);
  await expect(getButton(device, 'Withdraw')).toBeVisible();

  await getButton(device, 'Back').click();

  await expect(getButton(device, 'Issue order')).toBeVisible();
});

test('a file that is audio only by name is refused', async ({
  device,
  staffApi,
}) => {
  const { id } = await publishBroadcast(staffApi);
  await device.signInAsStaff();
  await device.launch({ name: 'StaffBroadcast', params: { broadcastId: id } });

  await chooseRecording(device, {
    name: 'recording.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('This is a text file.'),
  });

  await expect(getText(device, /isn't MP3 or M4A audio/)).toBeVisible();
});

test('unsent text survives a restart', async ({ device }) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, BROADCAST_TEXT);

  await device.launch({ name: 'StaffConsole' });
  await device.page
    .getByRole('button', { name: BROADCAST_TEXT.titleJa })
    .click();

  await expect(getBodyField(device)).toHaveValue(BROADCAST_TEXT.bodyJa);
});

test('unsent text survives a revoked session', async ({ device, server }) => {
  const staffRequest = device.page.waitForRequest('**/staff/system-status');
  await openNewBroadcast(device);
  await fillBroadcast(device, BROADCAST_TEXT);
  await device.page.request.delete(`${server.url}/staff/session`, {
    headers: (await staffRequest).headers(),
  });

  await getButton(device, 'Save draft').click();
  await device.page
    .getByLabel('Password', { exact: true })
    .fill(logins.editor.password);
  await getButton(device, 'Sign in').click();

  await expect(getTitleField(device)).toHaveValue(BROADCAST_TEXT.titleJa);
  await getButton(device, 'Save draft').click();
  await expect(getText(device, 'Draft saved')).toBeVisible();
});

test("editing over a colleague's change is a conflict that keeps the text", async ({
  device,
  staffApi,
}) => {
  const draft = await publishBroadcast(staffApi, { status: 'draft' });
  await device.signInAsStaff('editor');
  await device.launch({
    name: 'StaffBroadcastEditor',
    params: { broadcastId: draft.id },
  });
  await getBodyField(device).fill('自分の文面です。');
  await editAsColleague(staffApi, draft, '同僚の文面です。');

  await getButton(device, 'Save draft').click();
  await expect(getText(device, '同僚の文面です。')).toBeVisible();
  await getButton(device, 'Continue with my text').click();
  await getButton(device, 'Save draft').click();

  await expect(getText(device, 'Draft saved')).toBeVisible();
  expect(await listRecords(staffApi)).toMatchObject([
    { bodyJa: '自分の文面です。' },
  ]);
});

test('a translation that staff entered is published', async ({
  device,
  staffApi,
}) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, BROADCAST_TEXT);
  await device.page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await device.page.getByLabel('Title (Tiếng Việt)').fill('Động đất');
  await device.page.getByLabel('Text (Tiếng Việt)').fill('Hãy bình tĩnh.');

  await reviewAndPublish(device);

  await expect(getText(device, 'Broadcast published')).toBeVisible();
  const [record] = await listRecords(staffApi);
  expect(record?.translations).toEqual({
    vi: { title: 'Động đất', body: 'Hãy bình tĩnh.' },
  });
});

for (const [status, action, expectedRecords] of [
  ['published', 'Withdraw', [{ status: 'withdrawn' }]],
  ['draft', 'Delete draft', []],
] as const) {
  test(`"${action}" removes a ${status} record after confirmation`, async ({
    device,
    staffApi,
  }) => {
    const { titleJa } = await publishBroadcast(staffApi, { status });
    await device.signInAsStaff('editor');
    await device.launch({ name: 'StaffBroadcasts' });
    await device.page.getByRole('button', { name: titleJa }).click();

    await getButton(device, action).click();
    await device.page
      .getByRole('dialog')
      .getByRole('button', { name: action })
      .click();

    await expect
      .poll(() => listRecords(staffApi))
      .toMatchObject([...expectedRecords]);
  });
}

test('the broadcast of an active order takes a recording', async ({
  device,
  staffApi,
}) => {
  await issueOrder(staffApi);
  await device.signInAsStaff('editor');
  await device.page
    .getByRole('button', { name: 'Open the broadcast or add audio' })
    .click();

  await chooseRecording(device, RECORDING);

  await expect(getText(device, /Audio 0:2[67]/)).toBeVisible();
});
