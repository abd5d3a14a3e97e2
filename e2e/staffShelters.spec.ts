import type { Schemas } from '../src/api/types';
import { getButton } from './pages/locators';
import {
  type Device,
  expect,
  getData,
  getSeedFilePath,
  type StaffApi,
  test,
} from './support';

const SCHOOL = 'Wakaba Elementary School';

const SHELTER_LIST = {
  name: 'shelters.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    '名称,緯度,経度,洪水\n楢戸運動公園,36.06,138.83,△\n隣町体育館,36.5,138.83,1\n',
  ),
};

async function listShelters(staffApi: StaffApi): Promise<Schemas['Shelter'][]> {
  return (await getData(staffApi.GET('/shelters'))).items;
}

async function getShelter(
  staffApi: StaffApi,
  name: string,
): Promise<Schemas['Shelter']> {
  const shelter = (await listShelters(staffApi)).find(({ nameJa, names }) =>
    [nameJa, names.en].includes(name),
  );
  if (!shelter) {
    throw new Error(`no shelter is named ${name}`);
  }
  return shelter;
}

async function searchList(device: Device, text: string): Promise<void> {
  await device.launch({ name: 'StaffShelters' });
  await device.page.getByLabel('Search by name or district').fill(text);
}

async function openEditor(device: Device, name: string): Promise<void> {
  await searchList(device, name);
  await getButton(device, `Edit ${name}`).click();
}

test.beforeEach(({ device }) => device.signInAsStaff('editor'));

test('one tap marks a shelter as full', async ({ device, staffApi }) => {
  await searchList(device, SCHOOL);
  const full = device.page
    .getByRole('radiogroup', { name: SCHOOL })
    .getByRole('radio', { name: 'Full' });

  await full.click();

  await expect(full).toBeChecked();
  expect(await getShelter(staffApi, SCHOOL)).toMatchObject({
    isOpen: true,
    occupancy: 'full',
  });
});

test('one tap opens every shelter of a district', async ({
  device,
  staffApi,
}) => {
  await searchList(device, '本町');
  await getButton(device, 'Select all').click();

  await getButton(device, 'Open').click();

  await expect(device.page.getByText('Status updated')).toBeVisible();
  const shelters = await listShelters(staffApi);
  expect(shelters.filter(shelter => shelter.isOpen)).toEqual(
    shelters.filter(shelter => shelter.districtId === 'honmachi'),
  );
});

test('a shelter is added at the pin, with a translated name', async ({
  device,
  staffApi,
}) => {
  const { page } = device;
  await searchList(device, 'Annex');
  await getButton(device, 'Add shelter').click();
  await page.getByLabel('Name in Japanese').fill('本町分館');
  await page.getByRole('button', { name: 'Names in other languages' }).click();
  await page.getByLabel('English', { exact: true }).fill('Honmachi Annex');
  await getButton(device, 'Place on the map').click();
  await page
    .getByRole('dialog')
    .frameLocator('iframe')
    .locator('.leaflet-container:has(.leaflet-tile-loaded)')
    .click();
  await getButton(device, 'Use this location').click();

  await getButton(device, 'Save').click();

  await expect(
    page.getByRole('checkbox', { name: 'Honmachi Annex' }),
  ).toBeVisible();
  const shelter = await getShelter(staffApi, '本町分館');
  expect(shelter.lat).toBeCloseTo(36.05, 1);
  expect(shelter.lon).toBeCloseTo(138.82, 1);
});

test("a conflicting edit keeps both people's changes", async ({
  device,
  staffApi,
}) => {
  const { page } = device;
  const stored = await getShelter(staffApi, SCHOOL);
  await openEditor(device, SCHOOL);
  await page.getByLabel('Capacity').fill('500');
  await staffApi.PUT('/staff/shelters/{id}', {
    params: { path: { id: stored.id } },
    body: { ...stored, addressJa: '若葉町1番地', hazards: ['earthquake'] },
  });

  await getButton(device, 'Save').click();
  await expect(
    page.getByText('Someone else edited this shelter'),
  ).toBeInViewport();
  await getButton(device, 'Save').click();

  await expect(page.getByText('Shelter saved')).toBeVisible();
  expect(await getShelter(staffApi, SCHOOL)).toMatchObject({
    capacity: 500,
    addressJa: '若葉町1番地',
    hazards: ['earthquake'],
  });
});

