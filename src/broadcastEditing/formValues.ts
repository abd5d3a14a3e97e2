import { z } from 'zod';

import type { Schemas } from '../api/types';
import {
  type TranslationLanguage,
  translationLanguages,
} from '../i18n/translationLanguages';
import { countCharacters } from '../utils/text';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 2000;

export const categories = ['emergency', 'evacuation', 'general'] as const;

const translationSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The Japanese text when this translation was last edited or confirmed. */
  sourceText: z.string(),
});

/** The shape of the editor's state, valid or not. */
export const formValuesSchema = z.object({
  titleJa: z.string(),
  bodyJa: z.string(),
  category: z.enum(categories),
  sendPush: z.boolean(),
  translations: z.record(z.enum(translationLanguages), translationSchema),
});

export type FormValues = z.infer<typeof formValuesSchema>;

/** The server's rules. A message is the `FieldError.code` that it would return. */
export const validFormValuesSchema = formValuesSchema.superRefine(
  (values, context) => {
    const checkText = (path: string[], text: string, maxLength: number) => {
      const message = getTextErrorCode(text, maxLength);
      if (message) {
        context.addIssue({ code: 'custom', path, message });
      }
    };
    checkText(['titleJa'], values.titleJa, MAX_TITLE_LENGTH);
    checkText(['bodyJa'], values.bodyJa, MAX_BODY_LENGTH);
    for (const language of listTranslations(values, 'current')) {
      const { title, body } = values.translations[language];
      checkText(['translations', language, 'title'], title, MAX_TITLE_LENGTH);
      checkText(['translations', language, 'body'], body, MAX_BODY_LENGTH);
    }
  },
);

export function isPushedByDefault(
  category: Schemas['BroadcastCategory'],
): boolean {
  return category !== 'general';
}

export function getSourceText({
  titleJa,
  bodyJa,
}: Pick<FormValues, 'titleJa' | 'bodyJa'>): string {
  return `${titleJa.trim()}\n${bodyJa.trim()}`;
}

export type TranslationState = 'empty' | 'current' | 'outdated';

export function getTranslationState(
  values: FormValues,
  language: TranslationLanguage,
): TranslationState {
  const { title, body, sourceText } = values.translations[language];
  if (countCharacters(title + body) === 0) {
    return 'empty';
  }
  return sourceText === getSourceText(values) ? 'current' : 'outdated';
}

export function listTranslations(
  values: FormValues,
  state: TranslationState,
): TranslationLanguage[] {
  return translationLanguages.filter(
    language => getTranslationState(values, language) === state,
  );
}

export function hasText(values: FormValues): boolean {
  return (
    countCharacters(values.titleJa + values.bodyJa) > 0 ||
    listTranslations(values, 'empty').length < translationLanguages.length
  );
}

export function toFormValues(
  content: Schemas['BroadcastContent'],
  sendPush: boolean,
): FormValues {
  const { titleJa, bodyJa, category } = content;
  const sourceText = getSourceText(content);
  const translations = Object.fromEntries(
    translationLanguages.map(language => [
      language,
      { title: '', body: '', ...content.translations[language], sourceText },
    ]),
  ) as FormValues['translations'];
  return { titleJa, bodyJa, category, sendPush, translations };
}

/** Returns what residents will read. Outdated translations are left out. */
export function toBroadcastContent(
  values: FormValues,
): Schemas['BroadcastContent'] {
  return {
    titleJa: values.titleJa.trim(),
    bodyJa: values.bodyJa.trim(),
    category: values.category,
    translations: Object.fromEntries(
      listTranslations(values, 'current').map(language => {
        const { title, body } = values.translations[language];
        return [language, { title: title.trim(), body: body.trim() }];
      }),
    ),
  };
}

function getTextErrorCode(text: string, maxLength: number): string | null {
  const length = countCharacters(text);
  if (length === 0) {
    return 'required';
  }
  if (length > maxLength) {
    return 'too_long';
  }
  return text.includes('\0') ? 'invalid' : null;
}
