import type { Locator } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import type { Device } from './device';
import { createIdempotencyParams, type StaffApi } from './staffApi';

/** Locates the visible button with exactly this label; stacked screens stay in the page. */
export function getButton({ page }: Device, label: string): Locator {
  return page.getByRole('button', { name: label, exact: true }).last();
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
