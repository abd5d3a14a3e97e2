import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EvacuationOrder } from '../../../api/evacuationOrders';
import { LevelBadge, Text } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLanguage } from '../../../i18n';
import { spacing, useIsLargeText } from '../../../theme';
import { getOrderLevelName } from '../../../town/orderWording';
import { formatDistrictNames } from '../../../town/townConfig';

/** Returns a title such as "Evacuation order · Landslide". */
export function useOrderTitle({ level, hazard }: EvacuationOrder): string {
  const { t } = useTranslation();
  const language = useLanguage();
  return `${getOrderLevelName(level, language)} · ${t(`common.hazards.${hazard}`)}`;
}

export function OrderSummary({ order }: { order: EvacuationOrder }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { formatTimestamp } = useFormatters();
  const title = useOrderTitle(order);

  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <LevelBadge level={order.level} size={48} />
      <View style={!isLargeText && styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">
          {formatDistrictNames(order.districtIds, language)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('staffOrders.active.since', {
            time: formatTimestamp(order.issuedAt),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row' },
  texts: { flex: 1 },
});
