import { test as base, type BrowserContext } from '@playwright/test';

import { Device } from './device';
import { toContextOptions, type DeviceOptions } from './deviceOptions';
import { createStaffApi, type StaffApi } from './staffApi';
import { TestServer, type Seed } from './testServer';
import { getTranslator } from './translation';

export interface Fixtures {
  /** What the test's database starts with; set it with `test.use({ seed })`. */
  seed: Seed;
  server: TestServer;
  /** Signed in as the administrator. */
  staffApi: StaffApi;
  /** Creates another device, on which the app has not been launched yet. */
  createDevice: (options?: DeviceOptions) => Promise<Device>;
  /** A device with the default options, on which the app has not been launched yet. */
  device: Device;
}

export const test = base.extend<Fixtures>({
  seed: ['minimal', { option: true }],

  async server({ seed }, provide, testInfo) {
    const server = await TestServer.start(seed);
    await provide(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { body: server.getLog() });
    }
  },

  async staffApi({ server }, provide) {
    await provide(await createStaffApi(server.url, 'admin'));
  },

  async createDevice({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (options = {}) => {
      const context = await browser.newContext(
        toContextOptions({ serverUrl: server.url, ...options }),
      );
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      return new Device(
        page,
        getTranslator(options.language ?? 'en'),
        server.url,
      );
    });

    await Promise.all(contexts.map(context => context.close()));
    base.expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  async device({ createDevice }, provide) {
    await provide(await createDevice());
  },
});
