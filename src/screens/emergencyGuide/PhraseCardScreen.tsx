import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconTile, Screen, Text } from '../../components/common';
import { useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { spacing, useIsLargeText } from '../../theme';
import { phrases } from './phrases';

/** The poster size already exceeds body text at 200%, and the phrase must fit on one screen. */
const MAX_POSTER_FONT_SCALE = 1.2;

/** One phrase in Japanese, large enough for another person to read. */
export function PhraseCardScreen({ route }: ScreenProps<'PhraseCard'>) {
  const { phraseId } = route.params;
  const { icon, romaji } = phrases[phraseId];
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const secondLanguage = language === 'ja' ? 'en' : language;

  return (
    <Screen title={t('guide.cards.title')}>
      <Card style={styles.card}>
        <View style={styles.japanese}>
          {!isLargeText && <IconTile icon={icon} size={88} />}
          <Text
            variant="poster"
            language="ja"
            align="center"
            maxFontSizeMultiplier={MAX_POSTER_FONT_SCALE}
          >
            {t(`guide.phrases.${phraseId}`, { lng: 'ja' })}
          </Text>
          <Text color="textSecondary" language="en" align="center">
            {romaji}
          </Text>
        </View>
        <Divider />
        <Text
          variant={isLargeText ? 'heading' : 'title'}
          language={secondLanguage}
          align="center"
        >
          {t(`guide.phrases.${phraseId}`, { lng: secondLanguage })}
        </Text>
      </Card>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('guide.cards.instruction')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xl, paddingVertical: spacing.xl },
  japanese: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
