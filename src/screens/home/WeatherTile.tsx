import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isWarning, useWeather } from '../../queries/weather';
import { HomeTile } from './HomeTile';
import { useFeedSummary } from './useFeedSummary';

export function WeatherTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weather = useWeather();
  const notices = weather.data?.items ?? [];
  const warningCount = notices.filter(isWarning).length;
  const advisoryCount = notices.length - warningCount;
  const counts = [
    warningCount > 0 && t('weather.tile.warningCount', { count: warningCount }),
    advisoryCount > 0 &&
      t('weather.tile.advisoryCount', { count: advisoryCount }),
  ];
  const summary = useFeedSummary(weather, {
    activeText: counts.filter(Boolean).join('\n'),
    allClearText: t('weather.tile.empty'),
  });

  return (
    <HomeTile
      icon="cloud"
      tone={warningCount > 0 ? 'caution' : 'info'}
      title={t('home.tiles.weather')}
      summary={summary}
      onPress={() => navigation.navigate('Weather')}
    />
  );
}
