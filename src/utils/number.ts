import { getIntlLocale, type Language } from '../i18n/languages';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatNumber(
  value: number,
  language: Language,
  options?: Intl.NumberFormatOptions,
): string {
  return new Intl.NumberFormat(getIntlLocale(language), options).format(value);
}

/** Formats "240 KB" or "3.2 MB". */
export function formatFileSize(byteCount: number, language: Language): string {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return `${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE), language)} KB`;
  }
  const megabytes = formatNumber(byteCount / BYTES_PER_MEGABYTE, language, {
    maximumFractionDigits: 1,
  });
  return `${megabytes} MB`;
}
