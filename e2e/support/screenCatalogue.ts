import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { expect, type Locator } from '@playwright/test';

import type { Device, ResponseStub, Route } from './device';
import type { DeviceOptions } from './deviceOptions';
import type { Fixtures } from './fixtures';
import type { StaffRole } from './staffApi';
import type { Seed } from './testServer';

type ServerFixtures = Pick<Fixtures, 'server' | 'staffApi'>;

/**
 * One screen in one state. Each file in `e2e/screens` exports a list of them as
 * `screenStates`. The steps run in the order of the fields, in any language:
 * locate elements with `device.t`.
 */
export interface ScreenState {
  /** Unique in its file and usable as a file name, such as `list-empty`. */
  name: string;
  /** Default: `sample`. */
  seed?: Seed;
  /** Prepares the server. It may return the route, when that needs a new record's id. */
  arrange?: (fixtures: ServerFixtures) => Promise<Route | void>;
  deviceOptions?: DeviceOptions;
  staffRole?: StaffRole;
  /** Responses to replace, by API path. */
  responses?: Record<string, ResponseStub>;
  /** Default: Home. */
  route?: Route;
  /** Drives the launched app into the state. */
  act?: (device: Device, fixtures: ServerFixtures) => Promise<void>;
  /** Locates an element that is visible once the state has been reached. */
  getReadyElement: (device: Device) => Locator;
}

const SCREENS_DIRECTORY = path.resolve(__dirname, '../screens');

/** Loads every file in `e2e/screens`; a state's `area` is its file's name. */
export function loadScreenStates(): (ScreenState & { area: string })[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCREENS_DIRECTORY).flatMap(fileName => {
    const { screenStates } = loadModule(
      path.join(SCREENS_DIRECTORY, fileName),
    ) as {
      screenStates: ScreenState[];
    };
    return screenStates.map(state => ({
      ...state,
      area: path.parse(fileName).name,
    }));
  });
}

export async function openScreenState(
  state: ScreenState,
  {
    createDevice,
    ...fixtures
  }: ServerFixtures & Pick<Fixtures, 'createDevice'>,
  deviceOptions: DeviceOptions,
): Promise<Device> {
  const route = (await state.arrange?.(fixtures)) ?? state.route;
  const device = await createDevice({
    ...deviceOptions,
    ...state.deviceOptions,
  });
  if (state.staffRole) {
    await device.signInAsStaff(state.staffRole);
  }
  for (const [apiPath, stub] of Object.entries(state.responses ?? {})) {
    await device.stubResponse(apiPath, stub);
  }
  await device.launch(...(route ? [route] : []));
  await state.act?.(device, fixtures);
  await expect(
    state.getReadyElement(device).filter({ visible: true }).first(),
  ).toBeVisible();
  return device;
}

/** Waits until fonts have loaded and the page has stopped changing between frames. */
export async function waitForStableLayout({ page }: Device): Promise<void> {
  await page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 6;
    const MAX_FRAME_COUNT = 60;
    let previousMarkup = '';
    let stableFrameCount = 0;
    for (
      let frame = 0;
      frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT;
      frame++
    ) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      stableFrameCount = markup === previousMarkup ? stableFrameCount + 1 : 0;
      previousMarkup = markup;
    }
  });
}
