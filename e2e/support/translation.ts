import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../../src/i18n/languages';
import { resources } from '../../src/i18n/resources';

const translations = createInstance();
void translations.init({
  resources,
  fallbackLng: 'en',
  load: 'currentOnly',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the app's `t` function for `language`. */
export function getTranslator(language: Language): TFunction {
  return translations.getFixedT(language);
}
