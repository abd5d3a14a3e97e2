import { useTranslation } from 'react-i18next';

import { Notice } from '../common';

interface SendFailureNoticeProps {
  /** Whether any attempt so far may have reached residents. */
  isUnconfirmed: boolean;
  /** Why the last attempt failed. */
  reason?: string;
}

export function SendFailureNotice({
  isUnconfirmed,
  reason,
}: SendFailureNoticeProps) {
  const { t } = useTranslation();
  const sentences = [
    reason,
    isUnconfirmed && t('staffOrders.review.retryIsSafe'),
  ];

  return (
    <Notice
      isAlert
      tone="emergency"
      title={
        isUnconfirmed
          ? t('staffOrders.review.unconfirmed')
          : t('staffOrders.review.notSent')
      }
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