test('a deleted shelter leaves the list', async ({ device }) => {
  await openEditor(device, SCHOOL);

  await getButton(device, 'Delete shelter').click();
  await getButton(device, 'Delete').click();

  await expect(
    device.page.getByText('No shelters match these filters.'),
  ).toBeVisible();
});

test('an import preview names each problem and saves nothing', async ({
  device,
  staffApi,
}) => {
  const { page } = device;
  const expected = await listShelters(staffApi);
  await device.launch({ name: 'StaffShelterImport' });

  await device.pickDocument(
    page.getByRole('button', { name: 'Choose a file' }),
    SHELTER_LIST,
  );

  await expect(page.getByText('洪水 “△” is not a clear yes')).toBeVisible();
  await expect(page.getByText('緯度 36.5 is outside the town.')).toBeVisible();
  expect(await listShelters(staffApi)).toEqual(expected);
});

test('an imported file has nothing to save the second time', async ({
  device,
}) => {
  const { page } = device;
  const previewFile = async () => {
    await getButton(device, 'Import a list').click();
    await device.pickDocument(
      page.getByRole('button', { name: 'Choose a file' }),
      SHELTER_LIST,
    );
  };
  await searchList(device, '楢戸運動公園');
  await previewFile();
  await getButton(device, 'Save changes (1)').click();
  await expect(
    page.getByRole('checkbox', { name: '楢戸運動公園' }),
  ).toBeVisible();

  await previewFile();

  await expect(
    page.getByRole('button', { name: 'Nothing to save' }),
  ).toBeDisabled();
});

test.describe('hazard maps', () => {
  async function publishLandslideMap(
    device: Device,
    file: Parameters<Device['pickDocument']>[1],
  ) {
    await device.launch({ name: 'StaffHazardMaps' });
    await device.pickDocument(
      device.page.getByRole('button', {
        name: 'Upload a new version: Landslide',
      }),
      file,
    );
    await getButton(device, 'Publish').click();
  }

  test('an upload becomes the version that residents get', async ({
    device,
    staffApi,
  }) => {
    await publishLandslideMap(
      device,
      getSeedFilePath('hazard-map-earthquake.png'),
    );

    await expect(device.page.getByText('Version 2 · Published')).toBeVisible();
    const { items } = await getData(staffApi.GET('/hazard-maps'));
    expect(items[0]).toMatchObject({
      kind: 'landslide',
      version: 2,
      fileType: 'image',
    });
  });

  test('a slow upload shows its progress', async ({ device }) => {
    const { page } = device;
    const session = await page.context().newCDPSession(page);
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: 50_000,
    });

    await publishLandslideMap(
      device,
      getSeedFilePath('hazard-map-landslide.pdf'),
    );

    await expect(
      page.getByRole('progressbar', { name: /Uploading [1-9]\d?%/ }),
    ).toBeVisible();
  });

  test('a file that is only named like a PDF is refused', async ({
    device,
  }) => {
    await publishLandslideMap(device, {
      name: 'map.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('<html></html>'),
    });

    await expect(
      device.page.getByText('This is not a PDF, PNG or JPEG file.'),
    ).toBeVisible();
  });

  test('deleting the only version unpublishes the map', async ({ device }) => {
    await device.launch({ name: 'StaffHazardMaps' });

    await getButton(device, 'Delete version 1: Landslide hazard map').click();
    await getButton(device, 'Delete').click();

    await expect(device.page.getByText('Not published yet')).toBeVisible();
  });
});
