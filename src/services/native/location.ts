import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type PositionError,
} from 'react-native-geolocation-service';

import type { Coordinates, LocationService } from '../location';

const PERMISSION_DENIED_CODE: PositionError.PERMISSION_DENIED = 1;
const LAST_ANSWER_KEY = 'lastPermissionAnswer';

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

/** `disabled` means that iOS showed no prompt, because Location Services is off. */
async function promptForPermission(): Promise<
  'granted' | 'denied' | 'disabled'
> {
  if (Platform.OS === 'ios') {
    const result = await Geolocation.requestAuthorization('whenInUse');
    return result === 'restricted' ? 'denied' : result;
  }
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return (await checkAndroidPermission()) ? 'granted' : 'denied';
}

export function createNativeLocation(): LocationService {
  // Neither platform's check tells "not asked yet" from "denied", so the answer is recorded.
  const storage = createAsyncStorage('location');
  return {
    async getPermissionStatus() {
      const lastAnswer = await storage.getItem(LAST_ANSWER_KEY);
      const isGranted =
        Platform.OS === 'android'
          ? await checkAndroidPermission()
          : lastAnswer !== null && (await checkIosPermission());
      if (isGranted) {
        return 'granted';
      }
      // A one-time or unused grant expires, and the system then prompts again.
      return lastAnswer === 'denied' ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      const answer = await promptForPermission();
      // Until iOS has prompted, its settings have no location entry for the app.
      if (answer === 'disabled') {
        return 'denied';
      }
      await storage.setItem(LAST_ANSWER_KEY, answer);
      return answer;
    },
    getCurrentPosition,
  };
}
