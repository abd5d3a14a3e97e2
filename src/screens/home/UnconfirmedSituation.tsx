import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  IconTile,
  Text,
} from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import type { SituationSource } from '../../orders/situation';
import {
  type PublicQueryResult,
  refreshPublicQueries,
} from '../../queries/publicQuery';
import { useIsOnline } from '../../queries/useIsOnline';
import { spacing, useIsLargeText, useTheme } from '../../theme';

interface UnconfirmedSituationProps {
  /** What is not current, and its query. */
  source: SituationSource;
  query: PublicQueryResult<unknown>;
  /** When the app last knew that no order was active. */
  ordersAsOf: number | undefined;
  /** False while the server error below already offers Retry. */
  hasRetryButton: boolean;
}

/** Takes the place of the all-clear whenever the app cannot confirm it. */
export function UnconfirmedSituation({
  source,
  query,
  ordersAsOf,
  hasRetryButton,
}: UnconfirmedSituationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const isChecking = isOnline && query.isRefreshing && query.error === null;
  const title = isChecking
    ? t('orders.unconfirmed.checking')
    : t(`orders.unconfirmed.${source}`);
  useAnnouncement(isChecking ? undefined : title);

  if (isChecking) {
    return (
      <Card style={[styles.heading, styles.checking]}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <Text variant="bodyStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      </Card>
    );
  }
  return (
    <Card style={[styles.unconfirmed, { borderColor: colors.caution }]}>
      <View style={styles.heading}>
        {!isLargeText && <IconTile icon="help-outline" tone="caution" />}
        <Text
          role="heading"
          variant="heading"
          color="caution"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text>{t('orders.unconfirmed.advice')}</Text>
      {ordersAsOf !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {t('orders.unconfirmed.noneAt', {
            time: formatTimestamp(ordersAsOf),
          })}
        </Text>
      )}
      <ButtonRow>
        {source === 'orders' && (
          <Button
            icon="menu-book"
            label={t('guide.title')}
            onPress={() => navigation.navigate('EmergencyGuide')}
          />
        )}
        {hasRetryButton && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            isBusy={query.isRefreshing}
            onPress={refreshPublicQueries}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  /** As high as the all-clear, so that Home does not jump when the answer arrives. */
  checking: { minHeight: 115 },
  unconfirmed: { borderWidth: 1.5 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
