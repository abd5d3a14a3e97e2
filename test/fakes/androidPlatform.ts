import { Platform } from 'react-native';

// Jest's preset runs as iOS. Import this first: libraries read Platform as they load.
Object.defineProperties(Platform, {
  OS: { value: 'android' },
  Version: { value: 34 },
});
