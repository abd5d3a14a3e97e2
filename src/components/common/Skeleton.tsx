import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** One placeholder block. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.block, { width, height, backgroundColor: colors.border }]}
    />
  );
}

/** Placeholder cards, which screen readers announce as "Loading". */
export function SkeletonCards({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.cards}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.cards}>
          <Skeleton width="32%" height={22} />
          <Skeleton width="88%" />
          <Skeleton width="60%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: spacing.sm },
  cards: { gap: spacing.md },
});
