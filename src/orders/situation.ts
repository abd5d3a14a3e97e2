import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { Schemas } from '../api/types';
import type { Freshness } from '../queries/freshness';

export type SituationSource = 'orders' | 'weather' | 'broadcasts';

/** What Home says while it knows of no order. */
export type Situation =
  | { kind: 'clear' }
  /** A weather warning or an urgent broadcast leads, and nothing claims safety. */
  | { kind: 'alert' }
  | { kind: 'unconfirmed'; source: SituationSource };

interface SituationInput {
  freshness: Record<SituationSource, Freshness>;
  hasWeatherWarning: boolean;
  hasUrgentBroadcast: boolean;
}

const URGENT_BROADCAST_AGE_MS = hoursToMilliseconds(24);

export function getSituationWithoutOrders({
  freshness,
  hasWeatherWarning,
  hasUrgentBroadcast,
}: SituationInput): Situation {
  if (freshness.orders !== 'current') {
    return { kind: 'unconfirmed', source: 'orders' };
  }
  if (hasWeatherWarning || hasUrgentBroadcast) {
    return { kind: 'alert' };
  }
  if (freshness.weather !== 'current') {
    return { kind: 'unconfirmed', source: 'weather' };
  }
  if (freshness.broadcasts !== 'current') {
    return { kind: 'unconfirmed', source: 'broadcasts' };
  }
  return { kind: 'clear' };
}

/** Returns the newest emergency or evacuation broadcast of the last 24 hours that is not an order's. */
export function findUrgentBroadcast<
  Broadcast extends Pick<
    Schemas['Broadcast'],
    'airedAt' | 'category' | 'orderStatus'
  >,
>(newestFirst: readonly Broadcast[], now: number): Broadcast | undefined {
  return newestFirst.find(
    ({ airedAt, category, orderStatus }) =>
      category !== 'general' &&
      orderStatus === undefined &&
      now - Date.parse(airedAt) < URGENT_BROADCAST_AGE_MS,
  );
}
