import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StaffUser } from '../../../api/staffAccounts';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SkeletonCards,
} from '../../../components/common';
import { roleIcons } from '../../../components/staff/AccountCard';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import type { ScreenProps } from '../../../navigation/routes';
import { useStaffUsers } from '../../../queries/staffAccounts';
import { useStaffUser } from '../../../queries/staffSession';
import { getUserStatus, statusTones, userStatuses } from './userStatus';

export function StaffUsersScreen({ navigation }: ScreenProps<'StaffUsers'>) {
  const { t } = useTranslation();
  const query = useStaffUsers();
  const sections = userStatuses
    .map(status => ({
      status,
      users: query.data?.filter(user => getUserStatus(user) === status) ?? [],
    }))
    .filter(({ users }) => users.length > 0);

  return (
    <Screen
      title={t('staff.console.staffAccounts')}
      asOf={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="person-add"
          label={t('staffAccounts.invite.title')}
          onPress={() => navigation.navigate('StaffUserInvite')}
        />
      }
    >
      <StaffQueryError query={query} />
      {query.isPending && <SkeletonCards count={3} />}
      {sections.map(({ status, users }) => (
        <Section key={status} title={t(`staffAccounts.statuses.${status}`)}>
          <ListGroup>
            {users.map(user => (
              <UserRow key={user.uid} user={user} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

function UserRow({ user }: { user: StaffUser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useStaffUser()?.email === user.email;
  const roleName = t(`staffAccounts.roles.${user.role}.name`);

  return (
    <ListRow
      icon={roleIcons[user.role]}
      iconTone={statusTones[getUserStatus(user)]}
      title={user.email}
      titleLanguage="en"
      subtitle={
        isCurrentUser ? `${roleName} · ${t('staffAccounts.you')}` : roleName
      }
      onPress={() => navigation.navigate('StaffUser', { userId: user.uid })}
    />
  );
}
