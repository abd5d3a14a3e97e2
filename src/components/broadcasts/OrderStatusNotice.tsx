import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Broadcast } from '../../api/broadcasts';
import { Button, Notice } from '../common';

/**
 * Warns that an order's broadcast is out of date. It claims no safety, because
 * a higher level may be what replaced the order.
 */
export function OrderStatusNotice({
  orderStatus,
}: Pick<Broadcast, 'orderStatus'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!orderStatus || orderStatus === 'current') {
    return null;
  }
  return (
    <Notice
      isAlert
      tone="caution"
      icon="history"
      title={t(`broadcasts.orderStatus.${orderStatus}`)}
      message={t('broadcasts.otherOrdersMayApply')}
    >
      <Button
        variant="secondary"
        label={t('broadcasts.showCurrentOrders')}
        onPress={() => navigation.navigate('Home', undefined, { pop: true })}
      />
    </Notice>
  );
}
