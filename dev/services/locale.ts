import type { LocaleService } from '../../src/services';

export function createBrowserLocale(): LocaleService {
  return {
    getPreferredLocales: () =>
      navigator.languages.map(tag => {
        const { language, script, region } = new Intl.Locale(tag);
        return {
          languageCode: language,
          scriptCode: script,
          countryCode: region,
        };
      }),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
