import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { toApiError } from '../../api/errors';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ConfirmDialog, Notice } from '../common';

interface RemovalDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  sendRequest: () => Promise<unknown>;
  onRemoved?: () => void;
  onClose: () => void;
}

/** Confirms a destructive request. After a failure it stays open, so confirming again retries. */
export function RemovalDialog({
  sendRequest,
  onRemoved,
  onClose,
  children,
  ...texts
}: RemovalDialogProps) {
  const removal = useMutation({
    mutationFn: sendRequest,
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
      {children}
    </ConfirmDialog>
  );
}
