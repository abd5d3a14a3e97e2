export const languages = [
  'ja',
  'en',
  'zh-Hans',
  'zh-Hant',
  'ko',
  'pt',
  'vi',
  'es',
  'fr',
  'tl',
] as const;

export type Language = (typeof languages)[number];

/** Each language's name in its own script. */
export const nativeLanguageNames: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
  pt: 'Português',
  vi: 'Tiếng Việt',
  es: 'Español',
  fr: 'Français',
  tl: 'Tagalog',
};

/** One entry of the device's ordered language preferences. */
export interface DeviceLocale {
  languageCode: string;
  scriptCode?: string;
  countryCode?: string;
}

const TRADITIONAL_CHINESE_COUNTRY_CODES = ['TW', 'HK', 'MO'];

export function isLanguage(value: unknown): value is Language {
  return languages.some(language => language === value);
}

/** Returns the BCP 47 tag to pass to `Intl`, which knows Tagalog as `fil`. */
export function getIntlLocale(language: Language): string {
  return language === 'tl' ? 'fil' : language;
}

/** Returns the first supported language in `locales`, or English. */
export function selectInitialLanguage(
  locales: readonly DeviceLocale[],
): Language {
  return locales.map(toLanguageCode).find(isLanguage) ?? 'en';
}

function toLanguageCode({
  languageCode,
  scriptCode,
  countryCode = '',
}: DeviceLocale): string {
  if (languageCode === 'zh') {
    const isTraditional = scriptCode
      ? scriptCode === 'Hant'
      : TRADITIONAL_CHINESE_COUNTRY_CODES.includes(countryCode);
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return languageCode === 'fil' ? 'tl' : languageCode;
}
