import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  secondsInMinute,
} from 'date-fns/constants';
import i18next from 'i18next';

import { getIntlLocale, type Language } from '../i18n/languages';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const TOWN_TIME_ZONE = 'Asia/Tokyo';
// Japan has no daylight saving time, so the offset is constant.
const TOWN_UTC_OFFSET_MS = 9 * millisecondsInHour;

/** Returns the number of Asia/Tokyo calendar days since the epoch. */
export function getDayIndex(instant: Instant): number {
  return Math.floor(toTownDate(instant).getTime() / millisecondsInDay);
}

/** Formats "2:05" in Asia/Tokyo, or "2:05 JST" if the device's zone differs. */
export function formatTime(instant: Instant, language: Language): string {
  const townDate = toTownDate(instant);
  const time = `${townDate.getUTCHours()}:${padTwoDigits(townDate.getUTCMinutes())}`;
  const deviceOffsetMs =
    -new Date(instant).getTimezoneOffset() * millisecondsInMinute;
  return deviceOffsetMs === TOWN_UTC_OFFSET_MS
    ? time
    : i18next.t('common.time.withZone', { time, lng: language });
}

/** Formats "Today", "Yesterday" or "Friday, October 9". */
export function formatDay(
  instant: Instant,
  language: Language,
  now: number,
): string {
  return (
    getDayName(instant, language, now) ??
    formatDate(instant, language, now, {
      // The long form runs into the date in Japanese: 1月3日日曜日.
      weekday: language === 'ja' ? 'short' : 'long',
      month: 'long',
    })
  );
}

/** Formats "Today 2:05" or "Oct 9 7:45". */
export function formatDateTime(
  instant: Instant,
  language: Language,
  now: number,
): string {
  const day =
    getDayName(instant, language, now) ??
    formatDate(instant, language, now, { month: 'short' });
  return `${day} ${formatTime(instant, language)}`;
}

/** Formats "2:05" for today and "Oct 9 7:45" otherwise, for use mid-sentence. */
export function formatTimestamp(
  instant: Instant,
  language: Language,
  now: number,
): string {
  const time = formatTime(instant, language);
  return getDayIndex(instant) === getDayIndex(now)
    ? time
    : `${formatDate(instant, language, now, { month: 'short' })} ${time}`;
}

/** Formats "Oct 9, 2026 7:45", for text that leaves the app. */
export function formatAbsoluteDateTime(
  instant: Instant,
  language: Language,
): string {
  const date = formatDate(instant, language, Date.now(), {
    year: 'numeric',
    month: 'short',
  });
  return `${date} ${formatTime(instant, language)}`;
}

/** Formats "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatRelativeTime(
  instant: Instant,
  language: Language,
  now: number,
): string {
  const t = i18next.getFixedT(language);
  const elapsedMs = now - new Date(instant).getTime();
  if (elapsedMs < millisecondsInMinute) {
    return t('common.time.justNow');
  }
  if (elapsedMs < millisecondsInHour) {
    return t('common.time.minutesAgo', {
      count: Math.floor(elapsedMs / millisecondsInMinute),
    });
  }
  if (elapsedMs < millisecondsInDay) {
    return t('common.time.hoursAgo', {
      count: Math.floor(elapsedMs / millisecondsInHour),
    });
  }
  return t('common.time.daysAgo', {
    count: getDayIndex(now) - getDayIndex(instant),
  });
}

/** Formats a playback position or length as "1:05". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  const minutes = Math.floor(wholeSeconds / secondsInMinute);
  return `${minutes}:${padTwoDigits(wholeSeconds % secondsInMinute)}`;
}

/** Returns a Date whose UTC fields are the Asia/Tokyo wall-clock time. */
function toTownDate(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + TOWN_UTC_OFFSET_MS);
}

function getDayName(
  instant: Instant,
  language: Language,
  now: number,
): string | undefined {
  const t = i18next.getFixedT(language);
  switch (getDayIndex(now) - getDayIndex(instant)) {
    case 0:
      return t('common.time.today');
    case 1:
      return t('common.time.yesterday');
    default:
      return undefined;
  }
}

function formatDate(
  instant: Instant,
  language: Language,
  now: number,
  options: Intl.DateTimeFormatOptions,
): string {
  const isCurrentYear =
    toTownDate(instant).getUTCFullYear() === toTownDate(now).getUTCFullYear();
  return new Intl.DateTimeFormat(getIntlLocale(language), {
    ...options,
    ...(!isCurrentYear && { year: 'numeric' }),
    day: 'numeric',
    timeZone: TOWN_TIME_ZONE,
  }).format(new Date(instant));
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
