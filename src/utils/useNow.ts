import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 30_000;

/** Returns the time, and re-renders every 30 seconds and on a return to the app. */
export function useNow(): number {
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => tick());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return Date.now();
}
