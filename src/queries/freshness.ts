import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

/** Only `current` data may say that something is safe or open. */
export type Freshness = 'current' | 'stale' | 'unknown';

const MAX_CURRENT_AGE_MS = minutesToMilliseconds(15);

interface FreshnessInput {
  /** When the data was last known to be true; undefined when it never loaded. */
  asOf: number | undefined;
  /** The last attempt to confirm the data failed, on the device or on the server. */
  isUnconfirmed: boolean;
  now: number;
}

export function getFreshness({
  asOf,
  isUnconfirmed,
  now,
}: FreshnessInput): Freshness {
  if (asOf === undefined) {
    return 'unknown';
  }
  // The absolute value keeps old data stale after the clock is set back.
  const isRecent = Math.abs(now - asOf) <= MAX_CURRENT_AGE_MS;
  return isRecent && !isUnconfirmed ? 'current' : 'stale';
}
