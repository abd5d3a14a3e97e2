import { fireEvent, screen } from '@testing-library/react-native';

import { buildStaffBroadcast } from '../../../../test/factories/staffBroadcasts';
import { mockGetResponse } from '../../../../test/mockServer';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { StaffBroadcast } from '../../../api/staffBroadcasts';

async function renderRecord(overrides: Partial<StaffBroadcast>): Promise<void> {
  const broadcast = buildStaffBroadcast(overrides);
  mockGetResponse(`/staff/broadcasts/${broadcast.id}`, broadcast);
  signInAsStaff();
  await renderRoute({
    name: 'StaffBroadcast',
    params: { broadcastId: broadcast.id },
  });
  await screen.findByText('Water outage');
}

it('shows how many phones a push was sent to', async () => {
  await renderRecord({ sendPush: true, sentDeviceCount: 3940 });

  expect(screen.getByText('Sent to 3,940 connected phones')).toBeOnTheScreen();
});

it.each([
  ['draft', 'Delete draft', 'Withdraw'],
  ['published', 'Withdraw', 'Delete draft'],
] as const)('offers a %s "%s" and not "%s"', async (status, shown, hidden) => {
  await renderRecord({ status });

  expect(screen.getByRole('button', { name: shown })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: hidden })).toBeNull();
});

it('offers only audio for the broadcast of an active order', async () => {
  await renderRecord({ orderLevel: 4, orderStatus: 'current' });

  expect(screen.getByText('Add a recording')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Withdraw/ })).toBeNull();
});

it('offers no edit for the broadcast of a replaced order', async () => {
  await renderRecord({ orderLevel: 3, orderStatus: 'superseded' });

  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('reports a failed removal inside its dialog', async () => {
  await renderRecord({ audioUrl: '/files/audio/a.mp3', audioDurationSec: 26 });
  fireEvent.press(screen.getByRole('button', { name: 'Remove the recording' }));

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(
    await screen.findByText("Can't reach the town's server"),
  ).toBeOnTheScreen();
  expect(screen.getByText('Remove the recording?')).toBeOnTheScreen();
});
