import { render, screen, userEvent } from '@testing-library/react-native';
import { http } from 'msw';

import { bootstrapApp } from '../test/bootstrapApp';
import { buildBroadcast, mockBroadcasts } from '../test/factories/broadcasts';
import { mockServer } from '../test/mockServer';
import { App } from './App';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

/** Renders the app with a broadcast that throws while it is rendered. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockBroadcasts([buildBroadcast({ airedAt: 'not a date' })]);
  render(<App services={await bootstrapApp()} />);
  await screen.findByText('The app ran into a problem');
}

afterEach(() => jest.mocked(console.error).mockRestore?.());

it('shows Home while every request is still pending', async () => {
  mockServer.use(http.get('*', () => new Promise<never>(() => {})));

  render(<App services={await bootstrapApp()} />);

  expect(
    await screen.findByRole('heading', { name: 'Wakaba Town' }),
  ).toBeOnTheScreen();
});

it('shows the emergency numbers after a rendering error', async () => {
  await renderCrashedApp();

  expect(screen.getByText(/call 119/)).toBeOnTheScreen();
});

it('recovers from unrenderable cached data by clearing it', async () => {
  await renderCrashedApp();
  mockBroadcasts([buildBroadcast()]);

  await userEvent.press(
    screen.getByRole('button', { name: 'Clear cached data and restart' }),
  );

  expect(await screen.findByText('Water outage')).toBeOnTheScreen();
});
