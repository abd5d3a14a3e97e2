export interface DeviceLocale {
  languageCode: string;
  scriptCode?: string;
  countryCode?: string;
}

export interface LocaleService {
  /** The user's locales, most preferred first. */
  getPreferredLocales: () => DeviceLocale[];
  /** The device's IANA time zone, such as `Asia/Tokyo`. */
  getTimeZone: () => string;
}
