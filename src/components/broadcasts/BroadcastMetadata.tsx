import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Broadcast } from '../../api/broadcasts';
import { spacing } from '../../theme';
import { Badge, CategoryBadge, Text } from '../common';
import { UnheardDot } from './UnheardDot';

interface BroadcastMetadataProps {
  broadcast: Broadcast;
  /** The formatted `airedAt`. */
  time: string;
  isUnheard?: boolean;
  /** Omits the corrected and superseded badges, where notices say the same. */
  isStatusHidden?: boolean;
}

/** The line above a broadcast's title: category, time, status and unheard dot. */
export function BroadcastMetadata({
  broadcast,
  time,
  isUnheard = false,
  isStatusHidden = false,
}: BroadcastMetadataProps) {
  const { t } = useTranslation();
  const { category, correctedAt, orderStatus } = broadcast;
  const isSuperseded =
    orderStatus === 'superseded' || orderStatus === 'retracted';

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
        {!isStatusHidden && isSuperseded && (
          <Badge icon="history" label={t('broadcasts.superseded')} />
        )}
      </View>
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
