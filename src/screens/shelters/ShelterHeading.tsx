import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/common';
import { ShelterStatusBadge } from '../../components/shelters/ShelterStatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import { getShelterName } from '../../shelters/shelterName';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { spacing, useIsLargeText } from '../../theme';

interface ShelterHeadingProps {
  shelter: ListedShelter;
  /** The time of the data, when it is no longer current. */
  staleAsOf: number | undefined;
}

/** A shelter's status and names. */
export function ShelterHeading({ shelter, staleAsOf }: ShelterHeadingProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isLargeText = useIsLargeText();
  const name = getShelterName(shelter, useLanguage());

  return (
    <View style={styles.heading}>
      <View style={styles.status}>
        <ShelterStatusBadge
          status={shelter.lastKnownStatus}
          staleAsOf={staleAsOf}
        />
        {shelter.status === 'open' && shelter.occupancy === 'available' && (
          <Text variant="label" color="success" style={styles.statusText}>
            {t('shelters.detail.spaceAvailable')}
          </Text>
        )}
        {shelter.statusUpdatedAt && (
          <Text
            variant="secondary"
            color="textSecondary"
            style={styles.statusText}
          >
            {t('shelters.detail.updatedAt', {
              time: formatTimestamp(shelter.statusUpdatedAt),
            })}
          </Text>
        )}
      </View>
      <Text
        selectable
        role="heading"
        variant={isLargeText ? 'heading' : 'title'}
        weight="bold"
        language={name.language}
      >
        {name.text}
      </Text>
      <Text color="textSecondary" language="ja">
        {name.signName ?? shelter.nameKana}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  statusText: { flexShrink: 1 },
});
