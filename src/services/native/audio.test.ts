import TrackPlayer, { Event, State } from 'react-native-track-player';

import { createNativeAudio } from './audio';

jest.mock('react-native-track-player', () => ({
  __esModule: true,
  AndroidAudioContentType: {},
  AppKilledPlaybackBehavior: {},
  Capability: {},
  IOSCategory: {},
  IOSCategoryMode: {},
  PitchAlgorithm: {},
  ...jest.requireActual<object>(
    'react-native-track-player/lib/src/constants/Event',
  ),
  ...jest.requireActual<object>(
    'react-native-track-player/lib/src/constants/State',
  ),
  default: {
    addEventListener: jest.fn(),
    load: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    reset: jest.fn(),
    seekTo: jest.fn(),
    setRate: jest.fn(),
    setupPlayer: jest.fn(),
    updateOptions: jest.fn(),
  },
}));

const player = jest.mocked(TrackPlayer);
const track = { url: 'https://server.test/a.mp3', title: 'Drill' };

function emitEvent(event: Event, payload: object) {
  const [, listener] =
    player.addEventListener.mock.calls.find(([name]) => name === event) ?? [];
  (listener as (payload: object) => void)(payload);
}

async function createLoadedAudio() {
  const audio = createNativeAudio();
  await audio.load(track);
  return audio;
}

describe('createNativeAudio', () => {
  it('does not set the player up before a track is loaded', async () => {
    await createNativeAudio().stop();

    expect(player.setupPlayer).not.toHaveBeenCalled();
  });

  it('sets the player up once for several tracks', async () => {
    const audio = await createLoadedAudio();

    await audio.load(track);

    expect(player.setupPlayer).toHaveBeenCalledTimes(1);
  });

  it('reports a failed set-up as an error', async () => {
    player.setupPlayer.mockRejectedValueOnce(new Error('In background'));

    const audio = await createLoadedAudio();

    expect(audio.getState().status).toBe('error');
  });

  it('repeats a failed set-up on the next load', async () => {
    player.setupPlayer.mockRejectedValueOnce(new Error('In background'));
    const audio = await createLoadedAudio();

    await audio.load(track);

    expect(player.load).toHaveBeenCalledTimes(1);
  });

  it('loads the next track only after the reset has finished', async () => {
    const audio = await createLoadedAudio();
    const steps: string[] = [];
    player.reset.mockImplementationOnce(async () => {
      await new Promise<void>(resolve => setImmediate(resolve));
      steps.push('reset');
    });
    player.load.mockImplementationOnce(async () => void steps.push('load'));

    await Promise.all([audio.stop(), audio.load(track)]);

    expect(steps).toEqual(['reset', 'load']);
  });

  it('reports the progress of playback', async () => {
    const audio = await createLoadedAudio();

    emitEvent(Event.PlaybackProgressUpdated, { position: 5, duration: 30 });

    expect(audio.getState()).toMatchObject({ positionSec: 5, durationSec: 30 });
  });

  it('restarts a track that has ended', async () => {
    const audio = await createLoadedAudio();
    emitEvent(Event.PlaybackState, { state: State.Ended });

    await audio.play();

    expect(player.seekTo).toHaveBeenCalledWith(0);
  });

  it('stays idle when an event arrives after the stop', async () => {
    const audio = await createLoadedAudio();
    await audio.stop();

    emitEvent(Event.PlaybackState, { state: State.Paused });

    expect(audio.getState().status).toBe('idle');
  });
});
