import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/common';
import { usePosition } from '../../queries/position';
import { sizes, spacing } from '../../theme';

/** The number of listed shelters and their order. Its child is an IconButton. */
export function ShelterListHeading({
  count,
  children,
}: PropsWithChildren<{ count: number }>) {
  const { t } = useTranslation();
  const { permissionStatus, position, isUnavailable } = usePosition();
  const isLocating =
    permissionStatus === 'granted' && !position && !isUnavailable;
  const order = position ? t('shelters.nearestFirst') : t('shelters.byName');

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.text}>
          {t('shelters.count', { count })}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {isLocating ? t('shelters.location.locating') : order}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingRight: spacing.xs,
  },
});
