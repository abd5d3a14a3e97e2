import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Broadcast } from '../../api/broadcasts';
import { useLanguage } from '../../i18n';
import { getBroadcastText } from '../../i18n/broadcastText';
import { useIsOnline } from '../../queries/useIsOnline';
import { useIsHeard } from '../../stores/heardMarksStore';
import { radii, spacing, useTheme } from '../../theme';
import { formatTime } from '../../utils/time';
import { PressableRow, Text } from '../common';
import { BroadcastMetadata } from './BroadcastMetadata';
import { UntranslatedLabel } from './UntranslatedLabel';

interface BroadcastRowProps {
  broadcast: Broadcast;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** One row of a virtualised list. The rows of a day join into one card. */
export const BroadcastRow = memo(function BroadcastRow({
  broadcast,
  isFirstOfDay,
  isLastOfDay,
}: BroadcastRowProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const language = useLanguage();
  const isHeard = useIsHeard(broadcast);
  const isOnline = useIsOnline();
  const text = getBroadcastText(broadcast, language);

  return (
    <View
      style={[
        styles.segment,
        isFirstOfDay && styles.firstSegment,
        isLastOfDay && styles.lastSegment,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <PressableRow
        style={styles.content}
        onPress={() =>
          navigation.navigate('BroadcastDetail', { broadcastId: broadcast.id })
        }
      >
        <BroadcastMetadata
          broadcast={broadcast}
          time={formatTime(broadcast.airedAt, language)}
          isUnheard={!isHeard}
          hasAudioIcon={isOnline && broadcast.audioUrl !== null}
        />
        <Text
          variant={isHeard ? 'body' : 'bodyStrong'}
          language={text.language}
        >
          {text.title}
        </Text>
        {text.language !== language && <UntranslatedLabel />}
      </PressableRow>
    </View>
  );
});

const styles = StyleSheet.create({
  segment: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
