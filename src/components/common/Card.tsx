import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, spacing, useTheme } from '../../theme';

interface CardProps extends ViewProps {
  /** Makes the whole card a button, which must not contain another. */
  onPress?: () => void;
  /** When false, the content reaches the rounded edges and is clipped. */
  isPadded?: boolean;
}

export function Card({ onPress, isPadded = true, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded ? styles.padded : styles.clipped,
    { backgroundColor: colors.surface },
    style,
  ];

  if (!onPress) {
    return <View {...props} style={cardStyle} />;
  }
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.sm },
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});
