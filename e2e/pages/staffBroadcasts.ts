import type { Locator } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import {
  createIdempotencyParams,
  type Device,
  getData,
  getSeedFilePath,
  type StaffApi,
} from '../support';
import { getButton } from './locators';

export const BROADCAST_TEXT = {
  titleJa: '強い地震が発生しました',
  bodyJa: '落ち着いて、身の安全を確保してください。',
};
export const RECORDING = getSeedFilePath('earthquake.mp3');

export async function openNewBroadcast(device: Device): Promise<void> {
  await device.signInAsStaff('editor');
  await getButton(device, device.t('staff.broadcasts.new')).click();
}

export async function listRecords(staffApi: StaffApi) {
  return (await getData(staffApi.GET('/staff/broadcasts'))).items;
}

export function getTitleField({ page, t }: Device): Locator {
  return page.getByRole('textbox', { name: t('staff.editor.titleJa') });
}

export function getBodyField({ page, t }: Device): Locator {
  return page.getByRole('textbox', { name: t('staff.editor.bodyJa') });
}

export async function fillBroadcast(
  device: Device,
  { titleJa, bodyJa }: { titleJa: string; bodyJa: string },
): Promise<void> {
  await getTitleField(device).fill(titleJa);
  await getBodyField(device).fill(bodyJa);
}

export async function selectCategory(
  { page, t }: Device,
  category: Schemas['BroadcastCategory'],
): Promise<void> {
  await page
    .getByRole('radio', { name: t(`common.categories.${category}`) })
    .click();
}

export async function chooseRecording(
  device: Device,
  file: Parameters<Device['pickDocument']>[1],
): Promise<void> {
  await device.pickDocument(
    device.page.getByRole('button', { name: device.t('staff.audio.choose') }),
    file,
  );
}

export async function reviewAndPublish(device: Device): Promise<void> {
  await getButton(device, device.t('staff.editor.review')).click();
  await getButton(device, device.t('staff.review.publish')).click();
}

/** Changes a broadcast through the API, as a colleague would. */
export async function editAsColleague(
  staffApi: StaffApi,
  broadcast: Schemas['StaffBroadcast'],
  bodyJa: string,
): Promise<void> {
  await staffApi.PUT('/staff/broadcasts/{id}', {
    params: { path: { id: broadcast.id }, ...createIdempotencyParams() },
    body: { ...broadcast, bodyJa },
  });
}
