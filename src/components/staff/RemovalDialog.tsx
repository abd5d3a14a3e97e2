import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { toApiError } from '../../api/errors';
import { getWriteErrorMessage } from '../../i18n/writeErrorMessage';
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
  message,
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
  });
  const errorMessage =
    removal.error && getWriteErrorMessage(toApiError(removal.error));

  return (
    <ConfirmDialog
      {...texts}
      // With large text, the message would push the error out of view.
      message={errorMessage ? undefined : message}
      isVisible
      isDestructive
      isBusy={removal.isPending}
      onConfirm={() => removal.mutate()}
      onCancel={onClose}
    >
      {errorMessage && (
        <Notice isAlert tone="emergency" message={errorMessage} />
      )}
      {children}
    </ConfirmDialog>
  );
}
