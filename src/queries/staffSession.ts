import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  createSession,
  deleteSession,
  fetchSessionUser,
} from '../api/staffSession';
import type { Schemas } from '../api/types';
import { useServices } from '../services';
import {
  endStaffSession,
  restoreStaffSession,
  startStaffSession,
  useStaffSessionStore,
} from '../stores/staffSessionStore';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** Returns the session's status. The first call reads secure storage, which residents never need. */
export function useStaffSessionStatus() {
  const { secureStorage } = useServices();
  const status = useStaffSessionStore(state => state.status);

  useEffect(() => {
    if (status === 'unknown') {
      void restoreStaffSession(secureStorage);
    }
  }, [status, secureStorage]);

  return status;
}

/** Returns the signed-in user: as stored at sign-in, until the server reports a change. */
export function useStaffUser(): Pick<
  Schemas['StaffUser'],
  'email' | 'role'
> | null {
  const session = useStaffSessionStore(state => state.session);
  const { data: user } = useQuery({
    queryKey: queryKeys.staff('users', 'current', session?.email),
    queryFn: fetchSessionUser,
  });
  return user ?? session;
}

export function useSignIn() {
  const { secureStorage } = useServices();

  return useMutation({
    mutationFn: async (credentials: { email: string; password: string }) => {
      const { deviceToken } = useStaffSessionStore.getState().session ?? {};
      const session = await createSession({ ...credentials, deviceToken });
      await startStaffSession(secureStorage, session);
      void queryClient.invalidateQueries({ queryKey: queryKeys.allStaff });
    },
    // The mutation cache would otherwise keep the password in memory.
    gcTime: 0,
  });
}

/** Revokes the session. The token is erased even when the server is unreachable. */
export function useSignOut() {
  const { secureStorage } = useServices();

  return useMutation({
    mutationFn: deleteSession,
    onSettled: async () => {
      await endStaffSession(secureStorage);
      queryClient.removeQueries({ queryKey: queryKeys.allStaff });
    },
  });
}
