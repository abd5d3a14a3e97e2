import type { TFunction } from 'i18next';

import type { WeatherLevel, WeatherNotice } from '../api/weather';
import type { AlertLevel } from '../theme';

/** The hazard of each JMA code. The codes of one hazard replace each other. */
const hazardsByCode = {
  '10': 'rain',
  '03': 'rain',
  '43': 'rain',
  '33': 'rain',
  '29': 'landslide',
  '09': 'landslide',
  '49': 'landslide',
  '39': 'landslide',
  '19': 'stormSurge',
  '08': 'stormSurge',
  '48': 'stormSurge',
  '38': 'stormSurge',
  '15': 'wind',
  '05': 'wind',
  '35': 'wind',
  '13': 'snowstorm',
  '02': 'snowstorm',
  '32': 'snowstorm',
  '16': 'waves',
  '07': 'waves',
  '37': 'waves',
  '12': 'snow',
  '06': 'snow',
  '36': 'snow',
  '14': 'thunder',
  '17': 'avalanche',
  '22': 'avalanche',
  '20': 'fog',
  '21': 'dryAir',
  '23': 'cold',
  '24': 'cold',
  '25': 'cold',
  '26': 'cold',
  '27': 'other',
} as const;

type WeatherCode = keyof typeof hazardsByCode;
export type WeatherHazard = (typeof hazardsByCode)[WeatherCode] | 'river';

/** The alert level whose national colour a notice has, with or without a number. */
export const colorLevels = {
  advisory: 2,
  warning: 3,
  danger: 4,
  emergency: 5,
} as const satisfies Record<WeatherLevel, AlertLevel>;

function isWeatherCode(code: string): code is WeatherCode {
  return code in hazardsByCode;
}

export function getNoticeHazard({
  codeSpace,
  code,
}: WeatherNotice): WeatherHazard {
  if (codeSpace === 'river') {
    return 'river';
  }
  return isWeatherCode(code) ? hazardsByCode[code] : 'other';
}

/** Returns JMA's own term. A code that is newer than this build is still named. */
export function getNoticeName(notice: WeatherNotice, t: TFunction): string {
  const { codeSpace, code, level, alertLevel } = notice;
  if (codeSpace === 'weather' && isWeatherCode(code)) {
    return t(`weather.codes.${code}`);
  }
  return codeSpace === 'river' && alertLevel !== null
    ? t(`weather.riverLevels.${level}`)
    : t('weather.unknownCode', { code });
}

/** Returns the name together with the river, if there is one. */
export function getNoticeTitle(notice: WeatherNotice, t: TFunction): string {
  const name = getNoticeName(notice, t);
  const { riverName } = notice;
  return riverName ? t('weather.riverNotice', { name, riverName }) : name;
}

/** Returns one sentence on what to do. */
export function getNoticeAction(notice: WeatherNotice, t: TFunction): string {
  if (notice.alertLevel !== null || notice.level === 'emergency') {
    return t(`weather.levelActions.${notice.level}`);
  }
  const hazard = getNoticeHazard(notice);
  switch (hazard) {
    case 'wind':
    case 'snowstorm':
    case 'snow':
      return notice.level === 'advisory'
        ? t(`weather.hazardActions.${hazard === 'wind' ? 'wind' : 'snow'}`)
        : t('weather.hazardActions.stayIndoors');
    case 'waves':
    case 'thunder':
    case 'avalanche':
    case 'fog':
    case 'dryAir':
    case 'cold':
      return t(`weather.hazardActions.${hazard}`);
    default:
      return t('weather.hazardActions.other');
  }
}
