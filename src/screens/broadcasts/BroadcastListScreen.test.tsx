import { screen, userEvent } from '@testing-library/react-native';

import {
  buildBroadcast,
  buildBroadcasts,
  mockBroadcasts,
} from '../../../test/factories/broadcasts';
import { renderRoute } from '../../../test/render';

// A virtualised list updates itself from a timer, which would fire outside act().
jest.useFakeTimers();

const route = { name: 'BroadcastList' };

it('shows the empty state when the town has no broadcasts', async () => {
  mockBroadcasts([]);

  await renderRoute(route);

  expect(await screen.findByText('No broadcasts yet.')).toBeOnTheScreen();
});

it('does not show the empty state when the list never loaded', async () => {
  await renderRoute(route);

  expect(
    await screen.findByText("Can't reach the town's server"),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No broadcasts yet.')).toBeNull();
});

it('points to the loudspeakers when the list never loaded', async () => {
  await renderRoute(route);

  expect(
    await screen.findByText(/^Listen to the loudspeakers/),
  ).toBeOnTheScreen();
});

it('starts a new heading at midnight in Tokyo', async () => {
  mockBroadcasts([
    buildBroadcast({ id: 'a', airedAt: '2020-10-09T15:00:00Z' }),
    buildBroadcast({ id: 'b', airedAt: '2020-10-09T14:59:00Z' }),
    buildBroadcast({ id: 'c', airedAt: '2020-10-09T01:00:00Z' }),
  ]);

  await renderRoute(route);

  expect(
    await screen.findAllByRole('heading', { name: /October/ }),
  ).toHaveLength(2);
});

it('filters by category', async () => {
  mockBroadcasts([
    buildBroadcast(),
    buildBroadcast({
      id: 'b',
      category: 'emergency',
      titleJa: '地震',
      translations: {},
    }),
  ]);
  await renderRoute(route);
  await screen.findByText('Water outage');

  await userEvent.press(screen.getByRole('radio', { name: 'Emergency' }));

  expect(screen.getByText('地震')).toBeOnTheScreen();
  expect(screen.queryByText('Water outage')).toBeNull();
});

it('marks every broadcast as heard', async () => {
  mockBroadcasts(buildBroadcasts(3));
  await renderRoute(route);
  await screen.findAllByRole('img', { name: 'Unheard' });

  await userEvent.press(
    screen.getByRole('button', { name: 'Mark all as heard' }),
  );

  expect(screen.queryByRole('img', { name: 'Unheard' })).toBeNull();
});
