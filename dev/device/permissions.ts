import type { PermissionStatus } from '../../src/services';
import { useDeviceActivity, useDeviceSettings } from './stores';

type PermissionName = 'location' | 'notification';

export function getPermissionStatus(name: PermissionName): PermissionStatus {
  return useDeviceSettings.getState()[`${name}Permission`];
}

/** Prompts as a phone does: only while the permission is undetermined. */
export function requestPermission(name: PermissionName): PermissionStatus {
  if (getPermissionStatus(name) === 'undetermined') {
    useDeviceActivity.setState(({ permissionPrompts }) => ({
      permissionPrompts: [...permissionPrompts, name],
    }));
    useDeviceSettings.setState(({ permissionAnswer }) => ({
      [`${name}Permission`]: permissionAnswer,
    }));
  }
  return getPermissionStatus(name);
}
