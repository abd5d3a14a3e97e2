import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { toApiError } from '../../../api/errors';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  showToast,
  SkeletonCards,
} from '../../../components/common';
import { LanguageTexts } from '../../../components/staff/LanguageTexts';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { languages } from '../../../i18n/languages';
import type { ScreenProps } from '../../../navigation/routes';
import { getCommandEffect } from '../../../orders/orderCommand';
import {
  useOrderPreview,
  useSendOrderCommand,
} from '../../../queries/staffOrders';
import { useIsLargeText } from '../../../theme';
import { CommandEffects } from './CommandEffects';
import {
  getRefusal,
  isOutcomeUnknown,
  isReviewOutdated,
} from './commandFailure';
import { SendCommandButton } from './SendCommandButton';
import { SendFailureNotice } from './SendFailureNotice';

/** Shows the server's text for an order action, and sends the action. */
export function StaffOrderReviewScreen({
  navigation,
  route,
}: ScreenProps<'StaffOrderReview'>) {
  const { command } = route.params;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);
  const previewQuery = useOrderPreview(command);
  const sendMutation = useSendOrderCommand(command);

  const title = t('staffOrders.review.title');
  const effect = getCommandEffect(command);
  const sendError = sendMutation.error && toApiError(sendMutation.error);
  const refusal =
    previewQuery.error && getRefusal(toApiError(previewQuery.error));

  async function sendCommand(revision: number) {
    try {
      await sendMutation.mutateAsync(revision);
    } catch (error) {
      handleSendError(error);
      return;
    }
    showToast(t(`staffOrders.review.sent.${effect}`), 'success');
    if (navigation.isFocused()) {
      navigation.popTo('StaffConsole');
    }
  }

  function handleSendError(error: unknown) {
    if (!navigation.isFocused()) {
      showToast(t('staffOrders.review.unconfirmed'), 'error');
      return;
    }
    scrollViewRef.current?.scrollTo({ y: 0 });
    if (isReviewOutdated(toApiError(error))) {
      void previewQuery.refetch();
    }
  }

  if (refusal) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="block"
          tone="caution"
          title={t('staffOrders.review.notSent')}
          message={t(`staffOrders.refusals.${refusal}`)}
        >
          <Button
            label={t('common.edit')}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant="secondary"
            label={t('staffOrders.backToConsole')}
            onPress={() => navigation.popTo('StaffConsole')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (!previewQuery.isSuccess || previewQuery.isFetching) {
    return (
      <Screen title={title}>
        {sendError && (
          <Notice tone="emergency" title={t('staffOrders.review.notSent')} />
        )}
        {previewQuery.isError ? (
          <StaffQueryError query={previewQuery} />
        ) : (
          <SkeletonCards />
        )}
      </Screen>
    );
  }

  const { broadcasts, notifications, revision } = previewQuery.data;
  return (
    <Screen
      title={title}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {!isLargeText && <CommandEffects command={command} />}
          <SendCommandButton
            command={command}
            isRetry={sendError !== null && isOutcomeUnknown(sendError)}
            isBusy={sendMutation.isPending || sendMutation.isSuccess}
            onPress={() => void sendCommand(revision)}
          />
        </>
      }
    >
      {sendError && <SendFailureNotice error={sendError} />}
      {!sendError && languages.every(language => broadcasts[language]) && (
        <Notice tone="success" title={t('staffOrders.review.complete')} />
      )}
      <LanguageTexts broadcasts={broadcasts} notifications={notifications} />
      {isLargeText && <CommandEffects command={command} />}
    </Screen>
  );
}
