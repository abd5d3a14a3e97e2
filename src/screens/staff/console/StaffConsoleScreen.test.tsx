import { screen } from '@testing-library/react-native';

import { mockGetResponse } from '../../../../test/mockServer';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { Schemas } from '../../../api/types';

const systemStatus: Schemas['SystemStatus'] = {
  connectedDeviceCount: 3940,
  draftCount: 1,
  weather: { state: 'current', lastSuccessAt: null, failingSince: null },
  outages: {
    state: 'failing',
    lastSuccessAt: null,
    failingSince: '2026-10-09T17:03:00Z',
  },
};

async function renderConsole(role: Schemas['StaffRole']): Promise<void> {
  mockGetResponse('/staff/system-status', systemStatus);
  signInAsStaff(role);
  await renderRoute({ name: 'StaffConsole' });
  await screen.findByText('Connected phones');
}

it('shows account management to an admin', async () => {
  await renderConsole('admin');

  expect(screen.getByText('Staff accounts')).toBeOnTheScreen();
});

it('hides account management from an editor', async () => {
  await renderConsole('editor');

  expect(screen.queryByText('Staff accounts')).toBeNull();
  expect(screen.queryByText('Activity log')).toBeNull();
});

it('shows since when a data source has been failing', async () => {
  await renderConsole('editor');

  expect(screen.getByText(/Failing since .*2:03/)).toBeOnTheScreen();
});

it('shows the number of connected phones', async () => {
  await renderConsole('editor');

  expect(screen.getByText('3,940')).toBeOnTheScreen();
});
