/**
 * Replaces the app's bundled shelters with those of a running server.
 *
 *   npm run shelters:snapshot -- SERVER_URL [OUTPUT_PATH]
 */
import { writeFile } from 'node:fs/promises';

import { format } from 'prettier';

import type { Schemas } from '../src/api/types';

const REQUEST_TIMEOUT_MS = 15_000;

async function fetchShelters(serverUrl: string): Promise<Schemas['Shelter'][]> {
  const url = `${serverUrl.replace(/\/+$/, '')}/shelters`;
  const response = await fetch(url, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`cannot connect to ${url}`, { cause });
  });
  if (!response.ok) {
    throw new Error(`${url} responded with status ${response.status}`);
  }
  if (response.headers.get('X-Stale-Since')) {
    throw new Error(
      `${url} is serving stale data: its database is unreachable`,
    );
  }
  const { items } = (await response.json()) as Partial<Schemas['ShelterList']>;
  if (!items?.length) {
    throw new Error(`${url} lists no shelters`);
  }
  return items;
}

/** Omits the status, which would be outdated before anyone installs the app. */
function toShelterDetails(
  shelter: Schemas['Shelter'],
): Schemas['ShelterDetails'] {
  return {
    id: shelter.id,
    nameJa: shelter.nameJa,
    nameKana: shelter.nameKana,
    names: shelter.names,
    addressJa: shelter.addressJa,
    districtId: shelter.districtId,
    type: shelter.type,
    designations: shelter.designations,
    lat: shelter.lat,
    lon: shelter.lon,
    capacity: shelter.capacity,
    hazards: shelter.hazards,
    facilities: shelter.facilities,
  };
}

async function updateSnapshot(
  serverUrl?: string,
  outputPath = 'town/shelters.json',
): Promise<void> {
  if (!serverUrl) {
    throw new Error(
      'usage: npm run shelters:snapshot -- SERVER_URL [OUTPUT_PATH]',
    );
  }
  const items = (await fetchShelters(serverUrl)).map(toShelterDetails);
  const json = JSON.stringify({ items }, null, 2);
  await writeFile(outputPath, await format(json, { parser: 'json' }));
  console.log(`Wrote ${items.length} shelters to ${outputPath}`);
}

updateSnapshot(...process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
