import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Icon,
  type IconName,
  Text,
} from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import type { HazardMapEntry, HazardMapState } from '../../queries/hazardMaps';
import { spacing, type Tone } from '../../theme';
import { HazardMapIllustration } from './HazardMapIllustration';

interface HazardMapCardProps {
  entry: HazardMapEntry;
  onPress: () => void;
}

const STATE_BADGES: Record<HazardMapState, { icon: IconName; tone: Tone }> = {
  saved: { icon: 'offline-pin', tone: 'success' },
  outdated: { icon: 'update', tone: 'caution' },
  notSaved: { icon: 'file-download', tone: 'info' },
  unpublished: { icon: 'remove-circle-outline', tone: 'neutral' },
};

export function HazardMapCard({
  entry: { kind, state, published },
  onPress,
}: HazardMapCardProps) {
  const { t } = useTranslation();
  const { formatFileSize, formatTimestamp } = useFormatters();
  const isAvailable = state !== 'unpublished';

  return (
    <Card isPadded={false} onPress={isAvailable ? onPress : undefined}>
      <HazardMapIllustration kind={kind} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="heading" style={styles.title}>
            {t(`hazardMaps.name.${kind}`)}
          </Text>
          {isAvailable && <Icon name="chevron-right" />}
        </View>
        <Text variant="secondary" color="textSecondary">
          {t(`hazardMaps.description.${kind}`)}
        </Text>
        <View style={styles.facts}>
          <Badge
            {...STATE_BADGES[state]}
            label={t(`hazardMaps.state.${state}`)}
          />
          {published && (
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.fileDetails}
            >
              {`${formatFileSize(published.sizeBytes)} · ${t('shelters.detail.updatedAt', { time: formatTimestamp(published.updatedAt) })}`}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  fileDetails: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
