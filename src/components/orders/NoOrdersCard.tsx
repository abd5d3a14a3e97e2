import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useIsLargeText } from '../../theme';
import { Card, Icon, Text } from '../common';
import {
  CARD_COLORS,
  HillsBackground,
  LoudspeakerPole,
} from './NoOrdersIllustration';

/** The only place where the app says that no order is active. */
export function NoOrdersCard({ checkedAt }: { checkedAt: number }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const hasIllustration = !useIsLargeText();

  return (
    <Card isPadded={false} style={styles.card}>
      <HillsBackground />
      <View style={styles.content}>
        {hasIllustration && (
          <Icon
            name="verified-user"
            size={26}
            colorValue={CARD_COLORS.content}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text role="heading" variant="heading" style={styles.text}>
              {t('orders.clear.title')}
            </Text>
            <Text variant="secondary" style={styles.text}>
              {t('orders.wholeTown')}
            </Text>
          </View>
          <Text variant="secondary" style={styles.text}>
            {t('orders.clear.checkedAt', { time: formatTime(checkedAt) })}
          </Text>
        </View>
        {hasIllustration && <LoudspeakerPole />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: CARD_COLORS.start },
  content: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  texts: { flex: 1, justifyContent: 'space-between', gap: spacing.lg },
  heading: { gap: 2 },
  text: { color: CARD_COLORS.content },
});
