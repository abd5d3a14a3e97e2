import { useMutation } from '@tanstack/react-query';

import { toApiError } from '../../../api/errors';
import { ConfirmDialog, Notice } from '../../../components/common';
import { getErrorMessage } from '../../../i18n/errorMessages';

interface RemovalDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  remove: () => Promise<unknown>;
  onRemoved?: () => void;
  onClose: () => void;
}

/** Confirms a destructive request. After a failure it stays open, so confirming again retries. */
export function RemovalDialog({
  remove,
  onRemoved,
  onClose,
  ...texts
}: RemovalDialogProps) {
  const removal = useMutation({
    mutationFn: remove,
    onSuccess: () => {
      onClose();
      onRemoved?.();
    },
    onError: error => {
      // A dialog would cover the sign-in form.
      if (toApiError(error).status === 401) {
        onClose();
      }
    },
  });

  return (
    <ConfirmDialog
      {...texts}
      isVisible
      isDestructive
      isBusy={removal.isPending}
      onConfirm={() => removal.mutate()}
      onCancel={onClose}
    >
      {removal.error && (
        <Notice
          isAlert
          tone="emergency"
          message={getErrorMessage(toApiError(removal.error))}
        />
      )}
    </ConfirmDialog>
  );
}
