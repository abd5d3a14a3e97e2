import { screen, userEvent } from '@testing-library/react-native';

import { bootstrapApp } from '../../../test/bootstrapApp';
import {
  buildBroadcast,
  mockBroadcasts,
} from '../../../test/factories/broadcasts';
import { mockGetResponse } from '../../../test/mockServer';
import { renderRoute } from '../../../test/render';
import type { Broadcast } from '../../api/broadcasts';
import { recordWithdrawal } from '../../queries/withdrawnBroadcasts';

const route = {
  name: 'BroadcastDetail',
  params: { broadcastId: 'broadcast-1' },
};

async function renderDetail(overrides: Partial<Broadcast> = {}) {
  mockBroadcasts([buildBroadcast(overrides)]);
  const { services } = await renderRoute(route);
  await screen.findByRole('button', { name: 'Share' });
  return services;
}

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', { name }));

it('switches a translation to the original Japanese', async () => {
  await renderDetail();

  await pressButton('Show original Japanese');

  expect(screen.getByText('午前9時から断水します。')).toBeOnTheScreen();
  expect(screen.queryByText('Water is off from 9:00.')).toBeNull();
});

it('shows Japanese with the note, and no toggle, without a translation', async () => {
  await renderDetail({ translations: {} });

  expect(screen.getByText('午前9時から断水します。')).toBeOnTheScreen();
  expect(screen.getByText(/^Translation unavailable\./)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Show original Japanese' }),
  ).toBeNull();
});

it('shows when the text was corrected', async () => {
  await renderDetail({ correctedAt: '2026-10-10T03:30:00Z' });

  expect(screen.getByText(/^Corrected .*12:30/)).toBeOnTheScreen();
});

it.each([
  ['partlySuperseded', 'This has since changed for some districts.'],
  ['superseded', 'This broadcast no longer applies.'],
  ['retracted', 'The town issued this in error and retracted it.'],
] as const)(
  'explains the order status %s',
  async (orderStatus, expectedText) => {
    await renderDetail({ orderStatus });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows the level of an order that still applies', async () => {
  await renderDetail({ orderStatus: 'current', orderLevel: 4 });

  expect(screen.getByRole('img', { name: 'Alert level 4' })).toBeOnTheScreen();
});

it('shares the text with the town and the date', async () => {
  const { linking } = await renderDetail();

  await pressButton('Share');

  expect(linking.shareText).toHaveBeenCalledWith({
    title: 'Water outage',
    message: expect.stringMatching(
      /^Water outage\n\nWater is off from 9:00\.\n\nWakaba Town · Oct 10, 2026 12:00/,
    ),
  });
});

it('stops the audio on leaving', async () => {
  const { audio } = await renderDetail({ audioUrl: '/files/recording.mp3' });
  await pressButton('Play');
  const statusBefore = audio.getState().status;

  await pressButton('Back');

  expect([statusBefore, audio.getState().status]).toEqual(['playing', 'idle']);
});

it('shows the listed copy with Retry when its own request fails', async () => {
  mockBroadcasts([buildBroadcast()]);
  mockGetResponse('/broadcasts/broadcast-1', {}, { status: 503 });

  await renderRoute(route);

  expect(await screen.findByText('Water is off from 9:00.')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('hides the listed copy once the server answers 410', async () => {
  mockBroadcasts([buildBroadcast()]);
  mockGetResponse(
    '/broadcasts/broadcast-1',
    { code: 'broadcast_withdrawn' },
    { status: 410 },
  );

  await renderRoute(route);

  expect(
    await screen.findByText('The town withdrew this broadcast.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Water is off from 9:00.')).toBeNull();
});

it('shows a republished broadcast before the withdrawn list is refreshed', async () => {
  const services = await bootstrapApp();
  recordWithdrawal('broadcast-1');
  mockGetResponse('/broadcasts/broadcast-1', buildBroadcast());

  await renderRoute(route, services);

  expect(await screen.findByText('Water is off from 9:00.')).toBeOnTheScreen();
});
