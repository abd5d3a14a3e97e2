import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EvacuationOrder } from '../../api/evacuationOrders';
import { useLanguage } from '../../i18n';
import { includesDistrict } from '../../orders/orderPriority';
import { useSettingsStore } from '../../stores/settingsStore';
import { spacing, useIsLargeText } from '../../theme';
import {
  formatDistrictNames,
  getDistrictName,
  townConfig,
} from '../../town/townConfig';
import { Icon, Text } from '../common';

/** Names every district of `order`, with the resident's own first. */
export function OrderDistricts({ order }: { order: EvacuationOrder }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const myDistrictId = useSettingsStore(state => state.districtId);

  const isMine = includesDistrict(order, myDistrictId);
  const isWholeTown = townConfig.districts.every(({ id }) =>
    order.districtIds.includes(id),
  );
  const otherIds = order.districtIds.filter(id => id !== myDistrictId);
  const districts = formatDistrictNames(otherIds, language);
  const otherDistrictsText = isWholeTown
    ? t('orders.wholeTown')
    : t(isMine ? 'orders.otherDistricts' : 'orders.districts', { districts });
  // With large text the name starts its own line, so that it is not split.
  const districtPrefix = isLargeText ? '\n' : '';

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <Icon
          name="place"
          size={22}
          color={isMine ? 'emergency' : 'textSecondary'}
        />
      )}
      <View style={styles.texts}>
        {isMine && (
          <Text variant="bodyStrong" color="emergency">
            {t('orders.yourDistrict', {
              district:
                districtPrefix + getDistrictName(myDistrictId, language),
            })}
          </Text>
        )}
        {otherIds.length > 0 && (
          <Text
            variant={isMine ? 'secondary' : 'bodyStrong'}
            color={isMine ? 'textSecondary' : 'text'}
          >
            {otherDistrictsText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
