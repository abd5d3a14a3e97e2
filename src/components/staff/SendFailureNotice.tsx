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
  const sentences = [isUnconfirmed && t('staff.review.retryIsSafe'), reason];

  return (
    <Notice
      isAlert
      tone="emergency"
      title={
        isUnconfirmed
          ? t('staff.review.unconfirmed')
          : t('staff.review.notSent')
      }
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
