import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import snapshot from '../town/shelters.json';
import { expect, test } from './support';

test('the snapshot command writes the shelters of a running server, without their status', async ({
  server,
  staffApi,
}, testInfo) => {
  const outputPath = testInfo.outputPath('shelters.json');
  const shelterIds = snapshot.items.map(shelter => shelter.id);
  await staffApi.POST('/staff/shelters/status', {
    body: { shelterIds, isOpen: true },
  });

  await promisify(execFile)('npm', [
    'run',
    'shelters:snapshot',
    '--',
    server.url,
    outputPath,
  ]);

  const { items } = JSON.parse(
    await readFile(outputPath, 'utf8'),
  ) as typeof snapshot;
  expect(new Set(items)).toEqual(new Set(snapshot.items));
});
