import townJson from '../../town/town.json';
import type { Language } from '../i18n/languages';

export interface District {
  id: string;
  nameJa: string;
  nameKana: string;
  nameLatin: string;
}

/** The parts of `town/town.json` that the app reads. */
export interface TownConfig {
  name: Record<Language, string>;
  boundingBox: { west: number; south: number; east: number; north: number };
  center: { lat: number; lon: number };
  districts: District[];
  mapAttribution: string;
  isFictional?: boolean;
  outage: {
    provider?: string;
    sourceUrl: string;
    refreshIntervalMinutes?: number;
    isPollingEnabled?: boolean;
  };
}

export const townConfig: TownConfig = townJson;

const LANGUAGES_WITH_KANJI: Language[] = ['ja', 'zh-Hans', 'zh-Hant'];

export function findDistrict(districtId: string | null): District | undefined {
  return townConfig.districts.find(district => district.id === districtId);
}

/** Falls back to `districtId` for a district that is newer than this build. */
export function getDistrictName(districtId: string, language: Language): string {
  const district = findDistrict(districtId);
  if (!district) {
    return districtId;
  }
  return LANGUAGES_WITH_KANJI.includes(language)
    ? district.nameJa
    : district.nameLatin;
}

/** Returns the names of `districtIds` as one list in the punctuation of `language`. */
export function formatDistrictNames(districtIds: readonly string[], language: Language): string {
  const separator = LANGUAGES_WITH_KANJI.includes(language) ? '、' : ', ';
  return districtIds.map(id => getDistrictName(id, language)).join(separator);
}
