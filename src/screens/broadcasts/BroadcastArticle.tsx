import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Broadcast, isSuperseded } from '../../api/broadcasts';
import { BroadcastMetadata } from '../../components/broadcasts/BroadcastMetadata';
import { OrderStatusNotice } from '../../components/broadcasts/OrderStatusNotice';
import {
  Chip,
  LevelBadge,
  Notice,
  QueryStatus,
  Text,
  TranslationNote,
  useRefreshControl,
  useScreenContentStyle,
} from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import { getBroadcastText } from '../../i18n/broadcastText';
import type { PublicQueryResult } from '../../queries/publicQuery';
import { markAsHeard } from '../../stores/heardMarksStore';
import { spacing, useIsLargeText } from '../../theme';
import { OrderShelterSection } from './OrderShelterSection';
import { useIsTextEndVisible } from './useIsTextEndVisible';

interface BroadcastArticleProps {
  broadcast: Broadcast;
  query: PublicQueryResult<Broadcast>;
}

/** A broadcast's scrolling text. Showing its end marks the broadcast as heard. */
export function BroadcastArticle({ broadcast, query }: BroadcastArticleProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { formatDateTime, formatRelativeTime, formatTimestamp } =
    useFormatters();
  const refreshControl = useRefreshControl(query.refresh);
  const contentStyle = useScreenContentStyle({
    hasFooter: broadcast.audioUrl !== null,
  });
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const { isTextEndVisible, onViewportLayout, onTextLayout, onScroll } =
    useIsTextEndVisible();

  const hasBeenRead = useIsFocused() && isTextEndVisible;
  const recordHeard = useEffectEvent(() => markAsHeard(broadcast));
  useEffect(() => {
    if (hasBeenRead) {
      recordHeard();
    }
  }, [hasBeenRead]);

  const { airedAt, correctedAt, orderLevel, orderStatus } = broadcast;
  const localizedText = getBroadcastText(broadcast, language);
  const text = isOriginalShown
    ? getBroadcastText(broadcast, 'ja')
    : localizedText;

  return (
    <ScrollView
      refreshControl={refreshControl}
      scrollEventThrottle={50}
      onScroll={onScroll}
      onLayout={onViewportLayout}
      contentContainerStyle={contentStyle}
    >
      <View onLayout={onTextLayout} style={styles.article}>
        <OrderStatusNotice orderStatus={orderStatus} />
        <QueryStatus query={query} />
        <BroadcastMetadata
          isStatusHidden
          broadcast={broadcast}
          time={[formatDateTime(airedAt), formatRelativeTime(airedAt)].join(
            isLargeText ? '\n' : ' · ',
          )}
        />
        <View style={[styles.titleBlock, !isLargeText && styles.titleRow]}>
          {orderLevel && orderStatus === 'current' ? (
            <LevelBadge level={orderLevel} size={52} />
          ) : null}
          <Text
            role="heading"
            selectable
            variant={isLargeText ? 'heading' : 'title'}
            language={text.language}
            style={styles.title}
          >
            {text.title}
          </Text>
        </View>
        {correctedAt ? (
          <Notice
            icon="edit"
            message={t('broadcasts.correctedAt', {
              time: formatTimestamp(correctedAt),
            })}
          />
        ) : null}
        {localizedText.language !== language && <TranslationNote />}
        {text.body.split(/\s*\n\s*/).map((paragraph, index) => (
          <Text
            key={index}
            selectable
            variant="reading"
            color={isSuperseded(broadcast) ? 'textSecondary' : 'text'}
            language={text.language}
          >
            {paragraph}
          </Text>
        ))}
      </View>
      {orderLevel ? <OrderShelterSection broadcastId={broadcast.id} /> : null}
      {localizedText.language !== 'ja' && (
        <Chip
          icon="translate"
          label={
            isOriginalShown
              ? t('broadcasts.showTranslation')
              : t('broadcasts.showOriginal')
          }
          onPress={() => setIsOriginalShown(!isOriginalShown)}
          style={styles.toggle}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.md },
  titleBlock: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  toggle: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
