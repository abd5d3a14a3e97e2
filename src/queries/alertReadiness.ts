import { useMutation, useQuery } from '@tanstack/react-query';

import { registerDevice } from '../notifications/registration';
import { useServices } from '../services';
import { queryClient } from './queryClient';

const permissionKey = ['device', 'notificationPermission'];
const batteryKey = ['device', 'batteryRestriction'];

// These queries refetch when the app regains focus, as it does after the system settings.

export function useNotificationPermission() {
  const { push } = useServices();
  return useQuery({
    queryKey: permissionKey,
    queryFn: push.getPermissionStatus,
  });
}

export function useBatteryRestriction() {
  const { backgroundTasks } = useServices();
  return useQuery({
    queryKey: batteryKey,
    queryFn: backgroundTasks.isBatteryRestricted,
  });
}

export function useRegisterDevice() {
  const services = useServices();
  return useMutation({
    mutationFn: () => registerDevice(services),
    onSuccess: status => queryClient.setQueryData(permissionKey, status),
  });
}

export function useOpenBatterySettings() {
  const { backgroundTasks } = useServices();
  return useMutation({
    mutationFn: () => backgroundTasks.openBatterySettings(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: batteryKey }),
  });
}
