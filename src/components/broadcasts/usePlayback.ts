import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import {
  type AudioTrack,
  IDLE_PLAYBACK_STATE,
  type PlaybackState,
  useServices,
} from '../../services';

/** In the order in which the speed button cycles through them. */
const RATES = [1, 1.5, 0.75];

export type Playback = ReturnType<typeof usePlayback>;

/** Controls `track`, which loads on first use and stops when the screen loses focus. */
export function usePlayback(track: AudioTrack) {
  const { audio } = useServices();
  const [state, setState] = useState<PlaybackState>(IDLE_PLAYBACK_STATE);
  const [rate, setRate] = useState(1);
  // The audio service is shared, so its state is ours only after our own load.
  const loadRef = useRef<Promise<void> | null>(null);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = audio.subscribe(nextState => {
        if (loadRef.current) {
          setState(nextState);
        }
      });
      return () => {
        unsubscribe();
        if (loadRef.current) {
          loadRef.current = null;
          setState(IDLE_PLAYBACK_STATE);
          void audio.stop();
        }
      };
    }, [audio]),
  );

  /** Loads the track, resuming at the last position after a failure. */
  async function loadTrack() {
    await audio.load(track);
    await audio.setRate(rate);
    if (state.positionSec > 0) {
      await audio.seekTo(state.positionSec);
    }
  }

  async function runCommand(command: () => Promise<void>) {
    if (!loadRef.current || state.status === 'error') {
      loadRef.current = loadTrack();
    }
    try {
      await loadRef.current;
      // The screen may have lost focus during the load.
      if (loadRef.current !== null) {
        await command();
      }
    } catch {
      setState(current => ({ ...current, status: 'error' }));
    }
  }

  function cycleRate() {
    const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length] ?? 1;
    setRate(nextRate);
    void runCommand(() => audio.setRate(nextRate));
  }

  return {
    ...state,
    rate,
    cycleRate,
    play: () => void runCommand(audio.play),
    pause: () => void runCommand(audio.pause),
    seekTo: (positionSec: number) =>
      void runCommand(() => audio.seekTo(positionSec)),
  };
}
