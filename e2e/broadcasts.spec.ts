import {
  correctBroadcast,
  getDetailRoute,
  getHeardBroadcastIds,
  getStoredText,
  LONG_BODY,
  publishBroadcastWithAudio,
  publishNumberedBroadcasts,
  withdrawBroadcast,
} from './broadcastSteps';
import { type Device, expect, publishBroadcast, test } from './support';

const translations = {
  en: { title: 'Disaster drill', body: 'The drill starts at 9:00.' },
};

function getButton({ page }: Device, name: string | RegExp) {
  return page.getByRole('button', { name });
}

function getUnheardDot({ page }: Device) {
  return page.getByRole('img', { name: 'Unheard' });
}

/** Scrolls the virtualised list, page by page, until `text` is rendered. */
async function scrollToText({ page }: Device, text: string) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(text, { exact: true })).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
}

test('acceptance check 1: Home shows the latest broadcast with an unheard dot', async ({
  device,
  staffApi,
}) => {
  await publishBroadcast(staffApi, { translations });

  await device.launch();

  await expect(
    getButton(device, 'Disaster drill').getByRole('img', { name: 'Unheard' }),
  ).toBeVisible();
});

test('acceptance check 2: playing 5 seconds of audio marks the broadcast as heard', async ({
  device,
  staffApi,
}) => {
  const { id, titleJa } = await publishBroadcastWithAudio(staffApi, {
    bodyJa: LONG_BODY,
  });
  const position = device.page.getByRole('slider');
  await device.launch();
  await getButton(device, titleJa).click();
  await expect(position).toBeVisible();

  await getButton(device, 'Play').click();
  await expect(position).toHaveAttribute('aria-valuenow', /^[1-3]$/);
  const heardIdsBefore = await getHeardBroadcastIds(device);
  await expect(position).toHaveAttribute('aria-valuenow', /^[5-9]$/, {
    timeout: 15_000,
  });
  await getButton(device, /^Back$/).click();

  expect(heardIdsBefore).toEqual([]);
  await expect(getButton(device, titleJa)).toBeVisible();
  await expect(getUnheardDot(device)).toBeHidden();
  expect(await getHeardBroadcastIds(device)).toEqual([id]);
});

test('acceptance check 3: choosing Vietnamese switches the labels, and untranslated text shows Japanese with the note', async ({
  createDevice,
  staffApi,
}) => {
  const { titleJa, bodyJa } = await publishBroadcast(staffApi, {
    translations,
  });
  const device = await createDevice({ language: 'ja' });
  const { page } = device;
  await device.launch();
  await getButton(device, /^設定$/).click();

  await getButton(device, '言語').click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await expect(page.getByRole('heading', { name: 'Cài đặt' })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/[ぁ-ヿ一-鿿]/);
  await getButton(device, 'Quay lại').click();
  await expect(getButton(device, /^Bản tin/)).toBeVisible();
  await getButton(device, titleJa).click();
  await expect(page.getByRole('main')).toContainText(bodyJa);
  await expect(
    page.getByText('Chưa có bản dịch. Đang hiển thị bản gốc tiếng Nhật.'),
  ).toBeVisible();
});

test('scrolling to the end of a long text marks the broadcast as heard', async ({
  device,
  staffApi,
}) => {
  const { id } = await publishBroadcast(staffApi, { bodyJa: LONG_BODY });
  await device.launch(getDetailRoute(id));
  await device.page
    .getByRole('heading', { name: '防災訓練のお知らせ' })
    .hover();

  await device.page.mouse.wheel(0, 10_000);

  await expect.poll(() => getHeardBroadcastIds(device)).toEqual([id]);
});

test('a correction makes a heard broadcast unheard again', async ({
  device,
  staffApi,
}) => {
  const broadcast = await publishBroadcast(staffApi);
  await device.launch(getDetailRoute(broadcast.id));
  await expect.poll(() => getHeardBroadcastIds(device)).toEqual([broadcast.id]);
  await getButton(device, /^Back$/).click();

  await correctBroadcast(staffApi, broadcast, '防災訓練は午前10時からです。');
  await device.launch();

  await expect(getButton(device, broadcast.titleJa)).toContainText('Corrected');
  await expect(getUnheardDot(device)).toBeVisible();
});

