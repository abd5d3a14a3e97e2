import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Card,
  CategoryBadge,
  ChipSelect,
  Text,
} from '../../../components/common';
import { getBroadcastText } from '../../../i18n/broadcastText';
import {
  type Language,
  languages,
  nativeLanguageNames,
} from '../../../i18n/languages';
import { spacing } from '../../../theme';

/** Shows a broadcast as residents read it, in each language that it has. */
export function BroadcastPreview({
  content,
}: {
  content: Schemas['BroadcastContent'];
}) {
  const { t } = useTranslation();
  const [selectedLanguage, setSelectedLanguage] = useState<Language>('ja');
  const text = getBroadcastText(content, selectedLanguage);
  const availableLanguages = languages.filter(
    language => language === 'ja' || language in content.translations,
  );

  return (
    <>
      {availableLanguages.length > 1 && (
        <ChipSelect
          isScrollable
          label={t('staff.review.language')}
          options={availableLanguages.map(language => ({
            value: language,
            language,
            label: nativeLanguageNames[language],
          }))}
          value={text.language}
          onChange={setSelectedLanguage}
        />
      )}
      <Card style={styles.card}>
        <CategoryBadge category={content.category} />
        <Text variant="heading" language={text.language}>
          {text.title}
        </Text>
        <Text variant="reading" language={text.language}>
          {text.body}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
