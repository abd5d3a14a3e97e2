import type { WeatherNotice } from '../../api/weather';
import {
  colorLevels,
  getNoticeHazard,
  type WeatherHazard,
} from '../../feeds/weatherNotices';
import type { AlertLevel } from '../../theme';
import type { IconName } from '../common';

const hazardIcons: Record<WeatherHazard, IconName> = {
  rain: 'water-drop',
  landslide: 'landslide',
  stormSurge: 'tsunami',
  river: 'flood',
  wind: 'air',
  snowstorm: 'cloudy-snowing',
  snow: 'ac-unit',
  waves: 'waves',
  thunder: 'thunderstorm',
  avalanche: 'landscape',
  fog: 'foggy',
  dryAir: 'local-fire-department',
  cold: 'severe-cold',
  other: 'warning',
};

/** Returns the level of the notice's national colour, and its hazard's icon if it has no number. */
export function getNoticeBadge(notice: WeatherNotice): {
  level: AlertLevel;
  icon?: IconName;
} {
  const hasNumber = notice.alertLevel !== null;
  return {
    level: colorLevels[notice.level],
    icon: hasNumber ? undefined : hazardIcons[getNoticeHazard(notice)],
  };
}