test('the list pages past the 100 saved broadcasts', async ({
  createDevice,
  staffApi,
}) => {
  await publishNumberedBroadcasts(staffApi, 125);
  const device = await createDevice({ language: 'ja' });
  await device.launch({ name: 'BroadcastList' });

  await scrollToText(device, '放送1');

  await expect(getButton(device, /放送1$/)).toBeVisible();
});

test('the 100th broadcast can be read after a restart offline', async ({
  createDevice,
  staffApi,
}) => {
  await publishNumberedBroadcasts(staffApi, 100);
  const device = await createDevice({ language: 'ja' });
  await device.launch();
  await expect.poll(() => getStoredText(device)).toContain('"放送1"');

  await device.setOnline(false);
  await device.launch({ name: 'BroadcastList' });
  await scrollToText(device, '放送1');
  await getButton(device, /放送1$/).click();

  await expect(device.page.getByRole('main')).toContainText(
    '日曜日の午前9時から',
  );
  await expect(device.page.getByRole('status')).toContainText(
    /オフラインです・.+ 時点/,
  );
});

test('a withdrawn broadcast beyond the first page leaves the device with its heard mark', async ({
  device,
  staffApi,
}) => {
  const { id } = await publishBroadcast(staffApi, { titleJa: '誤った放送' });
  await publishNumberedBroadcasts(staffApi, 25);
  await device.launch(getDetailRoute(id));
  await expect.poll(() => getHeardBroadcastIds(device)).toEqual([id]);
  await expect.poll(() => getStoredText(device)).toContain('誤った放送');

  await withdrawBroadcast(staffApi, id);
  await device.launch();

  await expect.poll(() => getHeardBroadcastIds(device)).toEqual([]);
  await expect.poll(() => getStoredText(device)).not.toContain('誤った放送');
});

test('opening a withdrawn broadcast says that the town withdrew it', async ({
  device,
  staffApi,
}) => {
  const { id } = await publishBroadcast(staffApi);
  await withdrawBroadcast(staffApi, id);

  await device.launch(getDetailRoute(id));

  await expect(
    device.page.getByText('The town withdrew this broadcast.'),
  ).toBeVisible();
});

for (const [timeZone, expectedTime] of [
  ['Asia/Tokyo', '2:00'],
  ['UTC', '2:00 JST'],
  ['America/Los_Angeles', '2:00 JST'],
  ['Pacific/Kiritimati', '2:00 JST'],
] as const) {
  test(`17:00 UTC shows as 2:00 the next day in ${timeZone}`, async ({
    createDevice,
    staffApi,
  }) => {
    const broadcast = {
      ...(await publishBroadcast(staffApi)),
      airedAt: '2020-10-09T17:00:00Z',
    };
    const device = await createDevice({ timeZone });
    await device.stubResponse('/broadcasts', {
      json: { items: [broadcast], nextCursor: null },
    });

    await device.launch({ name: 'BroadcastList' });

    await expect(
      device.page.getByRole('heading', { name: 'Saturday, October 10, 2020' }),
    ).toBeVisible();
    await expect(
      device.page.getByText(expectedTime, { exact: true }),
    ).toBeVisible();
  });
}

test('503 gives the server message and cached data', async ({
  device,
  staffApi,
}) => {
  await publishBroadcast(staffApi, { translations });
  await device.launch();
  await expect.poll(() => getStoredText(device)).toContain('Disaster drill');

  await device.stubResponse('/broadcasts', 503);
  await device.page.clock.setSystemTime(Date.now() + 60_000);
  await device.launch({ name: 'BroadcastList' });

  await expect(device.page.getByRole('alert')).toContainText(
    "Can't reach the town's server",
  );
  await expect(getButton(device, 'Disaster drill')).toBeVisible();
  await expect(device.page.getByText("You're offline")).toBeHidden();
});

test('Retry loads the broadcasts once the server is back', async ({
  device,
  staffApi,
}) => {
  await publishBroadcast(staffApi, { translations });
  const restoreResponses = await device.stubResponse('/broadcasts', 503);
  await device.launch({ name: 'BroadcastList' });
  await expect(getButton(device, 'Retry')).toBeEnabled();
  await restoreResponses();

  await getButton(device, 'Retry').click();

  await expect(getButton(device, 'Disaster drill')).toBeVisible();
});
