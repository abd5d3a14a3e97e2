import en from '../../town/wording/en.json';
import es from '../../town/wording/es.json';
import fr from '../../town/wording/fr.json';
import ja from '../../town/wording/ja.json';
import ko from '../../town/wording/ko.json';
import pt from '../../town/wording/pt.json';
import tl from '../../town/wording/tl.json';
import vi from '../../town/wording/vi.json';
import zhHans from '../../town/wording/zh-Hans.json';
import zhHant from '../../town/wording/zh-Hant.json';
import type { Schemas } from '../api/types';
import type { Language } from '../i18n/languages';

type OrderLevel = Schemas['OrderLevel'];

/** The part of a town's wording file that the app shows, so that it matches the broadcast. */
interface OrderWording {
  levels: Record<OrderLevel, { name: string; opening: string }>;
  hazards: Record<Schemas['Hazard'], { actions: Partial<Record<OrderLevel, string>> }>;
}

const wordings: Record<Language, OrderWording> = {
  ja,
  en,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  ko,
  pt,
  vi,
  es,
  fr,
  tl,
};

export function getOrderLevelName(level: OrderLevel, language: Language): string {
  return wordings[language].levels[level].name;
}

/** Returns what residents must do at the order's level for its hazard. */
export function getOrderAction(
  { level, hazard }: Pick<Schemas['EvacuationOrder'], 'level' | 'hazard'>,
  language: Language,
): string {
  const { hazards, levels } = wordings[language];
  return hazards[hazard].actions[level] ?? levels[level].opening;
}
