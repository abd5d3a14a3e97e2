import { type Language, languages } from './languages';

/** A language into which staff translate the Japanese original. */
export type TranslationLanguage = Exclude<Language, 'ja'>;

export const translationLanguages = languages.filter(
  language => language !== 'ja',
);
