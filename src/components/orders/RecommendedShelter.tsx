import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import { type Coordinate, describeOffset } from '../../shelters/distance';
import { getShelterName } from '../../shelters/shelterName';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { radii, spacing, useIsLargeText, useTheme } from '../../theme';
import { Card, Icon, Text } from '../common';

interface RecommendedShelterProps {
  shelter: ListedShelter;
  position: Coordinate;
  /** When the status was last confirmed, if it is no longer current. */
  staleAsOf: number | undefined;
}

export function RecommendedShelter({
  shelter,
  position,
  staleAsOf,
}: RecommendedShelterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatTimestamp } = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  const name = getShelterName(shelter, language);
  const { distance, direction } = describeOffset(position, shelter, language);
  const status = shelter.lastKnownStatus === 'crowded' ? 'crowded' : 'open';
  const statusText =
    staleAsOf === undefined
      ? t(`shelters.status.${status}`)
      : t(`shelters.staleStatus.${status}`, {
          time: formatTimestamp(staleAsOf),
        });
  const separator = isLargeText || staleAsOf !== undefined ? '\n' : ' · ';

  return (
    <Card
      onPress={() =>
        navigation.navigate('ShelterDetail', { shelterId: shelter.id })
      }
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      {!isLargeText && (
        <Icon name="directions-walk" size={28} color="onPrimary" />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onPrimary" language={name.language}>
          {name.text}
        </Text>
        {name.signName !== null && (
          <Text variant="secondary" color="onPrimary" language="ja">
            {name.signName}
          </Text>
        )}
        <Text variant="secondary" weight="medium" color="onPrimary">
          {`${statusText}${separator}${distance} · ${direction}`}
        </Text>
      </View>
      {!isLargeText && <Icon name="chevron-right" color="onPrimary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
