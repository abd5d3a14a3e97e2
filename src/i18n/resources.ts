import 'i18next';

import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as ja from './locales/ja';
import * as ko from './locales/ko';
import * as pt from './locales/pt';
import * as tl from './locales/tl';
import * as vi from './locales/vi';
import * as zhHans from './locales/zh-Hans';
import * as zhHant from './locales/zh-Hant';

/** A key starts with its file's name: `common.retry` is in `common.json`. */
export const resources = {
  ja: { translation: { ...ja } },
  en: { translation: { ...en } },
  'zh-Hans': { translation: { ...zhHans } },
  'zh-Hant': { translation: { ...zhHant } },
  ko: { translation: { ...ko } },
  pt: { translation: { ...pt } },
  vi: { translation: { ...vi } },
  es: { translation: { ...es } },
  fr: { translation: { ...fr } },
  tl: { translation: { ...tl } },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
