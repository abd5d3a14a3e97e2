import type { PermissionStatus } from './permissionStatus';

export interface Coordinates {
  latitude: number;
  longitude: number;
  /** Radius of the uncertainty, in metres. */
  accuracy?: number;
}

export interface LocationService {
  /** Reads the permission without prompting. */
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Rejects when the permission is missing or no fix arrives in time. */
  getCurrentPosition: () => Promise<Coordinates>;
}
