import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type PositionError,
} from 'react-native-geolocation-service';

import type { Coordinates, LocationService } from '../location';

const PERMISSION_DENIED_CODE: PositionError.PERMISSION_DENIED = 1;
const HAS_REQUESTED_KEY = 'hasRequestedPermission';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  // Without a network, the first satellite fix takes this long.
  timeout: 45_000,
  maximumAge: 15_000,
  // Android would otherwise ask to turn location on, at every request.
  showLocationDialog: false,
  forceRequestLocation: true,
};

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ latitude, longitude, accuracy }),
      ({ code, message }) =>
        reject(new Error(`location error ${code}: ${message}`)),
      POSITION_OPTIONS,
    );
  });
}

/** The library reads iOS's authorisation only by prompting, but a denied request fails at once. */
function checkIosPermission(): Promise<boolean> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      () => resolve(true),
      ({ code }: GeoError) => resolve(code !== PERMISSION_DENIED_CODE),
      { timeout: 1_000 },
    );
  });
}

/** Approximate location is enough: Android grants it with precise location too. */
function checkAndroidPermission(): Promise<boolean> {
  return PermissionsAndroid.check(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
}

async function promptForPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return checkAndroidPermission();
}

export function createNativeLocation(): LocationService {
  // Neither platform's check tells "not asked yet" from "denied", so the request is recorded.
  const storage = createAsyncStorage('location');
  return {
    async getPermissionStatus() {
      if (Platform.OS === 'android' && (await checkAndroidPermission())) {
        return 'granted';
      }
      if ((await storage.getItem(HAS_REQUESTED_KEY)) === null) {
        return 'undetermined';
      }
      return Platform.OS === 'ios' && (await checkIosPermission())
        ? 'granted'
        : 'denied';
    },
    async requestPermission() {
      const isGranted = await promptForPermission();
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
      return isGranted ? 'granted' : 'denied';
    },
    getCurrentPosition,
  };
}
