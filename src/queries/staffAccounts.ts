import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import {
  changePassword,
  confirmPasswordReset,
  fetchStaffUsers,
  inviteStaffUser,
  requestPasswordReset,
  updateStaffUser,
} from '../api/staffAccounts';
import type { Schemas } from '../api/types';
import { withIdempotencyKey } from '../stores/idempotencyStore';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const staffUsersQuery = queryOptions({
  queryKey: queryKeys.staff('users', 'list'),
  queryFn: fetchStaffUsers,
});

export function useStaffUsers() {
  return useQuery(staffUsersQuery);
}

export function useInviteStaffUser() {
  return useMutation({
    mutationFn: (invitation: Schemas['StaffInvitation']) =>
      withIdempotencyKey('staffInvitation', invitation, key =>
        inviteStaffUser(invitation, key),
      ),
    onSettled: refetchUsers,
  });
}

export function useUpdateStaffUser() {
  return useMutation({
    mutationFn: updateStaffUser,
    onSuccess: saved =>
      queryClient.setQueryData(staffUsersQuery.queryKey, users =>
        users?.map(user => (user.uid === saved.uid ? saved : user)),
      ),
    onSettled: refetchUsers,
  });
}

/** `gcTime: 0` keeps the passwords out of the mutation cache. */
export function useChangePassword() {
  return useMutation({ mutationFn: changePassword, gcTime: 0 });
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

/** `gcTime: 0` keeps the password out of the mutation cache. */
export function useConfirmPasswordReset() {
  return useMutation({ mutationFn: confirmPasswordReset, gcTime: 0 });
}

/** Also refetches the signed-in user, whose own role may have changed. */
function refetchUsers(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.staff('users') });
}
