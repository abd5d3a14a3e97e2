import {
  createEmitter,
  IDLE_PLAYBACK_STATE,
  type AudioService,
  type PlaybackState,
  type PlaybackStatus,
} from '../../src/services';
import { isUnreachable, UNREACHABLE_URL } from '../device/airplaneMode';

const STATE_EVENTS = [
  'durationchange',
  'ended',
  'error',
  'pause',
  'play',
  'playing',
  'seeked',
  'timeupdate',
  'waiting',
];

function getStatus(element: HTMLAudioElement): PlaybackStatus {
  if (element.error) {
    return 'error';
  }
  if (element.ended) {
    return 'ended';
  }
  if (element.paused) {
    return 'paused';
  }
  return element.readyState < element.HAVE_FUTURE_DATA
    ? 'buffering'
    : 'playing';
}

export function createBrowserAudio(): AudioService {
  const element = new Audio();
  const changes = createEmitter<PlaybackState>();
  let state = IDLE_PLAYBACK_STATE;

  function updateState() {
    state = element.hasAttribute('src')
      ? {
          status: getStatus(element),
          positionSec: element.currentTime,
          durationSec: Number.isFinite(element.duration) ? element.duration : 0,
        }
      : IDLE_PLAYBACK_STATE;
    changes.emit(state);
  }
  STATE_EVENTS.forEach(name => element.addEventListener(name, updateState));

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    async load({ url }) {
      element.src = isUnreachable(url) ? UNREACHABLE_URL : url;
      updateState();
    },
    async play() {
      // As on a phone, a failure is reported through the state.
      element.play().catch(updateState);
    },
    pause: async () => element.pause(),
    async seekTo(positionSec) {
      element.currentTime = positionSec;
      updateState();
    },
    async setRate(rate) {
      element.playbackRate = rate;
    },
    async stop() {
      element.removeAttribute('src');
      element.load();
      updateState();
    },
  };
}
