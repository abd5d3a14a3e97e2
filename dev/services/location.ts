import type { LocationService } from '../../src/services';
import { getPermissionStatus, requestPermission } from '../device/permissions';
import { useDeviceSettings } from '../device/stores';

export function createBrowserLocation(): LocationService {
  return {
    getPermissionStatus: async () => getPermissionStatus('location'),
    requestPermission: async () => requestPermission('location'),
    async getCurrentPosition() {
      const { locationPermission, position } = useDeviceSettings.getState();
      if (locationPermission !== 'granted' || !position) {
        throw new Error('No position is available');
      }
      return position;
    },
  };
}
