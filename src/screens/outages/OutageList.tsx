import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OutageArea, OutageSummary } from '../../api/outages';
import {
  Card,
  IconTile,
  ListGroup,
  Section,
  Text,
} from '../../components/common';
import {
  describeHouseholds,
  formatHouseholdCount,
  getAreaName,
} from '../../feeds/outageAreas';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import { spacing, useIsLargeText } from '../../theme';

/** The total, then each affected area. */
export function OutageList({ summary }: { summary: OutageSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTimestamp } = useFormatters();
  const isLargeText = useIsLargeText();
  // An area that two faults affect is listed twice, with each fault's estimate.
  const areaCount = new Set(summary.areas.map(area => area.name)).size;

  return (
    <>
      <Card style={styles.total}>
        {!isLargeText && <IconTile icon="power-off" tone="caution" size={52} />}
        <View accessible style={styles.fill}>
          <Text variant={isLargeText ? 'heading' : 'title'}>
            {describeHouseholds(summary.totalHouseholds, language, t)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('outages.areaCount', { count: areaCount })}
          </Text>
        </View>
      </Card>
      <Section
        title={t('common.asOf', { time: formatTimestamp(summary.fetchedAt) })}
      >
        <ListGroup>
          {summary.areas.map((area, index) => (
            <AreaRow key={`${area.name}:${index}`} area={area} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

function AreaRow({ area }: { area: OutageArea }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const households = describeHouseholds(area.households, language, t);

  return (
    <View accessible style={[styles.area, !isLargeText && styles.areaRow]}>
      <View style={!isLargeText && styles.fill}>
        <Text variant="bodyStrong">{getAreaName(area.name, language)}</Text>
        <Text variant="secondary" color="textSecondary">
          {area.restoreEta
            ? t('outages.estimate', { estimate: area.restoreEta })
            : t('outages.noEstimate')}
        </Text>
      </View>
      {isLargeText ? (
        <Text variant="bodyStrong">{households}</Text>
      ) : (
        <Text variant="heading" accessibilityLabel={households}>
          {formatHouseholdCount(area.households, language, t)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
  area: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  areaRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
