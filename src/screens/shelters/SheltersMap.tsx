import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, showToast } from '../../components/common';
import type { MapInsets } from '../../components/maps/mapMessages';
import { TownMap, type TownMapHandle } from '../../components/maps/TownMap';
import {
  createCamera,
  createListCamera,
  isNearTown,
  toMapMarker,
} from '../../components/shelters/shelterMap';
import { useLanguage } from '../../i18n';
import { usePosition } from '../../queries/position';
import type { ShelterFilters } from '../../shelters/shelterFilters';
import type { ListedShelter } from '../../shelters/shelterStatus';

interface SheltersMapProps {
  /** Filtered by `filters`, and nearest first when there is a position. */
  shelters: ListedShelter[];
  filters: ShelterFilters;
  selectedId: string | null;
  insets: MapInsets;
  onSelect: (shelterId: string | null) => void;
}

export function SheltersMap({
  shelters,
  filters,
  selectedId,
  insets,
  onSelect,
}: SheltersMapProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const mapRef = useRef<TownMapHandle>(null);
  const { permissionStatus, position, requestPosition } = usePosition();
  const markers = useMemo(
    () => shelters.map(shelter => toMapMarker(shelter, language)),
    [shelters, language],
  );

  // The camera follows the filters and the first fix only, so a refresh never
  // moves a map that the user has panned.
  const [camera, setCamera] = useState(() =>
    createListCamera(shelters, position),
  );
  const resetCamera = useEffectEvent(() =>
    setCamera(createListCamera(shelters, position)),
  );
  const hasPosition = position !== null;
  const hasShelters = shelters.length > 0;
  useEffect(() => resetCamera(), [filters, hasPosition, hasShelters]);

  async function showPosition() {
    const latestPosition = position ?? (await requestPosition());
    if (!latestPosition) {
      showToast(t('shelters.location.unavailableTitle'), 'error');
    } else if (isNearTown(latestPosition)) {
      mapRef.current?.moveCamera(createCamera([latestPosition]));
    } else {
      showToast(t('shelters.location.outsideTown'), 'error');
    }
  }

  return (
    <TownMap
      ref={mapRef}
      label={t('shelters.map.label')}
      camera={camera}
      markers={markers}
      selectedMarkerId={selectedId}
      position={position}
      insets={insets}
      onSelect={onSelect}
      style={styles.map}
    >
      {permissionStatus === 'granted' && (
        <IconButton
          variant="floating"
          icon="my-location"
          color="primary"
          label={t('shelters.map.locate')}
          onPress={showPosition}
        />
      )}
    </TownMap>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
