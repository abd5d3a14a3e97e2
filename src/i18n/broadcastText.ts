import type { Schemas } from '../api/types';
import type { Language } from './languages';

export interface BroadcastText {
  title: string;
  body: string;
  /** The requested language, or Japanese when it has no translation. */
  language: Language;
}

export function getBroadcastText(
  broadcast: Schemas['BroadcastContent'],
  language: Language,
): BroadcastText {
  const translation =
    language === 'ja' ? undefined : broadcast.translations[language];
  return translation
    ? { title: translation.title, body: translation.body, language }
    : { title: broadcast.titleJa, body: broadcast.bodyJa, language: 'ja' };
}
