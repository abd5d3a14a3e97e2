import {
  createEmitter,
  IDLE_PLAYBACK_STATE,
  type AudioService,
  type AudioTrack,
  type PlaybackState,
} from '../../src/services';

export interface FakeAudio extends AudioService {
  track: AudioTrack | null;
  rate: number;
  /** Simulates progress, buffering or a failure of the stream. */
  updateState: (changes: Partial<PlaybackState>) => void;
}

export function createFakeAudio(): FakeAudio {
  const changes = createEmitter<PlaybackState>();
  let state = IDLE_PLAYBACK_STATE;

  const audio: FakeAudio = {
    track: null,
    rate: 1,
    getState: () => state,
    subscribe: changes.subscribe,
    updateState(stateChanges) {
      state = { ...state, ...stateChanges };
      changes.emit(state);
    },
    async load(track) {
      audio.track = track;
      audio.rate = 1;
      audio.updateState({ ...IDLE_PLAYBACK_STATE, status: 'paused' });
    },
    play: async () =>
      audio.updateState({
        status: 'playing',
        positionSec: state.status === 'ended' ? 0 : state.positionSec,
      }),
    pause: async () => audio.updateState({ status: 'paused' }),
    seekTo: async positionSec => audio.updateState({ positionSec }),
    async setRate(rate) {
      audio.rate = rate;
    },
    async stop() {
      audio.track = null;
      audio.updateState(IDLE_PLAYBACK_STATE);
    },
  };
  return audio;
}
