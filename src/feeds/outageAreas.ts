import type { TFunction } from 'i18next';

import type { Language } from '../i18n/languages';
import { getDistrictName, townConfig } from '../town/townConfig';
import { formatNumber } from '../utils/number';

/** TEPCO publishes a smaller count only as "fewer than 10", and so must the app. */
const TEPCO_MIN_EXACT_COUNT = 10;

function isExactCount(householdCount: number): boolean {
  return (
    townConfig.outage.provider !== 'tepco' ||
    householdCount >= TEPCO_MIN_EXACT_COUNT
  );
}

/** Returns "905" or "Under 10". */
export function formatHouseholdCount(
  householdCount: number,
  language: Language,
  t: TFunction,
): string {
  return isExactCount(householdCount)
    ? formatNumber(householdCount, language)
    : t('outages.under', { limit: TEPCO_MIN_EXACT_COUNT });
}

/** Returns "905 households" or "Under 10 households". */
export function describeHouseholds(
  householdCount: number,
  language: Language,
  t: TFunction,
): string {
  return isExactCount(householdCount)
    ? t('outages.householdCount', {
        count: householdCount,
        households: formatNumber(householdCount, language),
      })
    : t('outages.householdsUnder', { limit: TEPCO_MIN_EXACT_COUNT });
}

/** Adds the reading to the company's Japanese name when the area is a district. */
export function getAreaName(nameJa: string, language: Language): string {
  const district = townConfig.districts.find(item => item.nameJa === nameJa);
  const name = district ? getDistrictName(district.id, language) : nameJa;
  return name === nameJa ? nameJa : `${name} (${nameJa})`;
}
