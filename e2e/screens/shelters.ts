import { osakaStation } from '../../dev/device/positions';
import {
  getShelter,
  getVisibleFrame,
  openShelter,
  waitForMapTiles,
} from '../maps/helpers';
import type { Device, ScreenState, StaffApi } from '../support';

const LIST = { name: 'Shelters' };
const WITH_LOCATION = { locationPermission: 'granted' } as const;

function getDetailRoute(nameJa: string) {
  return {
    name: 'ShelterDetail',
    params: { shelterId: getShelter(nameJa).id },
  };
}

async function openShelters({ staffApi }: { staffApi: StaffApi }) {
  await openShelter(staffApi, '若葉小学校', 'available');
  await openShelter(staffApi, '若葉中学校', 'crowded');
  await openShelter(staffApi, '萌木台公民館', 'full');
}

/** With large text, the screen starts without its map. */
async function waitForMap(device: Device) {
  await device.page
    .getByRole('button', { name: device.t('common.back') })
    .waitFor();
  if (await device.page.locator('iframe').isVisible()) {
    await waitForMapTiles(getVisibleFrame(device));
  }
}

async function pressButton(device: Device, name: string) {
  await device.page.getByRole('button', { name, exact: true }).click();
}

async function showMap(device: Device) {
  await pressButton(device, device.t('shelters.showMap'));
  await waitForMapTiles(getVisibleFrame(device));
}

async function goOffline(device: Device) {
  await device.page
    .getByText(device.t('shelters.status.open'), { exact: true })
    .first()
    .waitFor();
  await device.setOnline(false);
  await waitForMap(device);
}

const baseState = {
  seed: 'minimal',
  arrange: openShelters,
  deviceOptions: WITH_LOCATION,
  route: LIST,
  act: waitForMap,
} as const;

export const screenStates: ScreenState[] = [
  {
    ...baseState,
    name: 'list',
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.nearestFirst')),
  },
  {
    ...baseState,
    name: 'list-location-offer',
    deviceOptions: {},
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.location.offerTitle')),
  },
  {
    ...baseState,
    name: 'list-location-denied',
    deviceOptions: { locationPermission: 'denied' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.location.deniedTitle')),
  },
  {
    ...baseState,
    name: 'list-no-fix',
    deviceOptions: { ...WITH_LOCATION, position: null },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.location.unavailableTitle')),
  },
  {
    ...baseState,
    name: 'list-far-away',
    deviceOptions: { ...WITH_LOCATION, position: osakaStation },
    getReadyElement: ({ page }) => page.getByText(/\d{3}\skm/),
  },
  {
    ...baseState,
    name: 'list-loading',
    responses: { '/shelters': 'pending' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.status.unknown')),
  },
  {
    ...baseState,
    name: 'list-error',
    responses: { '/shelters': 503 },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.notice.unknown')),
  },
  {
    ...baseState,
    name: 'list-first-launch-offline',
    deviceOptions: { ...WITH_LOCATION, isOnline: false },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.notice.unknown')),
  },
  {
    ...baseState,
    name: 'list-offline',
    act: goOffline,
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.nearestFirst')),
  },
  {
    ...baseState,
    name: 'list-none-open',
    arrange: undefined,
    route: { ...LIST, params: { isOpenOnly: true } },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.empty.noneOpen')),
  },
  {
    ...baseState,
    name: 'type-filter',
    act: device => pressButton(device, device.t('shelters.filter.allTypes')),
    getReadyElement: ({ page }) => page.getByRole('radiogroup'),
  },
  {
    ...baseState,
    name: 'map',
    act: showMap,
    getReadyElement: ({ page, t }) => page.getByLabel(t('shelters.map.locate')),
  },
  {
    ...baseState,
    name: 'map-selection',
    async act(device) {
      await showMap(device);
      await getVisibleFrame(device)
        .getByTitle(`, ${device.t('shelters.status.open')}`)
        .click();
      await waitForMapTiles(getVisibleFrame(device));
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.directions.label')),
  },
  {
    ...baseState,
    name: 'detail',
    route: getDetailRoute('若葉小学校'),
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.detail.spaceAvailable')),
  },
  {
    ...baseState,
    name: 'detail-offline',
    route: getDetailRoute('若葉小学校'),
    act: goOffline,
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.detail.capacity')),
  },
  {
    ...baseState,
    name: 'detail-welfare',
    route: getDetailRoute('若葉町保健福祉センター'),
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.detail.welfareNote')),
  },
  {
    ...baseState,
    name: 'detail-not-found',
    route: { name: 'ShelterDetail', params: { shelterId: 'deleted' } },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.detail.notFound')),
  },
  {
    ...baseState,
    name: 'directions-notice',
    route: getDetailRoute('若葉小学校'),
    act: device => pressButton(device, device.t('shelters.directions.label')),
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.directions.sampleTitle')),
  },
  {
    ...baseState,
    name: 'detail-not-designated',
    route: getDetailRoute('柚木沢集会所'),
    getReadyElement: ({ page, t }) =>
      page.getByText(t('shelters.detail.notDesignated')),
  },
  {
    ...baseState,
    name: 'list-empty',
    responses: { '/shelters': { json: { items: [] } } },
    getReadyElement: ({ page, t }) => page.getByText(t('shelters.empty.none')),
  },
];
