import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffBroadcast } from '../../../api/staffBroadcasts';
import { Card, CategoryBadge, Text } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing, useIsLargeText } from '../../../theme';
import { formatDuration } from '../../../utils/time';
import { StatusBadge } from './StatusBadge';

export function StaffBroadcastCard({
  broadcast,
}: {
  broadcast: StaffBroadcast;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const details = [
    formatDateTime(broadcast.airedAt ?? broadcast.updatedAt),
    t('staff.broadcasts.languageCount', {
      count: 1 + Object.keys(broadcast.translations).length,
    }),
    broadcast.audioUrl &&
      t('staff.audio.attached', {
        duration: formatDuration(broadcast.audioDurationSec),
      }),
  ];

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('StaffBroadcast', { broadcastId: broadcast.id })
      }
    >
      <View style={styles.badges}>
        <CategoryBadge category={broadcast.category} />
        <StatusBadge status={broadcast.status} />
      </View>
      <Text
        variant="bodyStrong"
        language="ja"
        color={broadcast.status === 'withdrawn' ? 'textSecondary' : 'text'}
      >
        {broadcast.titleJa}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {details.filter(Boolean).join(isLargeText ? '\n' : ' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
