import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffUser } from '../../../api/staffAccounts';
import {
  Badge,
  Button,
  EmptyState,
  FieldError,
  Screen,
  SkeletonCards,
} from '../../../components/common';
import { AccountCard } from '../../../components/staff/AccountCard';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import { getAccountErrorMessage } from '../../../i18n/accountErrorMessage';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useInviteStaffUser,
  useStaffUsers,
} from '../../../queries/staffAccounts';
import { useStaffUser } from '../../../queries/staffSession';
import { InvitationResult } from './InvitationResult';
import { RolePicker } from './RolePicker';
import { type UserChange, UserChangeDialog } from './UserChangeDialog';
import { getUserStatus, statusTones } from './userStatus';

export function StaffUserScreen({ route }: ScreenProps<'StaffUser'>) {
  const { t } = useTranslation();
  const query = useStaffUsers();
  const user = query.data?.find(({ uid }) => uid === route.params.userId);

  return (
    <Screen title={t('staffAccounts.user.title')} onRefresh={query.refetch}>
      <StaffQueryError query={query} />
      {query.isPending && <SkeletonCards count={2} />}
      {query.isSuccess && !user && (
        <EmptyState icon="person-off" title={t('common.errors.notFound')} />
      )}
      {user && <UserDetails user={user} />}
    </Screen>
  );
}

function UserDetails({ user }: { user: StaffUser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useStaffUser()?.email === user.email;
  const [change, setChange] = useState<UserChange>();
  const status = getUserStatus(user);
  const statusChange = user.isActive ? 'deactivate' : 'reactivate';

  function handleSaved() {
    setChange(undefined);
    // The only change to one's own account is a demotion, which ends access to these screens.
    if (isCurrentUser) {
      navigation.dispatch(StackActions.popTo('StaffConsole'));
    }
  }

  return (
    <>
      <AccountCard user={user}>
        <Badge
          tone={statusTones[status]}
          label={t(`staffAccounts.statuses.${status}`)}
        />
        {isCurrentUser && <Badge label={t('staffAccounts.you')} />}
      </AccountCard>
      {status === 'invited' && <ResendInvitation user={user} />}
      <RolePicker
        value={user.role}
        onChange={role => setChange(role === 'admin' ? 'promote' : 'demote')}
      />
      {!isCurrentUser && (
        <Button
          variant={user.isActive ? 'dangerSecondary' : 'secondary'}
          icon={user.isActive ? 'block' : 'restore'}
          label={t(`staffAccounts.changes.${statusChange}.confirm`)}
          onPress={() => setChange(statusChange)}
        />
      )}
      {change && (
        <UserChangeDialog
          user={user}
          change={change}
          onSaved={handleSaved}
          onCancel={() => setChange(undefined)}
        />
      )}
    </>
  );
}

function ResendInvitation({ user: { email, role } }: { user: StaffUser }) {
  const { t } = useTranslation();
  const invite = useInviteStaffUser();

  if (invite.data) {
    return <InvitationResult {...invite.data} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('staffAccounts.invite.resend')}
        isBusy={invite.isPending}
        onPress={() => invite.mutate({ email, role })}
      />
      {invite.error && (
        <FieldError message={getAccountErrorMessage(invite.error)} />
      )}
    </>
  );
}
