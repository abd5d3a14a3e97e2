import type { Device, ScreenState } from '../support';
import { issueOrder } from '../support/orders';

const getOrderLink = ({ page, t }: Device) =>
  page.getByText(t('orders.readOrder'));

async function chooseFirstDistrict(device: Device) {
  await device.launch({ name: 'MyDistrict' });
  await device.page.getByRole('radio').first().click();
  await device.launch();
}

export const screenStates: ScreenState[] = [
  {
    name: 'home-checking',
    // The list of notifications also carries the orders.
    responses: { '/evacuation-orders': 'pending', '/notifications': 'pending' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('orders.unconfirmed.checking')),
  },
  {
    name: 'home-unconfirmed',
    responses: { '/evacuation-orders': 503, '/notifications': 503 },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('orders.unconfirmed.orders')),
  },
  {
    name: 'home-level-4',
    arrange: async ({ staffApi }) => {
      await issueOrder(staffApi);
    },
    deviceOptions: { locationPermission: 'granted' },
    act: chooseFirstDistrict,
    getReadyElement: ({ page }) => page.getByText(/\d\sm/),
  },
  {
    name: 'home-level-3-without-position',
    arrange: async ({ staffApi }) => {
      await issueOrder(staffApi, { level: 3, hazard: 'flood' });
    },
    deviceOptions: { locationPermission: 'denied' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('orders.shelter.seeOpen')),
  },
  {
    name: 'home-level-5-and-4',
    arrange: async ({ staffApi }) => {
      await issueOrder(staffApi, {
        level: 5,
        districtIds: ['kirigairi'],
        shelterIds: [],
      });
      await issueOrder(staffApi, { hazard: 'flood', shelterIds: [] });
    },
    getReadyElement: ({ page, t }) => page.getByText(t('orders.shelter.none')),
  },
  {
    name: 'home-order-offline',
    arrange: async ({ staffApi }) => {
      await issueOrder(staffApi);
    },
    deviceOptions: { locationPermission: 'granted' },
    act: async device => {
      await device.page.getByText(/\d\sm/).first().waitFor();
      await device.setOnline(false);
    },
    getReadyElement: getOrderLink,
  },
  {
    name: 'my-district',
    route: { name: 'MyDistrict' },
    deviceOptions: { locationPermission: 'granted' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('orders.myDistrict.youAreHere'), { exact: true }),
  },
  {
    name: 'my-district-location-denied',
    route: { name: 'MyDistrict' },
    deviceOptions: { locationPermission: 'denied' },
    getReadyElement: ({ page }) => page.getByRole('radio'),
  },
];
