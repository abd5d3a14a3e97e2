import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Screen,
  showToast,
} from '../../../components/common';
import { AccountCard } from '../../../components/staff/AccountCard';
import type { ScreenProps } from '../../../navigation/routes';
import { useSignOut, useStaffUser } from '../../../queries/staffSession';

export function StaffAccountScreen({
  navigation,
}: ScreenProps<'StaffAccount'>) {
  const { t } = useTranslation();
  const user = useStaffUser();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  // Signing out unmounts this screen, which would discard the callbacks of `mutate`.
  async function handleSignOut() {
    // The token is erased even when the request fails.
    await signOut.mutateAsync().catch(() => null);
    navigation.popToTop();
    showToast(t('staffAccounts.account.signedOut'));
  }

  return (
    <Screen title={t('staff.console.account')}>
      {user && <AccountCard user={user} />}
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title={t('staffAccounts.password.change')}
          onPress={() => navigation.navigate('StaffPasswordChange')}
        />
      </ListGroup>
      <Button
        variant="dangerSecondary"
        icon="logout"
        label={t('staffAccounts.account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('staffAccounts.account.signOutTitle')}
        message={t('staffAccounts.account.signOutMessage')}
        confirmLabel={t('staffAccounts.account.signOut')}
        isBusy={signOut.isPending}
        onConfirm={() => void handleSignOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
