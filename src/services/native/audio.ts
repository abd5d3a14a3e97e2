import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategory,
  IOSCategoryMode,
  PitchAlgorithm,
  State,
} from 'react-native-track-player';

import {
  IDLE_PLAYBACK_STATE,
  type AudioService,
  type PlaybackState,
  type PlaybackStatus,
} from '../audio';
import { createEmitter } from '../emitter';

const PROGRESS_INTERVAL_SEC = 0.25;

/** `None` and `Stopped` are absent: they follow `reset`, and can arrive after the next `load`. */
const PLAYBACK_STATUSES: Partial<Record<State, PlaybackStatus>> = {
  [State.Loading]: 'buffering',
  [State.Buffering]: 'buffering',
  [State.Ready]: 'paused',
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Ended]: 'ended',
  [State.Error]: 'error',
};

/** Connects the lock screen's and the headset's controls. Call it once, from the entry point. */
export function registerPlaybackService(): void {
  TrackPlayer.registerPlaybackService(() => async () => {
    TrackPlayer.addEventListener(
      Event.RemotePlay,
      () => void TrackPlayer.play(),
    );
    TrackPlayer.addEventListener(
      Event.RemotePause,
      () => void TrackPlayer.pause(),
    );
    TrackPlayer.addEventListener(
      Event.RemoteSeek,
      ({ position }) => void TrackPlayer.seekTo(position),
    );
  });
}

async function setUpPlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    androidAudioContentType: AndroidAudioContentType.Speech,
    autoHandleInterruptions: true,
    // This category also plays while the iPhone's silent switch is on.
    iosCategory: IOSCategory.Playback,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
  });
  await TrackPlayer.updateOptions({
    // `StopPlaybackAndRemoveNotification` exits the process, and with it the alert connection.
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback,
    },
    capabilities: [Capability.Play, Capability.Pause, Capability.SeekTo],
    compactCapabilities: [Capability.Play, Capability.Pause],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
  });
}

export function createNativeAudio(): AudioService {
  const changes = createEmitter<PlaybackState>();
  let state = IDLE_PLAYBACK_STATE;
  let isPlayerSetUp = false;
  let lastCommand = Promise.resolve();

  function setState(nextState: PlaybackState) {
    state = nextState;
    changes.emit(state);
  }

  function updateTrackState(stateChanges: Partial<PlaybackState>) {
    if (state.status !== 'idle') {
      setState({ ...state, ...stateChanges });
    }
  }

  /**
   * Runs commands one at a time. On Android `reset` clears the queue after a
   * delay, which would remove a track that was loaded in the meantime.
   */
  function enqueueCommand(command: () => Promise<void>): Promise<void> {
    lastCommand = lastCommand
      .then(command)
      .catch(() => updateTrackState({ status: 'error' }));
    return lastCommand;
  }

  function enqueueTrackCommand(command: () => Promise<void>): Promise<void> {
    return enqueueCommand(async () => {
      if (isPlayerSetUp && state.status !== 'idle') {
        await command();
      }
    });
  }

  TrackPlayer.addEventListener(Event.PlaybackState, event => {
    const status = PLAYBACK_STATUSES[event.state];
    if (status) {
      const positionSec =
        status === 'ended'
          ? Math.max(state.durationSec, state.positionSec)
          : state.positionSec;
      updateTrackState({ status, positionSec });
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, event =>
    updateTrackState({
      positionSec: event.position,
      durationSec: event.duration,
    }),
  );

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    load: ({ url, title }) =>
      enqueueCommand(async () => {
        setState({ ...IDLE_PLAYBACK_STATE, status: 'paused' });
        // Android refuses the set-up in the background, where alerts start the app.
        if (!isPlayerSetUp) {
          await setUpPlayer();
          isPlayerSetUp = true;
        }
        await TrackPlayer.pause();
        await TrackPlayer.load({
          url,
          title,
          pitchAlgorithm: PitchAlgorithm.Voice,
        });
        await TrackPlayer.setRate(1);
      }),
    play: () =>
      enqueueTrackCommand(async () => {
        if (state.status === 'ended') {
          await TrackPlayer.seekTo(0);
        } else if (state.status === 'error') {
          await TrackPlayer.retry();
        }
        await TrackPlayer.play();
      }),
    pause: () => enqueueTrackCommand(() => TrackPlayer.pause()),
    seekTo: positionSec =>
      enqueueTrackCommand(async () => {
        if (state.status === 'ended') {
          // The player would otherwise resume by itself.
          await TrackPlayer.pause();
          updateTrackState({ status: 'paused' });
        }
        await TrackPlayer.seekTo(positionSec);
        // A paused player sends no progress events.
        updateTrackState({ positionSec });
      }),
    setRate: rate => enqueueTrackCommand(() => TrackPlayer.setRate(rate)),
    stop: () =>
      enqueueCommand(async () => {
        setState(IDLE_PLAYBACK_STATE);
        if (isPlayerSetUp) {
          await TrackPlayer.reset();
        }
      }),
  };
}
