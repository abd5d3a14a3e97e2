import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Icon, Text } from '../../components/common';
import { shelterHazards } from '../../shelters/shelterFilters';
import { radii, spacing, useIsLargeText, useTheme } from '../../theme';

/** One tile for every hazard, so that a missing designation is stated and not just absent. */
export function HazardSuitability({
  hazards,
}: {
  hazards: Schemas['Hazard'][];
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {shelterHazards.map(hazard => {
        const isSuitable = hazards.includes(hazard);
        const tone = isSuitable ? 'success' : 'neutral';
        return (
          <View
            accessible
            key={hazard}
            style={[
              styles.tile,
              !isLargeText && styles.column,
              { backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            <Icon name={hazard} size={28} color={tone} />
            <Text variant="label" color={tone} align="center">
              {t(`common.hazards.${hazard}`)}
            </Text>
            <Text variant="caption" color={tone} align="center">
              {isSuitable
                ? `✓ ${t('shelters.detail.suitable')}`
                : t('shelters.detail.notDesignated')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  column: { flex: 1 },
});
