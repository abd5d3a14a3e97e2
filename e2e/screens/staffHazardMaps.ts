import { findText, getButton, getProgressBar } from '../pages/locators';
import { type Device, getSeedFilePath, type ScreenState } from '../support';

async function pickHazardMap(device: Device) {
  await device.pickDocument(
    device.page
      .getByRole('button', { name: device.t('staffShelters.maps.upload') })
      .first(),
    getSeedFilePath('hazard-map-landslide.pdf'),
  );
}

const states: ScreenState[] = [
  {
    name: 'maps',
    act: async device => {
      await pickHazardMap(device);
      await getButton(device, device.t('staffShelters.maps.publish')).click();
    },
    getReadyElement: device =>
      device.page.getByText(
        device.t('staffShelters.maps.currentVersion', { number: 2 }),
      ),
  },
  {
    name: 'maps-loading',
    responses: { '/staff/hazard-maps': 'pending' },
    getReadyElement: device =>
      device.page.getByLabel(device.t('common.loading')),
  },
  {
    name: 'maps-empty',
    responses: { '/staff/hazard-maps': { json: { items: [] } } },
    getReadyElement: findText('staffShelters.maps.none'),
  },
  {
    name: 'maps-error',
    responses: { '/staff/hazard-maps': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'maps-uploading',
    act: async device => {
      await pickHazardMap(device);
      await device.stubResponse('/staff/hazard-maps', 'pending');
      await getButton(device, device.t('staffShelters.maps.publish')).click();
    },
    getReadyElement: getProgressBar,
  },
  {
    name: 'maps-offline',
    act: async device => {
      await pickHazardMap(device);
      await device.setOnline(false);
      await getButton(device, device.t('staffShelters.maps.publish')).click();
    },
    getReadyElement: findText('common.noConnection'),
  },
];

export const screenStates = states.map<ScreenState>(state => ({
  seed: 'minimal',
  staffRole: 'editor',
  route: { name: 'StaffHazardMaps' },
  ...state,
}));
