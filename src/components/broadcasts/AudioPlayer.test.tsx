import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { renderWithProviders } from '../../../test/render';
import { AudioPlayer } from './AudioPlayer';

const track = {
  url: 'https://server.test/files/recording.mp3',
  title: 'Water outage',
};

async function renderPlayer(
  props: Partial<ComponentProps<typeof AudioPlayer>> = {},
) {
  const onHeard = jest.fn();
  const { services } = await renderWithProviders(
    <AudioPlayer
      track={track}
      expectedDurationSec={25}
      shouldAutoplay={false}
      onHeard={onHeard}
      {...props}
    />,
  );
  return { ...services, onHeard };
}

const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole('button', { name }));

it('streams nothing until Play is pressed', async () => {
  const { audio } = await renderPlayer();

  expect(audio.track).toBeNull();
});

it('starts by itself with shouldAutoplay', async () => {
  const { audio } = await renderPlayer({ shouldAutoplay: true });

  await screen.findByRole('button', { name: 'Pause' });

  expect(audio.track).toEqual(track);
});

it('pauses', async () => {
  const { audio } = await renderPlayer();
  await pressButton('Play');

  await pressButton('Pause');

  expect(audio.getState().status).toBe('paused');
});

it.each([
  [{ status: 'playing', positionSec: 4.9 }, 0],
  [{ status: 'playing', positionSec: 5 }, 1],
  [{ status: 'paused', positionSec: 12 }, 0],
  [{ status: 'ended', positionSec: 3 }, 1],
] as const)(
  'in state %j calls onHeard %d times',
  async (state, expectedCallCount) => {
    const { audio, onHeard } = await renderPlayer();
    await pressButton('Play');

    act(() => audio.updateState(state));

    expect(onHeard).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('cycles through 1.5×, 0.75× and 1.0×', async () => {
  const { audio } = await renderPlayer();
  const rates = [];

  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await pressButton(/^Speed/);
    rates.push(audio.rate);
  }

  expect(rates).toEqual([1.5, 0.75, 1]);
});

it('seeks to where the slider is released', async () => {
  const { audio } = await renderPlayer();

  fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 12);

  await waitFor(() => expect(audio.getState().positionSec).toBe(12));
});

it('seeks when a screen reader adjusts the slider', async () => {
  const { audio } = await renderPlayer();

  fireEvent(screen.getByLabelText('Playback position'), 'valueChange', 12);

  await waitFor(() => expect(audio.getState().positionSec).toBe(12));
});

it('does not skip back past the start', async () => {
  const { audio } = await renderPlayer();
  await pressButton('Play');
  act(() => audio.updateState({ positionSec: 3 }));

  await pressButton('Back 10 seconds');

  expect(audio.getState().positionSec).toBe(0);
});

it('shows that the stream is buffering', async () => {
  const { audio } = await renderPlayer();
  await pressButton('Play');

  act(() => audio.updateState({ status: 'buffering' }));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('resumes a failed stream at its position on Retry', async () => {
  const { audio } = await renderPlayer();
  await pressButton('Play');
  act(() => audio.updateState({ status: 'error', positionSec: 8 }));

  await pressButton('Retry');

  expect(audio.getState()).toMatchObject({ status: 'playing', positionSec: 8 });
});

it('is not playable offline', async () => {
  const { networkStatus } = await renderPlayer();

  act(() => networkStatus.setOnline(false));

  expect(
    screen.getByText('The recording needs an internet connection.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});
