import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  Notice,
  Screen,
  SkeletonCards,
  TranslationNote,
} from '../../components/common';
import { TownMap } from '../../components/maps/TownMap';
import { FavouriteButton } from '../../components/shelters/FavouriteButton';
import {
  createCamera,
  toMapMarker,
} from '../../components/shelters/shelterMap';
import { useDirections } from '../../components/shelters/useDirections';
import { useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { usePosition } from '../../queries/position';
import { type SheltersResult, useShelters } from '../../queries/shelters';
import { isWelfareOnly } from '../../shelters/shelterFilters';
import { getShelterName } from '../../shelters/shelterName';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { radii, useIsLargeText } from '../../theme';
import { HazardSuitability } from './HazardSuitability';
import { ShelterFacts } from './ShelterFacts';
import { ShelterHeading } from './ShelterHeading';
import { ShelterStatusNotice } from './ShelterStatusNotice';

export function ShelterDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShelterDetail'>) {
  const { t } = useTranslation();
  const query = useShelters();
  const shelter = query.shelters.find(
    ({ id }) => id === route.params.shelterId,
  );

  if (shelter) {
    return <ShelterDetail shelter={shelter} query={query} />;
  }
  return (
    <Screen isTitleShort title={t('shelters.detail.title')} asOf={query.asOf}>
      <ShelterStatusNotice query={query} />
      {query.isRefreshing ? (
        <SkeletonCards count={2} />
      ) : (
        <EmptyState icon="wrong-location" title={t('shelters.detail.notFound')}>
          <Button
            variant="secondary"
            label={t('shelters.empty.showAll')}
            onPress={() => navigation.popTo('Shelters')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function ShelterDetail({
  shelter,
  query,
}: {
  shelter: ListedShelter;
  query: SheltersResult;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { position } = usePosition();
  const { openDirections, directionsDialog } = useDirections();
  const name = getShelterName(shelter, language);
  const heading = (
    <ShelterHeading shelter={shelter} staleAsOf={query.staleAsOf} />
  );

  return (
    <Screen
      isTitleShort
      title={t('shelters.detail.title')}
      asOf={query.asOf}
      onRefresh={query.refresh}
      actions={
        <FavouriteButton shelterId={shelter.id} shelterName={name.text} />
      }
      footer={
        <Button
          icon="directions-walk"
          label={t('shelters.directions.label')}
          onPress={() => openDirections(shelter)}
        />
      }
    >
      {isLargeText && heading}
      <TownMap
        isInteractive={false}
        label={t('shelters.map.detailLabel', { name: name.text })}
        camera={createCamera([shelter])}
        markers={[toMapMarker(shelter, language)]}
        position={position}
        style={styles.map}
      />
      {!isLargeText && heading}
      <ShelterStatusNotice query={query} />
      {name.isTranslationMissing && <TranslationNote />}
      {isWelfareOnly(shelter) && (
        <Notice icon="accessible" message={t('shelters.detail.welfareNote')} />
      )}
      {shelter.type === 'base' &&
        !shelter.designations.includes('residentialShelter') && (
          <Notice icon="apartment" message={t('shelters.detail.baseNote')} />
        )}
      <HazardSuitability hazards={shelter.hazards} />
      <ShelterFacts shelter={shelter} />
      {directionsDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radii.card },
});
