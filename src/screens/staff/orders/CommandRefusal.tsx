import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components/common';
import type { Refusal } from './commandFailure';

/** Says why the server refuses an order action, and offers the ways out. */
export function CommandRefusal({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="block"
      tone="caution"
      title={t('staff.review.notSent')}
      message={t(`staffOrders.refusals.${refusal}`)}
    >
      <Button label={t('common.edit')} onPress={() => navigation.goBack()} />
      <Button
        variant="secondary"
        label={t('staffOrders.backToConsole')}
        onPress={() => navigation.dispatch(StackActions.popTo('StaffConsole'))}
      />
    </EmptyState>
  );
}
