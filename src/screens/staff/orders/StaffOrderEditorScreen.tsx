import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Button,
  Card,
  ChipSelect,
  FieldError,
  Screen,
  Section,
} from '../../../components/common';
import { DistrictPicker } from '../../../components/staff/DistrictPicker';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import {
  EARTHQUAKE_ORDER_LEVEL,
  getLevelsByDistrict,
  listOrderLevels,
} from '../../../orders/orderCommand';
import { useShelters } from '../../../queries/shelters';
import { useStaffOrders } from '../../../queries/staffOrders';
import { shelterHazards } from '../../../shelters/shelterFilters';
import { formatDistrictNames } from '../../../town/townConfig';
import { LevelPicker } from './LevelPicker';
import {
  buildOrderCommand,
  isLowering,
  listSheltersToOffer,
  orderFormSchema,
  type OrderFormValues,
} from './orderForm';
import { OrderSummary } from './OrderSummary';
import { SheltersToOpenSection } from './SheltersToOpenSection';

const VALIDATE = { shouldValidate: true };

/** Composes a new order or, given an active one, raises or lowers it. */
export function StaffOrderEditorScreen({
  navigation,
  route,
}: ScreenProps<'StaffOrderEditor'>) {
  const changedOrder = route.params?.order;
  const { t } = useTranslation();
  const language = useLanguage();
  const scrollViewRef = useRef<ScrollView>(null);
  const activeOrders = useStaffOrders().data?.items ?? [];
  const { shelters } = useShelters();
  const { control, formState, handleSubmit, setValue } =
    useForm<OrderFormValues>({
      resolver: zodResolver(orderFormSchema),
      defaultValues: {
        hazard: changedOrder?.hazard,
        districtIds: changedOrder?.districtIds ?? [],
        shelterIds: [],
      },
    });
  const {
    level,
    hazard,
    districtIds = [],
    shelterIds = [],
  } = useWatch({ control });
  const errors = formState.isSubmitted ? formState.errors : {};

  const levelLabel = changedOrder
    ? t('staffOrders.editor.newLevel')
    : t('staffOrders.editor.level');
  const isIssuing = !isLowering(level, changedOrder);
  const activeLevels = getLevelsByDistrict(activeOrders, hazard);
  const unchangedDistrictIds = districtIds.filter(
    id =>
      isIssuing && level !== undefined && (activeLevels.get(id) ?? 0) >= level,
  );

  function selectHazard(selected: Schemas['Hazard']) {
    setValue('hazard', selected, VALIDATE);
    if (selected === 'earthquake') {
      setValue('level', EARTHQUAKE_ORDER_LEVEL, VALIDATE);
    }
  }

  function openReview(values: OrderFormValues) {
    // A shelter that was chosen for another hazard is no longer shown, so it must not open.
    const offeredIds = listSheltersToOffer(shelters, values.hazard, []).map(
      ({ id }) => id,
    );
    const visibleShelterIds = values.shelterIds.filter(id =>
      offeredIds.includes(id),
    );
    navigation.navigate('StaffOrderReview', {
      command: buildOrderCommand(
        { ...values, shelterIds: visibleShelterIds },
        changedOrder,
      ),
    });
  }

  function submitForm() {
    void handleSubmit(openReview, () =>
      scrollViewRef.current?.scrollTo({ y: 0 }),
    )();
  }

  return (
    <Screen
      title={
        changedOrder
          ? t('staffOrders.editor.changeTitle')
          : t('staffOrders.editor.issueTitle')
      }
      scrollViewRef={scrollViewRef}
      footer={<Button label={t('staff.editor.review')} onPress={submitForm} />}
    >
      {changedOrder && (
        <Card>
          <OrderSummary order={changedOrder} />
        </Card>
      )}
      <Section
        title={levelLabel}
        note={
          hazard === 'earthquake'
            ? t('staffOrders.editor.earthquakeLevel')
            : undefined
        }
      >
        <FieldError message={errors.level && t('staffOrders.required.level')} />
        <LevelPicker
          label={levelLabel}
          value={level}
          enabledLevels={listOrderLevels(hazard).filter(
            option => option !== changedOrder?.level,
          )}
          onChange={selected => setValue('level', selected, VALIDATE)}
        />
      </Section>
      {!changedOrder && (
        <Section title={t('staffOrders.editor.hazard')}>
          <FieldError
            message={errors.hazard && t('staffOrders.required.hazard')}
          />
          <ChipSelect
            label={t('staffOrders.editor.hazard')}
            options={shelterHazards.map(value => ({
              value,
              label: t(`common.hazards.${value}`),
              icon: value,
            }))}
            value={hazard}
            onChange={selected => selected && selectHazard(selected)}
          />
        </Section>
      )}
      <DistrictPicker
        districtIds={changedOrder?.districtIds}
        value={districtIds}
        onChange={selected => setValue('districtIds', selected, VALIDATE)}
        error={errors.districtIds && t('staffOrders.required.districts')}
        note={
          unchangedDistrictIds.length > 0
            ? t('staffOrders.editor.unchangedDistricts', {
                districts: formatDistrictNames(unchangedDistrictIds, language),
              })
            : undefined
        }
      />
      {isIssuing && (
        <SheltersToOpenSection
          hazard={hazard}
          districtIds={districtIds}
          activeOrders={activeOrders}
          value={shelterIds}
          onChange={selected => setValue('shelterIds', selected)}
        />
      )}
    </Screen>
  );
}
