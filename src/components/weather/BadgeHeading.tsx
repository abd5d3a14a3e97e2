import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { Text } from '../common';

interface BadgeHeadingProps {
  badge: ReactNode;
  title: string;
  subtitle: string;
}

/** A card's heading beside its badge, or below it with large text. */
export function BadgeHeading({ badge, title, subtitle }: BadgeHeadingProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {badge}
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
