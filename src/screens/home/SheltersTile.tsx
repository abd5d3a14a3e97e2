import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { usePosition } from '../../queries/position';
import { useShelters } from '../../queries/shelters';
import { formatDistance, getDistanceMeters } from '../../shelters/distance';
import { isWelfareOnly } from '../../shelters/shelterFilters';
import { isAcceptingPeople } from '../../shelters/shelterStatus';
import { HomeTile } from './HomeTile';

export function SheltersTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="night-shelter"
      tone="success"
      title={t('home.tiles.shelters')}
      summary={useSheltersSummary()}
      onPress={() => navigation.navigate('Shelters')}
    />
  );
}

/** Describes the shelters that anyone may go to: how many have room, else the nearest. */
function useSheltersSummary(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { position } = usePosition();
  const shelters = useShelters().shelters.filter(
    shelter => shelter.type === 'shelter' && !isWelfareOnly(shelter),
  );

  const openCount = shelters.filter(({ status }) =>
    isAcceptingPeople(status),
  ).length;
  if (openCount > 0) {
    return t('shelters.tile.open', { count: openCount });
  }
  if (position && shelters.length > 0) {
    const meters = Math.min(
      ...shelters.map(shelter => getDistanceMeters(position, shelter)),
    );
    return t('shelters.tile.nearest', {
      distance: formatDistance(meters, language),
    });
  }
  return t('shelters.tile.offline');
}
