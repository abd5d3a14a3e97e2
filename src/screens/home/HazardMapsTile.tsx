import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHazardMapEntries } from '../../queries/hazardMaps';
import { HomeTile } from './HomeTile';

export function HazardMapsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="map"
      tone="caution"
      title={t('home.tiles.hazardMaps')}
      summary={useHazardMapsSummary()}
      onPress={() => navigation.navigate('HazardMaps')}
    />
  );
}

function useHazardMapsSummary(): string | undefined {
  const { t } = useTranslation();
  const { entries } = useHazardMapEntries();
  if (!entries) {
    return undefined;
  }

  const states = entries
    .map(({ state }) => state)
    .filter(state => state !== 'unpublished');
  const savedCount = states.filter(state => state === 'saved').length;
  if (states.length === 0) {
    return t('hazardMaps.state.unpublished');
  }
  if (states.includes('outdated')) {
    return t('hazardMaps.state.outdated');
  }
  if (savedCount === 0) {
    return t('hazardMaps.state.notSaved');
  }
  return savedCount === states.length
    ? t('hazardMaps.state.saved')
    : t('hazardMaps.tile.partlySaved', {
        savedCount,
        totalCount: states.length,
      });
}
