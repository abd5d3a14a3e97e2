import { StyleSheet, View } from 'react-native';

import { type AlertLevel, spacing, useIsLargeText } from '../../theme';
import { type IconName, LevelBadge, Text } from '../common';

interface LevelHeadingProps {
  level: AlertLevel;
  /** Replaces the numeral. */
  icon?: IconName;
  title: string;
  subtitle: string;
}

/** A card's heading beside its level's badge, or below it with large text. */
export function LevelHeading({
  level,
  icon,
  title,
  subtitle,
}: LevelHeadingProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <LevelBadge level={level} icon={icon} size={isLargeText ? 64 : 44} />
      <View style={!isLargeText && styles.fill}>
        <Text role="heading" variant={isLargeText ? 'bodyStrong' : 'heading'}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
  fill: { flex: 1 },
});
