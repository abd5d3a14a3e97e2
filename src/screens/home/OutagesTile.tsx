import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeTile } from './HomeTile';

export function OutagesTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="bolt"
      tone="neutral"
      title={t('home.tiles.outages')}
      onPress={() => navigation.navigate('Outages')}
    />
  );
}
