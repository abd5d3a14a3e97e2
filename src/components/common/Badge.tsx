import { StyleSheet, View } from 'react-native';

import {
  radii,
  spacing,
  type Tone,
  useFontScale,
  useIsLargeText,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Decorative: omitted with large text. */
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon && !isLargeText && (
          <Icon name={icon} size={15 * fontScale} color={tone} />
        )}
        <Text
          variant="caption"
          weight="semibold"
          color={tone}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content's width in both row and column parents.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
