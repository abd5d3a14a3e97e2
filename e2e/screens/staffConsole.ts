import { findText, getButton, getProgressBar } from '../pages/locators';
import {
  BROADCAST_TEXT,
  fillBroadcast,
  reviewAndPublish,
} from '../pages/staffBroadcasts';
import type { ScreenState } from '../support';
import { issueOrder } from '../support/orders';

const signInStates: ScreenState[] = [
  {
    name: 'sign-in',
    route: { name: 'StaffSignIn' },
    getReadyElement: device =>
      getButton(device, device.t('staff.signIn.submit')),
  },
  {
    name: 'sign-in-refused',
    route: { name: 'StaffSignIn' },
    act: async device => {
      await device.page.getByRole('textbox').first().fill('a@wakaba.example');
      await device.page.locator('input[type=password]').fill('incorrect');
      await getButton(device, device.t('staff.signIn.submit')).click();
    },
    getReadyElement: findText('staff.signIn.invalidCredentials'),
  },
];

const consoleStates: ScreenState[] = [
  {
    name: 'console',
    arrange: async ({ server, staffApi }) => {
      await server.setScenario('typhoon');
      await issueOrder(staffApi, {
        level: 3,
        districtIds: ['kirigairi', 'asahinata'],
      });
    },
    getReadyElement: findText('staff.status.weather'),
  },
  {
    name: 'console-empty',
    seed: 'minimal',
    staffRole: 'editor',
    getReadyElement: findText('staffOrders.active.none'),
  },
  {
    name: 'console-loading',
    responses: {
      '/staff/evacuation-orders': 'pending',
      '/staff/system-status': 'pending',
    },
    getReadyElement: getProgressBar,
  },
  {
    name: 'console-error',
    responses: { '/staff/evacuation-orders': 503, '/staff/system-status': 503 },
    getReadyElement: findText('common.retry'),
  },
  {
    name: 'console-offline',
    arrange: ({ server }) => server.setScenario('typhoon'),
    act: async device => {
      await device.page
        .getByText(device.t('staffOrders.active.change'), { exact: true })
        .waitFor();
      await device.setOnline(false);
    },
    getReadyElement: findText('common.noConnection'),
  },
  {
    name: 'console-unsent',
    responses: { '/staff/broadcasts': 'unreachable' },
    route: { name: 'StaffBroadcastEditor' },
    act: async device => {
      await fillBroadcast(device, BROADCAST_TEXT);
      await reviewAndPublish(device);
      await device.launch({ name: 'StaffConsole' });
    },
    getReadyElement: findText('staff.unsent.title'),
  },
  {
    name: 'session-expired',
    act: async device => {
      await device.page.route('**/staff/system-status', route =>
        route.fulfill({ status: 401, json: { code: 'unauthenticated' } }),
      );
      await device.launch({ name: 'StaffConsole' });
    },
    getReadyElement: findText('staff.signIn.inputKept'),
  },
];

export const screenStates: ScreenState[] = [
  ...signInStates,
  ...consoleStates.map<ScreenState>(state => ({
    staffRole: 'admin',
    route: { name: 'StaffConsole' },
    ...state,
  })),
];
