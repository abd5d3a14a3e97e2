import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { createNativeLocation } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(async () => 'granted'),
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => {
    const items = new Map<string, string>();
    return {
      getItem: async (key: string) => items.get(key) ?? null,
      setItem: async (key: string, value: string) => items.set(key, value),
    };
  },
}));

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  function mockPermission(isGranted: boolean) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
  }

  it('is undetermined before the first request', async () => {
    mockPermission(false);

    expect(await createNativeLocation().getPermissionStatus()).toBe(
      'undetermined',
    );
  });

  it('is denied after a refused request', async () => {
    mockPermission(false);
    const location = createNativeLocation();

    await location.requestPermission();

    expect(await location.getPermissionStatus()).toBe('denied');
  });

  it('is undetermined again after a one-time grant has expired', async () => {
    mockPermission(true);
    const location = createNativeLocation();
    await location.requestPermission();

    mockPermission(false);

    expect(await location.getPermissionStatus()).toBe('undetermined');
  });

  it('is granted when the user allowed it in the system settings', async () => {
    mockPermission(true);

    expect(await createNativeLocation().getPermissionStatus()).toBe('granted');
  });
});

describe('on iOS', () => {
  const DENIED_CODE = 1;
  const TIMEOUT_CODE = 3;

  it.each([
    ['granted', TIMEOUT_CODE, 'granted'],
    ['granted', DENIED_CODE, 'undetermined'],
    ['denied', DENIED_CODE, 'denied'],
    ['denied', TIMEOUT_CODE, 'granted'],
    ['restricted', DENIED_CODE, 'denied'],
    ['disabled', DENIED_CODE, 'undetermined'],
  ] as const)(
    'after the answer "%s" reads error code %d as %s, without prompting again',
    async (answer, code, expectedStatus) => {
      jest.mocked(Geolocation.requestAuthorization).mockResolvedValue(answer);
      jest
        .mocked(Geolocation.getCurrentPosition)
        .mockImplementation((_onSuccess, onError) =>
          onError?.({ code, message: '' }),
        );
      const location = createNativeLocation();
      await location.requestPermission();

      const status = await location.getPermissionStatus();

      expect(status).toBe(expectedStatus);
      expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
    },
  );
});
