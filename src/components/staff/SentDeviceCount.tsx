import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Icon, Text } from '../common';

/** Shows how many devices a push was written to. `count` is null until the server has counted. */
export function SentDeviceCount({ count }: { count: number | null }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View aria-live="polite" style={styles.row}>
      <Icon
        name={count === null ? 'schedule' : 'done-all'}
        size={20}
        color={count ? 'success' : 'textSecondary'}
      />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {count === null
          ? t('staff.delivery.pending')
          : t('staff.delivery.sent', { count, number: formatNumber(count) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
