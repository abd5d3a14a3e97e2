import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_BAR_FONT_SCALE, spacing, useIsLargeText } from '../../theme';
import { Icon, type IconName, Text } from '../common';

interface PlayerMessageProps {
  icon: IconName;
  message: string;
  isAlert?: boolean;
}

/** Says why the recording cannot be played, in place of the controls. */
export function PlayerMessage({
  icon,
  message,
  isAlert = false,
}: PlayerMessageProps) {
  const isLargeText = useIsLargeText();
  const color = isAlert ? 'caution' : 'textSecondary';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View role={isAlert ? 'alert' : undefined} style={styles.message}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <Text
        variant={isLargeText ? 'caption' : 'secondary'}
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.messageText}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  messageText: { flex: 1 },
});
