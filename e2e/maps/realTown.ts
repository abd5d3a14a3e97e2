import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Schemas } from '../../src/api/types';
import sampleTown from '../../town/town.json';
import { PROJECT_DIRECTORY } from '../support/paths';

interface TownMetadata {
  nameJa: string;
  nameEn: string;
  boundingBox: typeof sampleTown.boundingBox;
  townHall: typeof sampleTown.center;
  tiles: { attribution: string };
}

interface Facility extends Pick<
  Schemas['ShelterDetails'],
  'nameJa' | 'lat' | 'lon' | 'capacity'
> {
  /** Null for a facility that is not an emergency site. */
  hazards: Schemas['Hazard'][] | null;
  nameKanaUnverified: string;
  address: string;
  isEmergencySite: boolean;
  isResidentialShelter: boolean;
  isWelfareShelter: boolean;
}

const PREVIEW_SOURCES = [
  'dev',
  'src',
  'town',
  'webview',
  'app.json',
  'package.json',
  'tsconfig.json',
];

/**
 * Copies the project to `projectDirectory`, replaces only `town/` with the data
 * in `dataDirectory`, and builds it. Returns the directory of the built preview.
 */
export async function buildPreviewForTown(
  dataDirectory: string,
  projectDirectory: string,
): Promise<string> {
  for (const source of PREVIEW_SOURCES) {
    await cp(
      path.join(PROJECT_DIRECTORY, source),
      path.join(projectDirectory, source),
      { recursive: true },
    );
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  const townDirectory = path.join(projectDirectory, 'town');
  await writeTownDirectory(dataDirectory, townDirectory);
  await promisify(execFile)('npm', ['run', 'build:preview'], {
    cwd: projectDirectory,
    env: { ...process.env, TOWN_DIRECTORY: townDirectory },
  });
  return path.join(projectDirectory, 'build/preview');
}

async function writeTownDirectory(
  dataDirectory: string,
  townDirectory: string,
) {
  const readJson = async <Value>(fileName: string) =>
    JSON.parse(
      await readFile(path.join(dataDirectory, fileName), 'utf8'),
    ) as Value;
  const writeJson = (fileName: string, value: unknown) =>
    writeFile(path.join(townDirectory, fileName), JSON.stringify(value));
  const metadata = await readJson<TownMetadata>('town-metadata.json');
  const facilities = await readJson<Facility[]>('shelters.json');

  await cp(
    path.join(dataDirectory, 'basemap.pmtiles'),
    path.join(townDirectory, 'basemap.pmtiles'),
  );
  await writeJson('shelters.json', { items: facilities.map(toShelter) });
  await writeJson('districts.geo.json', {
    type: 'FeatureCollection',
    features: [],
  });
  await writeJson('town.json', {
    ...sampleTown,
    name: Object.fromEntries(
      Object.keys(sampleTown.name).map(language => [
        language,
        language === 'ja' ? metadata.nameJa : metadata.nameEn,
      ]),
    ),
    boundingBox: metadata.boundingBox,
    center: metadata.townHall,
    districts: [
      {
        id: 'all',
        nameJa: '全域',
        nameKana: 'ぜんいき',
        nameLatin: 'Whole town',
      },
    ],
    mapAttribution: metadata.tiles.attribution,
    isFictional: false,
  });
}

function toShelter(facility: Facility): Schemas['ShelterDetails'] {
  const { nameJa, lat, lon, capacity, hazards } = facility;
  const designations = [
    facility.isEmergencySite && 'emergencySite',
    facility.isResidentialShelter && 'residentialShelter',
    facility.isWelfareShelter && 'welfareShelter',
  ] as const;
  return {
    id: randomUUID(),
    nameJa,
    nameKana: facility.nameKanaUnverified,
    names: {},
    addressJa: facility.address,
    districtId: null,
    type: 'shelter',
    designations: designations.filter(designation => designation !== false),
    lat,
    lon,
    capacity,
    hazards: hazards ?? [],
    facilities: [],
  };
}
