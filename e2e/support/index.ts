export { expect } from '@playwright/test';

export type { Device, Route } from './device';
export { VIEWPORTS, type DeviceOptions } from './deviceOptions';
export { test } from './fixtures';
export { getSeedFilePath } from './paths';
export type { ScreenState } from './screenCatalogue';
export {
  createIdempotencyParams,
  createStaffApi,
  getData,
  publishBroadcast,
  type StaffApi,
} from './staffApi';
export type { TestServer } from './testServer';
export { getTranslator } from './translation';
