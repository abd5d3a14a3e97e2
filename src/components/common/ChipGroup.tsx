import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface ChipGroupProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** Scrolls on one line, out to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({
  label,
  role = 'group',
  isScrollable = false,
  children,
}: ChipGroupProps) {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.inset : styles.wrapping]}
    >
      {children}
    </View>
  );

  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
