import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeTile } from './HomeTile';

export function HazardMapsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="map"
      tone="caution"
      title={t('home.tiles.hazardMaps')}
      onPress={() => navigation.navigate('HazardMaps')}
    />
  );
}
