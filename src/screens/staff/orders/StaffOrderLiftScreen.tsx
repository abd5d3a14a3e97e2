import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  RadioRow,
  Screen,
  Section,
} from '../../../components/common';
import { DistrictPicker } from '../../../components/staff/DistrictPicker';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { getLevelsByDistrict } from '../../../orders/orderCommand';
import { useStaffOrders } from '../../../queries/staffOrders';
import { getDistrictName } from '../../../town/townConfig';
import { OrderSummary } from './OrderSummary';

const LIFT_REASONS = [
  'ended',
  'issuedInError',
] as const satisfies Schemas['OrderLiftReason'][];

export function StaffOrderLiftScreen({
  navigation,
  route,
}: ScreenProps<'StaffOrderLift'>) {
  const { order } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useStaffOrders();
  const [reason, setReason] = useState<Schemas['OrderLiftReason']>('ended');
  const [selectedIds, setSelectedIds] = useState(order.districtIds);
  const [isChecking, setIsChecking] = useState(false);

  const activeOrders = query.data?.items ?? [order];
  const isSameOrder = ({ broadcastId }: Schemas['EvacuationOrder']) =>
    broadcastId === order.broadcastId;
  const activeOrder = activeOrders.find(isSameOrder);
  if (!activeOrder) {
    return (
      <Screen title={t('staffOrders.lift.title')}>
        <EmptyState icon="history" title={t('staffOrders.active.gone')}>
          <Button
            label={t('staffOrders.backToConsole')}
            onPress={() => navigation.popTo('StaffConsole')}
          />
        </EmptyState>
      </Screen>
    );
  }

  // One lifting can end every order for the hazard; a retraction concerns this order only.
  const levels = getLevelsByDistrict(
    reason === 'ended' ? activeOrders : [activeOrder],
    order.hazard,
  );
  const districtIds = selectedIds.filter(id => levels.has(id));
  const hasSeveralLevels = new Set(levels.values()).size > 1;

  function getDistrictLabel(id: string): string {
    const district = getDistrictName(id, language);
    return hasSeveralLevels
      ? t('staffOrders.lift.districtAtLevel', {
          district,
          level: levels.get(id),
        })
      : district;
  }

  /**
   * A retraction whose response was lost may have restored an earlier order,
   * which the same command would retract too. So the order must still be current.
   */
  async function checkIsRetractable(): Promise<boolean> {
    setIsChecking(true);
    const { data, isError } = await query.refetch();
    setIsChecking(false);
    const current = data?.items.find(isSameOrder);
    return (
      !isError && districtIds.every(id => current?.districtIds.includes(id))
    );
  }

  async function openReview() {
    const isValid = reason === 'ended' || (await checkIsRetractable());
    if (isValid && navigation.isFocused()) {
      navigation.navigate('StaffOrderReview', {
        command: {
          kind: 'lift',
          input: { hazard: order.hazard, districtIds, reason },
        },
      });
    }
  }

  return (
    <Screen
      title={t('staffOrders.lift.title')}
      footer={
        <Button
          label={t('staff.editor.review')}
          isDisabled={districtIds.length === 0}
          isBusy={isChecking}
          onPress={() => void openReview()}
        />
      }
    >
      <StaffQueryError query={query} />
      <Card>
        <OrderSummary order={activeOrder} />
      </Card>
      <Section title={t('staffOrders.lift.reason')}>
        <ListGroup role="radiogroup" aria-label={t('staffOrders.lift.reason')}>
          {LIFT_REASONS.map(option => (
            <RadioRow
              key={option}
              title={t(`staffOrders.lift.reasons.${option}`)}
              subtitle={t(`staffOrders.lift.effects.${option}`)}
              isSelected={option === reason}
              onSelect={() => setReason(option)}
            />
          ))}
        </ListGroup>
      </Section>
      <DistrictPicker
        districtIds={[...levels.keys()]}
        getLabel={getDistrictLabel}
        value={districtIds}
        onChange={setSelectedIds}
        error={
          districtIds.length === 0
            ? t('staffOrders.required.districts')
            : undefined
        }
      />
    </Screen>
  );
}
