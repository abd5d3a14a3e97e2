import { readFile } from 'node:fs/promises';

import type { Schemas } from '../src/api/types';
import {
  createIdempotencyParams,
  type Device,
  getSeedFilePath,
  publishBroadcast,
  type StaffApi,
} from './support';

/** Longer than the screen, so that opening it does not show its end. */
export const LONG_BODY = Array.from(
  { length: 30 },
  (_, index) => `${index + 1}番目のお知らせです。落ち着いて行動してください。`,
).join('\n\n');

/** Publishes a broadcast and attaches a 25-second recording. */
export async function publishBroadcastWithAudio(
  staffApi: StaffApi,
  overrides: Partial<Schemas['BroadcastInput']> = {},
) {
  const broadcast = await publishBroadcast(staffApi, overrides);
  const form = new FormData();
  const audio = await readFile(getSeedFilePath('bear-sighting.mp3'));
  form.append('file', new Blob([new Uint8Array(audio)]), 'recording.mp3');
  await staffApi.PUT('/staff/broadcasts/{id}/audio', {
    params: { path: { id: broadcast.id } },
    body: { file: '' },
    bodySerializer: () => form,
  });
  return broadcast;
}

/** Publishes `count` broadcasts titled 放送1 to 放送<count>, oldest first. */
export async function publishNumberedBroadcasts(
  staffApi: StaffApi,
  count: number,
) {
  const broadcasts = [];
  for (let number = 1; number <= count; number++) {
    broadcasts.push(
      await publishBroadcast(staffApi, { titleJa: `放送${number}` }),
    );
  }
  return broadcasts;
}

export async function correctBroadcast(
  staffApi: StaffApi,
  { id, version, titleJa, category }: Schemas['StaffBroadcast'],
  bodyJa: string,
): Promise<void> {
  await staffApi.PUT('/staff/broadcasts/{id}', {
    params: { path: { id }, ...createIdempotencyParams() },
    body: {
      titleJa,
      bodyJa,
      category,
      version,
      status: 'published',
      sendPush: false,
    },
  });
}

export async function withdrawBroadcast(
  staffApi: StaffApi,
  id: string,
): Promise<void> {
  await staffApi.POST('/staff/broadcasts/{id}/withdraw', {
    params: { path: { id } },
  });
}

export function getDetailRoute(broadcastId: string) {
  return { name: 'BroadcastDetail', params: { broadcastId } };
}

/** Returns everything that the app has stored, as one string. */
export async function getStoredText(device: Device): Promise<string> {
  return Object.values(await device.getStoredItems()).join('');
}

export async function getHeardBroadcastIds(device: Device): Promise<string[]> {
  const heardMarks =
    (await device.getStoredItems())['store.heardMarks'] ?? '{}';
  const { state } = JSON.parse(heardMarks) as {
    state?: { marks: { broadcastId: string }[] };
  };
  return state?.marks.map(mark => mark.broadcastId) ?? [];
}
