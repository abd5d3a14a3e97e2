import type { HazardMap } from '../../src/api/hazardMaps';
import type { Shelter } from '../../src/api/shelters';

/** Defaults to a closed shelter for every hazard, at the sample town's centre. */
export function buildShelter(overrides: Partial<Shelter> = {}): Shelter {
  return {
    id: overrides.names?.en ?? 'school',
    nameJa: '若葉小学校',
    nameKana: 'わかばしょうがっこう',
    names: { en: 'School' },
    addressJa: '若葉町本町1番地',
    districtId: 'honmachi',
    type: 'shelter',
    designations: ['emergencySite', 'residentialShelter'],
    lat: 36.05,
    lon: 138.82,
    capacity: 480,
    hazards: ['flood', 'landslide', 'earthquake'],
    facilities: [],
    isOpen: false,
    statusUpdatedAt: null,
    updatedAt: '2026-04-01T00:00:00Z',
    version: 1,
    ...overrides,
  };
}

export function buildHazardMap(overrides: Partial<HazardMap> = {}): HazardMap {
  const { kind = 'landslide', version = 1 } = overrides;
  return {
    id: `${kind}-${version}`,
    kind,
    fileUrl: `/files/${kind}-${version}.pdf`,
    fileType: 'pdf',
    sizeBytes: 2048,
    version,
    updatedAt: '2026-04-01T00:00:00Z',
    ...overrides,
  };
}
