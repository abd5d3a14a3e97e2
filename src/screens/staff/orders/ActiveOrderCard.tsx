import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { Button, ButtonRow, Card, Icon } from '../../../components/common';
import { SentDeviceCount } from '../../../components/staff/SentDeviceCount';
import { useLanguage } from '../../../i18n';
import { listOrderLevels } from '../../../orders/orderCommand';
import { formatDistrictNames } from '../../../town/townConfig';
import { OrderSummary, useOrderTitle } from './OrderSummary';

export function ActiveOrderCard({
  order,
}: {
  order: Schemas['StaffEvacuationOrder'];
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const title = useOrderTitle(order);

  // Every card has the same buttons, so their accessible names say which order they act on.
  function getAccessibleName(action: string): string {
    return t('staffOrders.active.actionLabel', {
      action,
      order: `${title} · ${formatDistrictNames(order.districtIds, language)}`,
    });
  }

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={getAccessibleName(t('staffOrders.active.openBroadcast'))}
        onPress={() =>
          navigation.navigate('StaffBroadcast', {
            broadcastId: order.broadcastId,
          })
        }
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <View style={styles.summary}>
          <OrderSummary order={order} />
        </View>
        <Icon name="chevron-right" />
      </Pressable>
      <SentDeviceCount count={order.sentDeviceCount} />
      <ButtonRow>
        {listOrderLevels(order.hazard).length > 1 && (
          <Button
            variant="secondary"
            label={t('staffOrders.active.change')}
            aria-label={getAccessibleName(t('staffOrders.active.change'))}
            onPress={() => navigation.navigate('StaffOrderEditor', { order })}
          />
        )}
        <Button
          variant="secondary"
          label={t('staffOrders.active.lift')}
          aria-label={getAccessibleName(t('staffOrders.active.lift'))}
          onPress={() => navigation.navigate('StaffOrderLift', { order })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  pressed: { opacity: 0.7 },
});
