// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { isLanguage, type Language } from './languages';
import { resources } from './resources';

/** Initialises the global i18next instance. The resources are bundled. */
export async function initializeI18n(language: Language): Promise<void> {
  await i18next.use(initReactI18next).init({
    resources,
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
}

/** Returns the interface language and re-renders when it changes. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return isLanguage(i18n.language) ? i18n.language : 'en';
}
