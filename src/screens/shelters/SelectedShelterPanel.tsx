import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow } from '../../components/common';
import { ShelterRow } from '../../components/shelters/ShelterRow';
import { useDirections } from '../../components/shelters/useDirections';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage } from '../../i18n';
import type { Coordinate } from '../../shelters/distance';
import { getShelterName } from '../../shelters/shelterName';
import type { ListedShelter } from '../../shelters/shelterStatus';
import { spacing } from '../../theme';

interface SelectedShelterPanelProps {
  shelter: ListedShelter;
  position: Coordinate | null;
  staleAsOf: number | undefined;
  onOpenShelter: (shelterId: string) => void;
  onClose: () => void;
}

/** The shelter whose marker was pressed, in place of the list. */
export function SelectedShelterPanel({
  shelter,
  position,
  staleAsOf,
  onOpenShelter,
  onClose,
}: SelectedShelterPanelProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { openDirections, directionsDialog } = useDirections();
  useAnnouncement(getShelterName(shelter, useLanguage()).text);

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.lg },
      ]}
    >
      <ShelterRow
        shelter={shelter}
        position={position}
        staleAsOf={staleAsOf}
        onPress={onOpenShelter}
      />
      <View style={styles.actions}>
        <Button
          icon="directions-walk"
          label={t('shelters.directions.label')}
          onPress={() => openDirections(shelter)}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('shelters.details')}
            onPress={() => onOpenShelter(shelter.id)}
          />
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </ButtonRow>
      </View>
      {directionsDialog}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: spacing.sm },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
