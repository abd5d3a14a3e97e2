import type { ShelterDetails } from '../api/shelters';
import { getIntlLocale, type Language } from '../i18n/languages';

type NamedShelter = Pick<ShelterDetails, 'nameJa' | 'nameKana' | 'names'>;

export interface ShelterName {
  text: string;
  /** The language of `text`: Japanese when there is no translation. */
  language: Language;
  /** The name on the building's sign, when it differs from `text`. */
  signName: string | null;
  isTranslationMissing: boolean;
}

export function getShelterName(
  { nameJa, names }: NamedShelter,
  language: Language,
): ShelterName {
  const translation = language === 'ja' ? undefined : names[language];
  if (!translation) {
    return {
      text: nameJa,
      language: 'ja',
      signName: null,
      isTranslationMissing: language !== 'ja',
    };
  }
  return {
    text: translation,
    language,
    signName: translation === nameJa ? null : nameJa,
    isTranslationMissing: false,
  };
}

/** Sorts by displayed name: translated names first, then Japanese ones by their reading. */
export function sortByName<Item extends NamedShelter>(
  shelters: readonly Item[],
  language: Language,
): Item[] {
  const translatedCollator = new Intl.Collator(getIntlLocale(language));
  const japaneseCollator = new Intl.Collator('ja');

  return shelters
    .map(shelter => {
      const name = getShelterName(shelter, language);
      const isJapanese = name.language === 'ja';
      return {
        shelter,
        isJapanese,
        sortKey: (isJapanese && shelter.nameKana) || name.text,
      };
    })
    .sort(
      (a, b) =>
        Number(a.isJapanese) - Number(b.isJapanese) ||
        (a.isJapanese ? japaneseCollator : translatedCollator).compare(
          a.sortKey,
          b.sortKey,
        ),
    )
    .map(({ shelter }) => shelter);
}
