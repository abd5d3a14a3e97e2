import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { getDayIndex } from '../../../utils/time';

/** A wall-clock time in Asia/Tokyo, whatever the device's zone. */
export interface TownDateTime {
  /** As returned by `getDayIndex`. */
  dayIndex: number;
  /** Null until a time is chosen. */
  minuteOfDay: number | null;
}

const START_OF_DAY_ZERO = Date.parse('1970-01-01T00:00:00+09:00');

/** Returns epoch milliseconds; the start of the day when no time is chosen. */
export function toInstant({ dayIndex, minuteOfDay }: TownDateTime): number {
  return (
    START_OF_DAY_ZERO +
    dayIndex * millisecondsInDay +
    (minuteOfDay ?? 0) * millisecondsInMinute
  );
}

export function toTownDateTime(instant: number): TownDateTime {
  const dayIndex = getDayIndex(instant);
  const startOfDay = toInstant({ dayIndex, minuteOfDay: 0 });
  return {
    dayIndex,
    minuteOfDay: Math.floor((instant - startOfDay) / millisecondsInMinute),
  };
}
