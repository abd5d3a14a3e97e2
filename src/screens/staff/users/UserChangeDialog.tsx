import { useTranslation } from 'react-i18next';

import type { StaffUser } from '../../../api/staffAccounts';
import {
  ConfirmDialog,
  FieldError,
  showToast,
} from '../../../components/common';
import { getAccountErrorMessage } from '../../../i18n/accountErrorMessage';
import { useUpdateStaffUser } from '../../../queries/staffAccounts';

const changedFields = {
  promote: { role: 'admin' },
  demote: { role: 'editor' },
  deactivate: { isActive: false },
  reactivate: { isActive: true },
} satisfies Record<string, Partial<StaffUser>>;

export type UserChange = keyof typeof changedFields;

interface UserChangeDialogProps {
  user: StaffUser;
  change: UserChange;
  onSaved: () => void;
  onCancel: () => void;
}

/** States the effect of `change` and saves it once confirmed. */
export function UserChangeDialog({
  user,
  change,
  onSaved,
  onCancel,
}: UserChangeDialogProps) {
  const { t } = useTranslation();
  const updateUser = useUpdateStaffUser();

  function handleSaved() {
    showToast(t('staffAccounts.user.saved'));
    onSaved();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive={change === 'deactivate'}
      title={t(`staffAccounts.changes.${change}.title`)}
      // With large text, an error below the message would be out of view.
      message={
        updateUser.isError
          ? undefined
          : t(`staffAccounts.changes.${change}.message`, { email: user.email })
      }
      confirmLabel={t(`staffAccounts.changes.${change}.confirm`)}
      isBusy={updateUser.isPending}
      onConfirm={() =>
        updateUser.mutate(
          { ...user, ...changedFields[change] },
          { onSuccess: handleSaved },
        )
      }
      onCancel={onCancel}
    >
      {updateUser.error && (
        <FieldError message={getAccountErrorMessage(updateUser.error)} />
      )}
    </ConfirmDialog>
  );
}
