import {
  getShelter,
  getShelterRows,
  getVisibleFrame,
  openShelter,
  waitForStoredText,
} from './maps/helpers';
import { type Device, expect, test } from './support';

const SCHOOL = getShelter('若葉小学校');
const SCHOOL_NAME = 'Wakaba Elementary School';
const SCHOOL_ROUTE = {
  name: 'ShelterDetail',
  params: { shelterId: SCHOOL.id },
};

async function requestDirections({ page }: Device) {
  await page.getByRole('button', { name: 'Directions' }).click();
  await page.getByRole('button', { name: 'Open maps app' }).click();
}

test('acceptance check 4: shelters from an online session are listed in airplane mode', async ({
  device,
  staffApi,
}) => {
  await openShelter(staffApi, SCHOOL.nameJa);
  await device.launch();
  await waitForStoredText(device, 'isOpen');
  await device.setOnline(false);
  await device.launch();

  await device.page.getByRole('button', { name: /^Shelters/ }).click();
  await getShelterRows(device).last().scrollIntoViewIfNeeded();

  await expect(
    device.page
      .getByText(/You're offline · as of \d+:\d\d/)
      .filter({ visible: true }),
  ).toBeVisible();
  await expect(
    device.page.getByRole('heading', { name: '18 shelters' }),
  ).toBeAttached();
  await expect(
    getShelterRows(device).filter({ hasText: SCHOOL_NAME }),
  ).toContainText(/Was open at \d+:\d\d/);
});

test('acceptance check 5: the list is alphabetical and has no distances when location is denied', async ({
  createDevice,
}) => {
  const device = await createDevice({ locationPermission: 'denied' });

  await device.launch({ name: 'Shelters' });

  await expect(device.page.getByText('Location is off')).toBeVisible();
  await expect(getShelterRows(device)).toHaveCount(18);
  const rowTexts = await getShelterRows(device).allInnerTexts();
  const names = rowTexts.map(text => text.split('\n')[0] ?? '');
  expect(names).toEqual([...names].sort((a, b) => a.localeCompare(b, 'en')));
  expect(rowTexts.join('\n')).not.toMatch(/\d\sk?m/);
  expect((await device.getActivity()).permissionPrompts).toEqual([]);
});

for (const [platform, expectedUrl] of [
  ['android', 'google.navigation:q=36.05217,138.817592&mode=w'],
  ['ios', 'https://maps.apple.com/?daddr=36.05217,138.817592&dirflg=w'],
] as const) {
  test(`acceptance check 6: Directions opens a walking route on ${platform}`, async ({
    createDevice,
  }) => {
    const device = await createDevice({ platform });
    await device.launch(SCHOOL_ROUTE);

    await requestDirections(device);

    await expect
      .poll(async () => (await device.getActivity()).openedUrls)
      .toEqual([expectedUrl]);
  });
}

test('acceptance check 7: a starred shelter is listed in Settings until it is deleted', async ({
  device,
}) => {
  const { page } = device;
  await device.launch({ name: 'Shelters' });

  await page
    .getByRole('button', { name: 'Add Hozumino Sports Ground to favourites' })
    .click();
  await device.launch({ name: 'Settings' });
  await expect(page.getByText('Hozumino Sports Ground')).toBeVisible();
  await page
    .getByRole('button', {
      name: 'Remove Hozumino Sports Ground from favourites',
    })
    .click();

  await expect(page.getByText('Hozumino Sports Ground')).toBeHidden();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('a first launch in airplane mode shows the bundled shelters with an unknown status', async ({
  createDevice,
}) => {
  const device = await createDevice({ isOnline: false });

  await device.launch({ name: 'Shelters' });

  await expect(
    device.page.getByText("Can't check which shelters are open."),
  ).toBeVisible();
  await expect(
    getShelterRows(device).filter({ hasText: 'Status unknown' }),
  ).toHaveCount(18);
  await expect(
    getVisibleFrame(device)
      .getByTitle(/Status unknown/)
      .first(),
  ).toBeVisible();
});

test('the coordinates are copied when no maps app opens', async ({
  createDevice,
}) => {
  const device = await createDevice({ hasMapsApp: false });
  await device.launch(SCHOOL_ROUTE);

  await requestDirections(device);

  await expect(device.page.getByText(/Coordinates copied/)).toBeVisible();
  expect((await device.getActivity()).clipboardText).toBe(
    '36.05217,138.817592',
  );
});

test('pressing a marker selects its shelter', async ({ createDevice }) => {
  const device = await createDevice({ locationPermission: 'granted' });
  await device.launch({ name: 'Shelters' });

  await getVisibleFrame(device).getByTitle(SCHOOL_NAME).click();

  await expect(getShelterRows(device)).toHaveText([new RegExp(SCHOOL_NAME)]);
  await expect(
    getVisibleFrame(device).locator('.marker-selected'),
  ).toBeInViewport();
});
