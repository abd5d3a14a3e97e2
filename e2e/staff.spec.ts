import logins from '../dev/logins.json';
import {
  type Device,
  expect,
  getData,
  getSeedFilePath,
  publishBroadcast,
  type StaffApi,
  test,
} from './support';
import {
  chooseRecording,
  editAsColleague,
  fillBroadcast,
  getBodyField,
  getButton,
  getTitleField,
  reviewAndPublish,
  selectCategory,
} from './support/broadcastEditor';

const TEXT = {
  titleJa: '強い地震が発生しました',
  bodyJa: '落ち着いて、身の安全を確保してください。',
};
const RECORDING = getSeedFilePath('earthquake.mp3');

async function openNewBroadcast(device: Device): Promise<void> {
  await device.signInAsStaff('editor');
  await getButton(device, 'New broadcast').click();
}

async function listRecords(staffApi: StaffApi) {
  return (await getData(staffApi.GET('/staff/broadcasts'))).items;
}

/** The next write to `/staff/broadcasts` reaches the server, and its response is lost. */
async function loseNextResponse({ page }: Device): Promise<void> {
  let isLost = false;
  await page.route('**/staff/broadcasts', async route => {
    if (isLost || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

function getText({ page }: Device, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('acceptance check 12: an 81-character title is refused and nothing is saved', async ({
  device,
  staffApi,
}) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, { ...TEXT, titleJa: 'あ'.repeat(81) });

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
  await fillBroadcast(officer, TEXT);
  await chooseRecording(officer, RECORDING);
  await reviewAndPublish(officer);
  await expect(getText(officer, /Audio 0:2[67]/)).toBeVisible();
  const resident = await createDevice();
  await resident.launch();

  await getText(resident, TEXT.titleJa).click();
  await getButton(resident, 'Play').click();

  await expect(getText(resident, '0:01')).toBeVisible();
});

test('staff see how many connected phones a push was sent to', async ({
  device,
}) => {
  await openNewBroadcast(device);
  await selectCategory(device, 'emergency');
  await fillBroadcast(device, TEXT);

  await reviewAndPublish(device);

  await expect(getText(device, 'Sent to 1 connected phone')).toBeVisible();
});

test('Back after publishing returns to the console', async ({ device }) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, TEXT);
  await reviewAndPublish(device);
  await expect(getButton(device, 'Withdraw')).toBeVisible();

  await getButton(device, 'Back').click();

  await expect(getButton(device, 'Issue order')).toBeVisible();
});

test('a retry after a lost response publishes once', async ({
  device,
  staffApi,
}) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, TEXT);
  await loseNextResponse(device);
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
  await fillBroadcast(device, TEXT);
  await loseNextResponse(device);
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
  await fillBroadcast(device, TEXT);
  await loseNextResponse(device);
  await reviewAndPublish(device);
  await getButton(device, 'Close').click();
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

test('the text is published although the audio upload fails, and the upload can be retried', async ({
  device,
  staffApi,
}) => {
  await openNewBroadcast(device);
  await fillBroadcast(device, TEXT);
  await chooseRecording(device, RECORDING);
  await device.page.route('**/audio', route => route.abort());
  await reviewAndPublish(device);
  await expect(getText(device, /recording wasn't uploaded/)).toBeVisible();
  expect(await listRecords(staffApi)).toMatchObject([{ status: 'published' }]);

  await device.page.unroute('**/audio');
  await getButton(device, 'Retry').click();

  await expect(getText(device, /Audio 0:2[67]/)).toBeVisible();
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
  await fillBroadcast(device, TEXT);

  await device.launch({ name: 'StaffConsole' });
  await device.page.getByRole('button', { name: TEXT.titleJa }).click();

  await expect(getBodyField(device)).toHaveValue(TEXT.bodyJa);
});

test('unsent text survives a revoked session', async ({ device, server }) => {
  const staffRequest = device.page.waitForRequest('**/staff/system-status');
  await openNewBroadcast(device);
  await fillBroadcast(device, TEXT);
  await device.page.request.delete(`${server.url}/staff/session`, {
    headers: (await staffRequest).headers(),
  });

  await getButton(device, 'Save draft').click();
  await device.page
    .getByLabel('Password', { exact: true })
    .fill(logins.editor.password);
  await getButton(device, 'Sign in').click();

  await expect(getTitleField(device)).toHaveValue(TEXT.titleJa);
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
  await fillBroadcast(device, TEXT);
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
