import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type FormValues,
  getSourceText,
  getTranslationState,
  listTranslations,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  type TranslationState,
} from '../../../broadcastEditing/formValues';
import {
  Button,
  ChipSelect,
  FieldError,
  FormTextField,
  type IconName,
  Notice,
  Section,
} from '../../../components/common';
import { nativeLanguageNames } from '../../../i18n/languages';
import {
  type TranslationLanguage,
  translationLanguages,
} from '../../../i18n/translationLanguages';
import { useIsLargeText } from '../../../theme';

const stateIcons: Record<TranslationState, IconName> = {
  empty: 'add',
  current: 'check',
  outdated: 'history',
};

export function TranslationsSection() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { control, getValues, setValue } = useFormContext<FormValues>();
  const values = useWatch({ control, compute: (all: FormValues) => all });
  const { errors } = useFormState({ control, name: 'translations' });
  const [selectedLanguage, setSelectedLanguage] =
    useState<TranslationLanguage | null>(null);
  const outdatedLanguages = listTranslations(values, 'outdated');
  const invalidLanguages = translationLanguages.filter(
    language => errors.translations?.[language],
  );

  const markAsCurrent = (language: TranslationLanguage) =>
    setValue(`translations.${language}.sourceText`, getSourceText(getValues()));

  return (
    <Section
      title={t('staff.translations.title')}
      note={t('staff.translations.note')}
    >
      {outdatedLanguages.length > 0 && (
        <Notice
          tone="caution"
          title={t('staff.translations.outdatedTitle')}
          message={t('staff.translations.outdatedMessage', {
            languages: formatLanguageNames(outdatedLanguages),
          })}
        >
          <Button
            variant="secondary"
            label={t('staff.translations.confirm')}
            onPress={() => outdatedLanguages.forEach(markAsCurrent)}
          />
        </Notice>
      )}
      <ChipSelect
        isScrollable={isLargeText}
        label={t('staff.translations.title')}
        options={translationLanguages.map(language => ({
          value: language,
          language,
          label: nativeLanguageNames[language],
          icon: invalidLanguages.includes(language)
            ? 'error'
            : stateIcons[getTranslationState(values, language)],
        }))}
        value={selectedLanguage}
        onChange={setSelectedLanguage}
      />
      {invalidLanguages.length > 0 && (
        <FieldError
          message={t('staff.translations.invalid', {
            languages: formatLanguageNames(invalidLanguages),
          })}
        />
      )}
      {selectedLanguage && (
        <TranslationFields
          key={selectedLanguage}
          language={selectedLanguage}
          onEdit={() => markAsCurrent(selectedLanguage)}
        />
      )}
    </Section>
  );
}

interface TranslationFieldsProps {
  language: TranslationLanguage;
  onEdit: () => void;
}

function TranslationFields({ language, onEdit }: TranslationFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<FormValues>();
  const languageName = nativeLanguageNames[language];

  return (
    <>
      <FormTextField
        control={control}
        name={`translations.${language}.title`}
        language={language}
        label={t('staff.translations.titleField', { languageName })}
        maxCharacterCount={MAX_TITLE_LENGTH}
        onChange={onEdit}
      />
      <FormTextField
        multiline
        control={control}
        name={`translations.${language}.body`}
        language={language}
        label={t('staff.translations.bodyField', { languageName })}
        maxCharacterCount={MAX_BODY_LENGTH}
        onChange={onEdit}
      />
    </>
  );
}

function formatLanguageNames(languages: TranslationLanguage[]): string {
  return languages.map(language => nativeLanguageNames[language]).join(', ');
}
