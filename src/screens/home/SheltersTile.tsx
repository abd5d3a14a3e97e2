import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeTile } from './HomeTile';

export function SheltersTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="night-shelter"
      tone="success"
      title={t('home.tiles.shelters')}
      onPress={() => navigation.navigate('Shelters')}
    />
  );
}
