import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EvacuationOrder } from '../../api/evacuationOrders';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import {
  alertColors,
  spacing,
  useIsLargeText,
  usesLatinScript,
  useTheme,
} from '../../theme';
import { getOrderAction, getOrderLevelName } from '../../town/orderWording';
import { formatDistrictNames } from '../../town/townConfig';
import { Card, Divider, LevelBadge, ListRow, Text } from '../common';
import { OrderDistricts } from './OrderDistricts';

interface OrderCardProps extends PropsWithChildren {
  order: EvacuationOrder;
  /** Draws a smaller card, for every order after the first. */
  isCompact: boolean;
}

/** An active order: level, action and districts, then its children. */
export function OrderCard({ order, isCompact, children }: OrderCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatTimestamp } = useFormatters();
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();

  const { level, hazard, districtIds, issuedAt, broadcastId } = order;
  const { background, foreground } = alertColors[level];
  const hazardName = t(`common.hazards.${hazard}`);
  const levelAndHazard = t('orders.levelAndHazard', {
    level,
    hazard: hazardName,
  });
  // Japanese and Chinese wrap at any character, which would split the hazard's name.
  const needsLineBreak = isLargeText && !usesLatinScript(language);
  const districtNames = formatDistrictNames(districtIds, language);
  const levelName = getOrderLevelName(level, language);
  const action = getOrderAction(order, language);
  useAnnouncement(
    [levelAndHazard, levelName, districtNames, action].join('. '),
  );

  return (
    <Card
      role="region"
      aria-label={`${levelAndHazard} ${districtNames}`}
      isPadded={false}
      style={
        level === 5 &&
        isDark && [styles.bordered, { borderColor: colors.textSecondary }]
      }
    >
      <View
        style={[
          styles.band,
          (isCompact || isLargeText) && styles.compactBand,
          { backgroundColor: background },
        ]}
      >
        {!isLargeText && (
          <LevelBadge level={level} size={isCompact ? 44 : 64} isInverted />
        )}
        <View style={styles.bandTexts}>
          <Text variant="label" style={{ color: foreground }}>
            {needsLineBreak
              ? `${t('common.alertLevel', { level })}\n${hazardName}`
              : levelAndHazard}
          </Text>
          <Text
            role="heading"
            variant={isCompact || isLargeText ? 'heading' : 'title'}
            weight="bold"
            style={{ color: foreground }}
          >
            {levelName}
          </Text>
        </View>
      </View>
      <View style={[styles.body, isLargeText && styles.compactBody]}>
        <Text variant={isCompact || isLargeText ? 'bodyStrong' : 'heading'}>
          {action}
        </Text>
        <OrderDistricts order={order} />
        {children}
      </View>
      <Divider />
      <ListRow
        title={t('orders.readOrder')}
        titleColor="primary"
        value={t('orders.issuedAt', { time: formatTimestamp(issuedAt) })}
        onPress={() => navigation.navigate('BroadcastDetail', { broadcastId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bordered: { borderWidth: 1.5 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  compactBand: { gap: spacing.md, paddingVertical: spacing.md },
  bandTexts: { flex: 1 },
  body: { gap: spacing.md, padding: spacing.lg },
  compactBody: { paddingTop: spacing.sm },
});
