import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n';
import { type Coordinate, describeOffset } from '../../shelters/distance';
import { isWelfareOnly, shelterHazards } from '../../shelters/shelterFilters';
import { getShelterName } from '../../shelters/shelterName';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { spacing, useFontScale, useIsLargeText } from '../../theme';
import { Badge, Icon, PressableRow, Text } from '../common';
import { FavouriteButton } from './FavouriteButton';
import { ShelterStatusBadge } from './ShelterStatusBadge';

interface ShelterRowProps {
  shelter: ListedShelter;
  position: Coordinate | null;
  /** The time of the data, when it is no longer current. */
  staleAsOf: number | undefined;
  onPress: (shelterId: string) => void;
}

export const ShelterRow = memo(function ShelterRow({
  shelter,
  position,
  staleAsOf,
  onPress,
}: ShelterRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const name = getShelterName(shelter, language);
  const offset = position && describeOffset(position, shelter, language);

  return (
    <View style={styles.row}>
      <PressableRow onPress={() => onPress(shelter.id)} style={styles.button}>
        <View style={styles.heading}>
          <View style={styles.names}>
            <Text variant="bodyStrong" language={name.language}>
              {name.text}
            </Text>
            {name.signName && (
              <Text variant="secondary" color="textSecondary" language="ja">
                {name.signName}
              </Text>
            )}
            {name.isTranslationMissing && (
              <Text variant="caption" color="textSecondary">
                {t('shelters.translationUnavailable')}
              </Text>
            )}
            {offset && isLargeText && (
              <Text variant="secondary" weight="medium">
                {t('shelters.detail.offset', offset)}
              </Text>
            )}
          </View>
          {offset && !isLargeText && (
            <View>
              <Text variant="bodyStrong" align="right">
                {offset.distance}
              </Text>
              <Text variant="secondary" color="textSecondary" align="right">
                {offset.direction}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.badges}>
          <ShelterStatusBadge
            status={shelter.lastKnownStatus}
            staleAsOf={staleAsOf}
          />
          {shelter.type === 'base' && (
            <Badge tone="info" label={t('shelters.type.base')} />
          )}
          {isWelfareOnly(shelter) && (
            <Badge
              tone="info"
              label={t('shelters.designation.welfareShelter')}
            />
          )}
          <HazardIcons shelter={shelter} />
        </View>
      </PressableRow>
      <View style={styles.star}>
        <FavouriteButton shelterId={shelter.id} shelterName={name.text} />
      </View>
    </View>
  );
});

function HazardIcons({ shelter }: { shelter: ListedShelter }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const hazards = shelterHazards.filter(hazard =>
    shelter.hazards.includes(hazard),
  );

  if (hazards.length === 0) {
    return null;
  }
  const hazardNames = hazards
    .map(hazard => t(`common.hazards.${hazard}`))
    .join(', ');
  return (
    <View
      // A flattened view loses its label.
      collapsable={false}
      role="img"
      aria-label={t('shelters.suitableFor', { hazards: hazardNames })}
      style={styles.hazards}
    >
      {hazards.map(hazard => (
        <Icon key={hazard} name={hazard} size={18 * fontScale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  button: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  heading: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 36,
    alignItems: 'center',
    paddingRight: 52,
  },
  names: { flex: 1 },
  badges: {
    paddingRight: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  hazards: { flexDirection: 'row', gap: 6 },
  star: { position: 'absolute', top: 10, right: spacing.xs },
});
