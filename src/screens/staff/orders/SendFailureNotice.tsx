import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../../api/errors';
import { Notice } from '../../../components/common';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { isOutcomeUnknown, isReviewOutdated } from './commandFailure';

export function SendFailureNotice({ error }: { error: ApiError }) {
  const { t } = useTranslation();

  if (isOutcomeUnknown(error)) {
    return (
      <Notice
        isAlert
        tone="emergency"
        title={t('staffOrders.review.unconfirmed')}
        message={t('staffOrders.review.retryIsSafe')}
      />
    );
  }
  return (
    <Notice
      isAlert
      tone="emergency"
      title={t('staffOrders.review.notSent')}
      message={
        isReviewOutdated(error)
          ? t('staffOrders.review.conflict')
          : getErrorMessage(error)
      }
    />
  );
}
