import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useLanguage } from '../../i18n';
import { languages, nativeLanguageNames } from '../../i18n/languages';
import { spacing, useIsLargeText } from '../../theme';
import { AppMark, Card, ChipSelect, Section, Text } from '../common';

interface LanguageTextsProps {
  broadcasts: Schemas['LocalizedTextMap'];
  /** Omitted for a broadcast without push. */
  notifications?: Schemas['LocalizedTextMap'];
}

/** Shows what residents will receive, in the language that the reader selects. */
export function LanguageTexts({
  broadcasts,
  notifications,
}: LanguageTextsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const interfaceLanguage = useLanguage();
  // The reader's language is second, so that its chip is visible without scrolling.
  const availableLanguages = [
    ...new Set(['ja' as const, interfaceLanguage, ...languages]),
  ].filter(candidate => broadcasts[candidate]);
  const [language, setLanguage] = useState(
    broadcasts[interfaceLanguage] ? interfaceLanguage : 'ja',
  );
  const broadcast = broadcasts[language];
  const notification = notifications?.[language];

  return (
    <>
      {availableLanguages.length > 1 && (
        <ChipSelect
          isScrollable
          label={t('staff.review.language')}
          options={availableLanguages.map(value => ({
            value,
            label: nativeLanguageNames[value],
            language: value,
          }))}
          value={language}
          onChange={setLanguage}
        />
      )}
      {notification && (
        <Section title={t('staff.review.lockScreen')}>
          <Card style={styles.notification}>
            {!isLargeText && <AppMark />}
            <View style={styles.notificationTexts}>
              <Text variant="bodyStrong" language={language}>
                {notification.title}
              </Text>
              <Text
                variant="secondary"
                color="textSecondary"
                language={language}
              >
                {notification.body}
              </Text>
            </View>
          </Card>
        </Section>
      )}
      {broadcast && (
        <Section title={t('staff.review.fullText')}>
          <Card>
            <Text variant="bodyStrong" language={language}>
              {broadcast.title}
            </Text>
            {broadcast.body.split('\n').map((paragraph, index) => (
              <Text key={index} language={language}>
                {paragraph}
              </Text>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notification: { flexDirection: 'row', gap: spacing.md },
  notificationTexts: { flex: 1, gap: 2 },
});
