import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, toApiError } from '../../../api/errors';
import { isOutcomeUnknown } from '../../../api/writeOutcome';
import {
  Notice,
  Screen,
  showToast,
  SkeletonCards,
} from '../../../components/common';
import { LanguageTexts } from '../../../components/staff/LanguageTexts';
import { ReviewScreen } from '../../../components/staff/ReviewScreen';
import { SendButton } from '../../../components/staff/SendButton';
import { SendEffects } from '../../../components/staff/SendEffects';
import { SendFailureNotice } from '../../../components/staff/SendFailureNotice';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { languages } from '../../../i18n/languages';
import { getWriteErrorMessage } from '../../../i18n/writeErrorMessage';
import type { ScreenProps } from '../../../navigation/routes';
import { getCommandEffect } from '../../../orders/orderCommand';
import {
  useOrderPreview,
  useSendOrderCommand,
} from '../../../queries/staffOrders';
import { getRefusal, isReviewOutdated } from './commandFailure';
import { CommandRefusal } from './CommandRefusal';

/** Shows the server's text for an order action, and sends the action. */
export function StaffOrderReviewScreen({
  navigation,
  route,
}: ScreenProps<'StaffOrderReview'>) {
  const { command } = route.params;
  const { t } = useTranslation();
  const previewQuery = useOrderPreview(command);
  const sendMutation = useSendOrderCommand(command);
  // A retry that is refused before its key is looked up, as with a 401, settles nothing.
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  const effect = getCommandEffect(command);
  const sendError = sendMutation.error && toApiError(sendMutation.error);
  const refusal =
    previewQuery.error && getRefusal(toApiError(previewQuery.error));

  async function sendCommand(revision: number) {
    try {
      await sendMutation.mutateAsync(revision);
    } catch (error) {
      handleSendError(toApiError(error));
      return;
    }
    showToast(t(`staffOrders.review.sent.${effect}`));
    if (navigation.isFocused()) {
      navigation.popTo('StaffConsole');
    }
  }

  function handleSendError(error: ApiError) {
    if (!navigation.isFocused()) {
      showToast(t('staff.review.unconfirmed'), 'error');
    } else if (isOutcomeUnknown(error)) {
      setIsUnconfirmed(true);
    } else if (isReviewOutdated(error)) {
      setIsUnconfirmed(false);
      void previewQuery.refetch();
    }
  }

  const failureNotice = sendError && (
    <SendFailureNotice
      isUnconfirmed={isUnconfirmed}
      reason={
        isReviewOutdated(sendError)
          ? t('staffOrders.review.conflict')
          : getWriteErrorMessage(sendError)
      }
    />
  );

  if (refusal) {
    return (
      <Screen title={t('staff.review.title')}>
        <CommandRefusal refusal={refusal} />
      </Screen>
    );
  }
  if (!previewQuery.isSuccess || previewQuery.isFetching) {
    return (
      <Screen title={t('staff.review.title')}>
        {failureNotice}
        {previewQuery.isError ? (
          <StaffQueryError
            query={previewQuery}
            message={sendError ? undefined : t('staff.review.notSent')}
          />
        ) : (
          <SkeletonCards />
        )}
      </Screen>
    );
  }

  const { broadcasts, notifications, revision } = previewQuery.data;
  return (
    <ReviewScreen
      sendError={sendMutation.error}
      effects={
        <SendEffects
          isPushed
          openedShelterCount={
            command.kind === 'issue' ? command.input.shelterIds.length : 0
          }
        />
      }
      sendButton={
        <SendButton
          label={t(`staffOrders.review.submit.${effect}`, {
            level: command.kind === 'lift' ? undefined : command.input.level,
          })}
          isEmergency={effect !== 'ended'}
          isRetry={isUnconfirmed}
          isBusy={sendMutation.isPending || sendMutation.isSuccess}
          onPress={() => void sendCommand(revision)}
        />
      }
    >
      {failureNotice}
      {!sendError && languages.every(language => broadcasts[language]) && (
        <Notice tone="success" title={t('staff.review.complete')} />
      )}
      <LanguageTexts broadcasts={broadcasts} notifications={notifications} />
    </ReviewScreen>
  );
}
