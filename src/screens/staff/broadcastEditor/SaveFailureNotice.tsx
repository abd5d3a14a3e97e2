import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import type { LocalDraft } from '../../../broadcastEditing/localDraftStore';
import { Notice } from '../../../components/common';
import { getWriteErrorMessage } from '../../../i18n/writeErrorMessage';

interface SaveFailureNoticeProps {
  draft: LocalDraft;
  error: Error;
}

export function SaveFailureNotice({ draft, error }: SaveFailureNoticeProps) {
  const { t } = useTranslation();

  return (
    <Notice
      isAlert
      tone="emergency"
      title={getWriteErrorMessage(toApiError(error))}
      message={t(
        draft.unconfirmedAttempts.length > 0
          ? 'staff.problem.unconfirmed'
          : 'staff.problem.notSaved',
      )}
    />
  );
}
