import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Broadcast } from '../../api/broadcasts';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import { getBroadcastText } from '../../i18n/broadcastText';
import { useIsOnline } from '../../queries/useIsOnline';
import { useIsHeard } from '../../stores/heardMarksStore';
import { sizes, spacing, useIsLargeText } from '../../theme';
import { Button, Card, IconButton, PressableRow, Text } from '../common';
import { BroadcastMetadata } from './BroadcastMetadata';
import { UntranslatedLabel } from './UntranslatedLabel';

const MAX_EXCERPT_LENGTH = 140;

export function LatestBroadcastCard({ broadcast }: { broadcast: Broadcast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDateTime } = useFormatters();
  const isHeard = useIsHeard(broadcast);
  const isLargeText = useIsLargeText();
  const isPlayable = useIsOnline() && broadcast.audioUrl !== null;
  const hasRoundButton = isPlayable && !isLargeText;
  const text = getBroadcastText(broadcast, language);

  const openDetail = (shouldAutoplay: boolean) =>
    navigation.navigate('BroadcastDetail', {
      broadcastId: broadcast.id,
      shouldAutoplay,
    });

  return (
    <Card isPadded={false}>
      <PressableRow style={styles.content} onPress={() => openDetail(false)}>
        <BroadcastMetadata
          broadcast={broadcast}
          time={formatDateTime(broadcast.airedAt)}
          isUnheard={!isHeard}
        />
        <View
          style={[styles.texts, hasRoundButton && styles.textsBesideButton]}
        >
          <Text variant="heading" language={text.language}>
            {text.title}
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            language={text.language}
            numberOfLines={2}
          >
            {getExcerpt(text.body)}
          </Text>
          {text.language !== language && <UntranslatedLabel />}
        </View>
      </PressableRow>
      {hasRoundButton && (
        <IconButton
          variant="filled"
          icon="play-arrow"
          size={sizes.button}
          label={t('broadcasts.player.play')}
          onPress={() => openDetail(true)}
          style={styles.roundButton}
        />
      )}
      {isPlayable && isLargeText && (
        <Button
          label={t('broadcasts.player.play')}
          onPress={() => openDetail(true)}
          style={styles.wideButton}
        />
      )}
    </Card>
  );
}

/** Shortens `body`, because a screen reader also speaks the lines that are clipped. */
function getExcerpt(body: string): string {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : characters.join('');
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  texts: { gap: spacing.xs },
  textsBesideButton: {
    minHeight: sizes.button,
    marginRight: sizes.button + spacing.md,
  },
  // A sibling of the card's button, because screen readers skip a nested one.
  roundButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  wideButton: { margin: spacing.lg, marginTop: 0 },
});
