import type { Unsubscribe } from './emitter';

export interface AudioTrack {
  /** Absolute URL of the stream. */
  url: string;
  /** Shown in the system's media controls. */
  title: string;
}

export type PlaybackStatus =
  'idle' | 'buffering' | 'playing' | 'paused' | 'ended' | 'error';

export interface PlaybackState {
  status: PlaybackStatus;
  positionSec: number;
  /** 0 until the stream's metadata has loaded. */
  durationSec: number;
}

export const IDLE_PLAYBACK_STATE: PlaybackState = {
  status: 'idle',
  positionSec: 0,
  durationSec: 0,
};

/** Streams one track at a time. A stream that fails reports the `error` status. */
export interface AudioService {
  /** Replaces the current track, paused at position 0 and at rate 1. */
  load: (track: AudioTrack) => Promise<void>;
  /** Starts playback; a track that has ended restarts from position 0. */
  play: () => Promise<void>;
  pause: () => Promise<void>;
  seekTo: (positionSec: number) => Promise<void>;
  setRate: (rate: number) => Promise<void>;
  /** Unloads the track and returns to the `idle` status. */
  stop: () => Promise<void>;
  /** Returns the same object until the state changes, as `useSyncExternalStore` requires. */
  getState: () => PlaybackState;
  /** Reports status changes, and the position several times a second during playback. */
  subscribe: (listener: (state: PlaybackState) => void) => Unsubscribe;
}
