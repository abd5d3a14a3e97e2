import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeTile } from './HomeTile';

export function WeatherTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="cloud"
      tone="info"
      title={t('home.tiles.weather')}
      onPress={() => navigation.navigate('Weather')}
    />
  );
}
