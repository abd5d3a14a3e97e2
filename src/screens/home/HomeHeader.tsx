import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark, Chip, IconButton, Text } from '../../components/common';
import { useLanguage } from '../../i18n';
import { nativeLanguageNames } from '../../i18n/languages';
import { spacing, useIsLargeText } from '../../theme';
import { townConfig } from '../../town/townConfig';

/** In Japanese the language button reads "Language", for someone who cannot read the rest. */
export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const languageLabel = `${t('settings.language.title')}: ${nativeLanguageNames[language]}`;
  const openLanguage = () => navigation.navigate('Language');

  return (
    <View style={[styles.header, !isLargeText && styles.padded]}>
      {!isLargeText && <AppMark />}
      <Text
        role="heading"
        variant={isLargeText ? 'label' : 'heading'}
        weight="bold"
        style={styles.title}
      >
        {townConfig.name[language]}
      </Text>
      <View style={styles.actions}>
        {isLargeText ? (
          <IconButton
            icon="translate"
            color="text"
            label={languageLabel}
            onPress={openLanguage}
          />
        ) : (
          <Chip
            icon="translate"
            label={
              language === 'ja'
                ? t('settings.language.title', { lng: 'en' })
                : nativeLanguageNames[language]
            }
            aria-label={languageLabel}
            onPress={openLanguage}
          />
        )}
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  padded: { paddingVertical: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
