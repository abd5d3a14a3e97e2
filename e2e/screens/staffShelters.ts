import snapshot from '../../town/shelters.json';
import { findText, getButton, getProgressBar } from '../pages/locators';
import { type Device, type ScreenState } from '../support';

const shelterIds = snapshot.items.map(shelter => shelter.id);
const editorRoute = {
  name: 'StaffShelterEditor',
  params: { shelterId: shelterIds[0] ?? '' },
} as const;

const SHELTER_LIST = `名称,住所,緯度,経度,災害種別_洪水,災害種別_地震,想定収容人数,電話番号,標高
楢戸運動公園,若葉町大字楢戸5番地,36.06,138.83,△,1,"24,000人",,
若葉中学校,若葉町大字本町293番地,36.049057,138.813465,1,1,700,,
隣町体育館,,36.5,138.83,1,1,300,,
`;

async function pickCsv(device: Device, content: string) {
  await device.pickDocument(
    getButton(device, device.t('staffShelters.import.choose')),
    {
      name: 'shelters.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    },
  );
}

const list = { route: { name: 'StaffShelters' } } as const;
const shelterImport = { route: { name: 'StaffShelterImport' } } as const;

const states: ScreenState[] = [
  {
    ...list,
    name: 'list',
    arrange: async ({ staffApi }) => {
      await staffApi.POST('/staff/shelters/status', {
        body: { shelterIds: shelterIds.slice(3), isOpen: true },
      });
      await staffApi.POST('/staff/shelters/status', {
        body: {
          shelterIds: shelterIds.slice(6, 12),
          isOpen: true,
          occupancy: 'crowded',
        },
      });
      await staffApi.POST('/staff/shelters/status', {
        body: {
          shelterIds: shelterIds.slice(12, 15),
          isOpen: true,
          occupancy: 'full',
        },
      });
    },
    getReadyElement: ({ page }) => page.getByRole('radio'),
  },
  {
    ...list,
    name: 'list-selection',
    act: device =>
      getButton(device, device.t('staffShelters.list.selectAll')).click(),
    getReadyElement: device =>
      getButton(device, device.t('staffShelters.list.clearSelection')),
  },
  {
    ...list,
    name: 'list-save-error',
    responses: { '/staff/shelters/status': 503 },
    act: ({ page }) => page.getByRole('radio').nth(1).click(),
    getReadyElement: ({ page }) => page.getByRole('alert'),
  },
  {
    ...list,
    name: 'list-offline',
    act: async device => {
      await device.page.getByRole('radio').first().waitFor();
      await device.setOnline(false);
    },
    getReadyElement: ({ page }) => page.getByRole('radio'),
  },
  {
    ...list,
    name: 'list-loading',
    responses: { '/shelters': 'pending' },
    act: async device => {
      await device.page.addInitScript(() => {
        for (const key of Object.keys(localStorage)) {
          if (key.includes('offlineCache')) {
            localStorage.removeItem(key);
          }
        }
      });
      await device.launch(list.route);
    },
    getReadyElement: getProgressBar,
  },
  {
    ...list,
    name: 'list-error',
    responses: { '/shelters': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    ...list,
    name: 'list-empty',
    arrange: async ({ staffApi }) => {
      await Promise.all(
        shelterIds.map(id =>
          staffApi.DELETE('/staff/shelters/{id}', { params: { path: { id } } }),
        ),
      );
    },
    getReadyElement: findText('staffShelters.list.empty'),
  },
  {
    name: 'editor',
    route: editorRoute,
    getReadyElement: device => getButton(device, device.t('common.save')),
  },
  {
    name: 'editor-invalid',
    route: { name: 'StaffShelterEditor' },
    act: async device => {
      await device.page
        .getByLabel(device.t('staffShelters.fields.lat'))
        .fill('35.5');
      await getButton(device, device.t('common.save')).click();
    },
    getReadyElement: ({ page }) => page.getByRole('alert'),
  },
  {
    name: 'editor-offline',
    route: editorRoute,
    act: async device => {
      const saveButton = getButton(device, device.t('common.save'));
      await saveButton.waitFor();
      await device.setOnline(false);
      await saveButton.click();
    },
    getReadyElement: findText('common.noConnection'),
  },
  {
    name: 'editor-not-found',
    route: { name: 'StaffShelterEditor', params: { shelterId: 'deleted' } },
    getReadyElement: findText('shelters.detail.notFound'),
  },
  {
    name: 'editor-pin',
    route: editorRoute,
    act: device =>
      getButton(device, device.t('staffShelters.editor.placePin')).click(),
    getReadyElement: ({ page }) =>
      page
        .getByRole('dialog')
        .frameLocator('iframe')
        .locator('.leaflet-marker-icon'),
  },
  {
    name: 'editor-delete',
    route: editorRoute,
    act: device =>
      getButton(device, device.t('staffShelters.editor.delete')).click(),
    getReadyElement: ({ page }) => page.getByRole('dialog'),
  },
  {
    ...shelterImport,
    name: 'import',
    getReadyElement: device =>
      getButton(device, device.t('staffShelters.import.choose')),
  },
  {
    ...shelterImport,
    name: 'import-checking',
    responses: { '/staff/shelters/import-preview': 'pending' },
    act: device => pickCsv(device, SHELTER_LIST),
    getReadyElement: device =>
      getButton(device, device.t('staffShelters.import.checking')),
  },
  {
    ...shelterImport,
    name: 'import-refused',
    act: device => pickCsv(device, '名称,住所\n楢戸運動公園,楢戸\n'),
    getReadyElement: ({ page }) => page.getByRole('alert'),
  },
  {
    ...shelterImport,
    name: 'import-offline',
    act: async device => {
      await device.setOnline(false);
      await pickCsv(device, SHELTER_LIST);
    },
    getReadyElement: findText('common.retry'),
  },
  {
    ...shelterImport,
    name: 'import-preview',
    act: device => pickCsv(device, SHELTER_LIST),
    getReadyElement: findText('staffShelters.import.notSavedYet'),
  },
];

export const screenStates = states.map((state): ScreenState => ({
  seed: 'minimal',
  staffRole: 'editor',
  ...state,
}));
