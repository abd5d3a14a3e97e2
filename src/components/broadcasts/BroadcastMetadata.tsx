import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Broadcast, isSuperseded } from '../../api/broadcasts';
import { spacing, useIsLargeText } from '../../theme';
import { Badge, CategoryBadge, Icon, Text } from '../common';
import { UnheardDot } from './UnheardDot';

interface BroadcastMetadataProps {
  broadcast: Broadcast;
  /** The formatted `airedAt`. */
  time: string;
  isUnheard?: boolean;
  hasAudioIcon?: boolean;
  /** Omits the corrected and superseded badges, where notices say the same. */
  isStatusHidden?: boolean;
}

/** The line above a broadcast's title: category, time, status and unheard dot. */
export function BroadcastMetadata({
  broadcast,
  time,
  isUnheard = false,
  hasAudioIcon = false,
  isStatusHidden = false,
}: BroadcastMetadataProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { category, correctedAt } = broadcast;

  return (
    <View style={styles.row}>
      <View style={styles.items}>
        <CategoryBadge category={category} />
        <Text variant="secondary" color="textSecondary" style={styles.time}>
          {time}
        </Text>
        {!isStatusHidden && correctedAt !== null && (
          <Badge icon="edit" label={t('broadcasts.corrected')} />
        )}
        {!isStatusHidden && isSuperseded(broadcast) && (
          <Badge icon="history" label={t('broadcasts.superseded')} />
        )}
      </View>
      {hasAudioIcon && !isLargeText && (
        <View accessible role="img" aria-label={t('broadcasts.player.title')}>
          <Icon name="volume-up" size={18} />
        </View>
      )}
      {isUnheard && <UnheardDot />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  items: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  time: { flexShrink: 1 },
});
