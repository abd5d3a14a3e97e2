import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import {
  MAX_BAR_FONT_SCALE,
  spacing,
  useIsLargeText,
  useTheme,
} from '../../theme';
import type { Instant } from '../../utils/time';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBar({ asOf }: { asOf?: Instant | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatters();
  const isLargeText = useIsLargeText();
  useAnnouncement(t('common.offline'));

  return (
    <View
      role="status"
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      {!isLargeText && (
        <Icon name="cloud-off" size={18} color="onInverseSurface" />
      )}
      <Text
        variant={isLargeText ? 'caption' : 'secondary'}
        weight="medium"
        color="onInverseSurface"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {asOf
          ? t('common.offlineAsOf', { time: formatTimestamp(asOf) })
          : t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
