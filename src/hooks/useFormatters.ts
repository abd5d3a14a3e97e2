import { useLanguage } from '../i18n';
import { formatFileSize, formatNumber } from '../utils/number';
import {
  formatDateTime,
  formatDay,
  formatRelativeTime,
  formatTime,
  formatTimestamp,
  type Instant,
} from '../utils/time';
import { useNow } from '../utils/useNow';

/** Returns the formatters bound to the interface language and current time. */
export function useFormatters() {
  const language = useLanguage();
  const now = useNow();

  return {
    formatTime: (instant: Instant) => formatTime(instant, language),
    formatDay: (instant: Instant) => formatDay(instant, language, now),
    formatDateTime: (instant: Instant) =>
      formatDateTime(instant, language, now),
    formatTimestamp: (instant: Instant) =>
      formatTimestamp(instant, language, now),
    formatRelativeTime: (instant: Instant) =>
      formatRelativeTime(instant, language, now),
    formatNumber: (value: number, options?: Intl.NumberFormatOptions) =>
      formatNumber(value, language, options),
    formatFileSize: (byteCount: number) => formatFileSize(byteCount, language),
  };
}
