import type { WeatherNotice } from '../../api/weather';
import {
  colorLevels,
  getNoticeHazard,
  type WeatherHazard,
} from '../../feeds/weatherNotices';
import { type IconName, LevelBadge } from '../common';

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

/** The notice's national colour, with its level number or else its hazard's icon. */
export function NoticeBadge({ notice }: { notice: WeatherNotice }) {
  const hasNumber = notice.alertLevel !== null;

  return (
    <LevelBadge
      level={colorLevels[notice.level]}
      icon={hasNumber ? undefined : hazardIcons[getNoticeHazard(notice)]}
    />
  );
}
