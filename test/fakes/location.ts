import type {
  Coordinates,
  LocationService,
  PermissionStatus,
} from '../../src/services';

export interface FakeLocation extends LocationService {
  permissionStatus: PermissionStatus;
  /** Null simulates a device that gets no fix. */
  position: Coordinates | null;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permissionStatus: 'undetermined',
    position: null,
    getPermissionStatus: async () => location.permissionStatus,
    async requestPermission() {
      if (location.permissionStatus === 'undetermined') {
        location.permissionStatus = 'granted';
      }
      return location.permissionStatus;
    },
    async getCurrentPosition() {
      if (location.permissionStatus !== 'granted' || !location.position) {
        throw new Error('No position is available');
      }
      return location.position;
    },
  };
  return location;
}
