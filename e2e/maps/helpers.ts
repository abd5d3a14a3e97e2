import type { FrameLocator, Locator } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { bundledShelters } from '../../src/town/bundledShelters';
import { getStoredText } from '../broadcastSteps';
import { type Device, expect, type StaffApi } from '../support';

/** Returns the sample town's shelter with the Japanese name `nameJa`. */
export function getShelter(nameJa: string): Schemas['ShelterDetails'] {
  const shelter = bundledShelters.find(
    candidate => candidate.nameJa === nameJa,
  );
  if (!shelter) {
    throw new Error(`town/shelters.json has no shelter named ${nameJa}`);
  }
  return shelter;
}

export async function openShelter(
  staffApi: StaffApi,
  nameJa: string,
  occupancy?: Schemas['ShelterOccupancy'],
): Promise<void> {
  await staffApi.POST('/staff/shelters/status', {
    body: { shelterIds: [getShelter(nameJa).id], isOpen: true, occupancy },
  });
}

/** Locates the rows of the shelter list, each of which names a status. */
export function getShelterRows({ page }: Device): Locator {
  return page.getByRole('button').filter({
    hasText: /Open$|Open(?! now)|Crowded|Full|Not open|Status unknown|Was /,
  });
}

export function getVisibleFrame({ page }: Device): FrameLocator {
  return page.locator('iframe:visible').contentFrame();
}

export async function waitForMapTiles(
  scope: Pick<FrameLocator, 'locator'>,
): Promise<void> {
  await expect(scope.locator('.leaflet-tile-loaded').first()).toBeAttached();
  await expect(
    scope.locator('.leaflet-tile:not(.leaflet-tile-loaded)'),
  ).toHaveCount(0);
}

/** Counts the distinct colours in `canvases`. A blank canvas has one; a drawn map has hundreds. */
export function countColors(canvases: Locator): Promise<number> {
  return canvases.evaluateAll((elements: HTMLCanvasElement[]) => {
    const colors = new Set<number>();
    for (const canvas of elements) {
      const image = canvas
        .getContext('2d')
        ?.getImageData(0, 0, canvas.width, canvas.height);
      new Uint32Array(image?.data.buffer ?? new ArrayBuffer(0)).forEach(color =>
        colors.add(color),
      );
    }
    return colors.size;
  });
}

export const MIN_DRAWN_COLOR_COUNT = 200;

/** Waits until the device's storage holds `text`, so that a restart finds it. */
export async function waitForStoredText(
  device: Device,
  text: string,
): Promise<void> {
  await expect.poll(() => getStoredText(device)).toContain(text);
}

/** Advances the device's clock by a minute, after which a launch refetches its lists. */
export async function expireCachedLists({ page }: Device): Promise<void> {
  await page.clock.setSystemTime(Date.now() + 60_000);
}
