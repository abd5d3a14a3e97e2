import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Divider,
  FormTextField,
  Icon,
  Notice,
  PressableRow,
  RowContent,
} from '../../../components/common';
import { nativeLanguageNames } from '../../../i18n/languages';
import { translationLanguages } from '../../../i18n/translationLanguages';
import { spacing } from '../../../theme';
import type { ShelterForm } from './shelterForm';

export function NameFields({ form: { control } }: { form: ShelterForm }) {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  const names = useWatch({ control, name: 'names' });
  const { errors, dirtyFields, defaultValues } = useFormState({ control });

  const translationCount = Object.values(names).filter(name =>
    name.trim(),
  ).length;
  const isRenamed = Boolean(dirtyFields.nameJa && defaultValues?.nameJa);
  const isExpanded = isExpandedByUser || Boolean(errors.names);

  return (
    <Card isPadded={false}>
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="nameJa"
          label={t('staffShelters.fields.nameJa')}
          language="ja"
        />
        <FormTextField
          control={control}
          name="nameKana"
          label={t('staffShelters.fields.nameKana')}
          language="ja"
        />
        {isRenamed && translationCount > 0 && (
          <Notice
            tone="caution"
            message={t('staffShelters.editor.checkTranslations')}
          />
        )}
      </View>
      <Divider />
      <PressableRow
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      >
        <RowContent
          icon="translate"
          title={t('staffShelters.fields.names')}
          value={`${translationCount} / ${translationLanguages.length}`}
          trailing={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} />}
        />
      </PressableRow>
      {isExpanded && (
        <View style={styles.fields}>
          {translationLanguages.map(language => (
            <FormTextField
              key={language}
              control={control}
              name={`names.${language}`}
              label={nativeLanguageNames[language]}
              language={language}
              autoCorrect={false}
              onFocus={() => setIsExpandedByUser(true)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.lg },
});
