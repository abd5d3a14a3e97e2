import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { toApiError } from '../../../api/errors';
import {
  Button,
  EmptyState,
  InlineError,
  Screen,
} from '../../../components/common';
import { DistrictPicker } from '../../../components/staff/DistrictPicker';
import { useLanguage } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { ScreenProps } from '../../../navigation/routes';
import { useRenderTemplate } from '../../../queries/broadcastTemplates';
import { useNow } from '../../../utils/useNow';
import { getRefusal } from '../orders/commandFailure';
import { DateTimeField } from './DateTimeField';
import { SheltersField } from './SheltersField';
import {
  createEmptyValues,
  createTemplateFormSchema,
  toTemplateArguments,
  type TemplateFormValues,
} from './templateForm';

/** Collects a template's arguments and passes the rendered text to the broadcast editor. */
export function StaffTemplateFormScreen({
  navigation,
  route,
}: ScreenProps<'StaffTemplateForm'>) {
  const { id, names, parameters } = route.params.template;
  const { t } = useTranslation();
  const language = useLanguage();
  const scrollViewRef = useRef<ScrollView>(null);
  const renderMutation = useRenderTemplate(id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createTemplateFormSchema(parameters)),
    defaultValues: createEmptyValues(useNow()),
  });
  const hasEnd = parameters.includes('endsAt');

  function scrollToTop() {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function renderTemplate(values: TemplateFormValues) {
    renderMutation.mutate(toTemplateArguments(values, parameters), {
      onSuccess: content =>
        navigation.push('StaffBroadcastEditor', { content }),
      onError: scrollToTop,
    });
  }

  function submitForm() {
    void handleSubmit(
      renderTemplate,
      errors => (errors.districtIds ?? errors.shelterIds) && scrollToTop(),
    )();
  }

  function describeFailure(error: Error): string {
    const apiError = toApiError(error);
    const refusal = getRefusal(apiError);
    return refusal
      ? t(`staffOrders.refusals.${refusal}`)
      : getErrorMessage(apiError);
  }

  function describeTimeError(code: string | undefined): string | undefined {
    return code === 'out_of_range'
      ? t('staffOrders.required.endAfterStart')
      : code && t('staffOrders.required.time');
  }

  return (
    <Screen
      title={names[language] ?? id}
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          icon="translate"
          label={t('staffOrders.templates.create')}
          isBusy={renderMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      {renderMutation.error && (
        <InlineError
          title={describeFailure(renderMutation.error)}
          onRetry={submitForm}
        />
      )}
      {parameters.length === 0 && (
        <EmptyState
          icon="task-alt"
          tone="info"
          title={t('staffOrders.templates.noParameters')}
        />
      )}
      {parameters.includes('districtIds') && (
        <Controller
          control={control}
          name="districtIds"
          render={({ field, fieldState }) => (
            <DistrictPicker
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error && t('staffOrders.required.districts')}
            />
          )}
        />
      )}
      {parameters.includes('shelterIds') && (
        <Controller
          control={control}
          name="shelterIds"
          render={({ field, fieldState }) => (
            <SheltersField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error && t('staffOrders.required.shelters')}
            />
          )}
        />
      )}
      {parameters.includes('startsAt') && (
        <Controller
          control={control}
          name="startsAt"
          render={({ field, fieldState }) => (
            <DateTimeField
              hasNowButton={!hasEnd}
              title={
                hasEnd
                  ? t('staffOrders.templates.start')
                  : t('staffOrders.templates.when')
              }
              value={field.value}
              onChange={field.onChange}
              error={describeTimeError(fieldState.error?.message)}
            />
          )}
        />
      )}
      {hasEnd && (
        <Controller
          control={control}
          name="endsAt"
          render={({ field, fieldState }) => (
            <DateTimeField
              title={t('staffOrders.templates.end')}
              value={field.value}
              onChange={field.onChange}
              error={describeTimeError(fieldState.error?.message)}
            />
          )}
        />
      )}
    </Screen>
  );
}
