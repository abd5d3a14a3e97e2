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

  it('is granted when the user allowed it in the system settings', async () => {
    mockPermission(true);

    expect(await createNativeLocation().getPermissionStatus()).toBe('granted');
  });
});

describe('on iOS', () => {
  it.each([
    ['a denied request', 1, 'denied'],
    ['a timeout', 3, 'granted'],
  ])(
    'reads the permission from %s, without prompting again',
    async (_description, code, expectedStatus) => {
      jest
        .mocked(Geolocation.requestAuthorization)
        .mockResolvedValue('granted');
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
