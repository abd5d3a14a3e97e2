import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../../api/shelters';
import {
  Button,
  Card,
  CheckboxRow,
  IconButton,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLanguage } from '../../../i18n';
import { getShelterName } from '../../../shelters/shelterName';
import { getShelterStatus } from '../../../shelters/shelterStatus';
import { spacing, useIsLargeText } from '../../../theme';
import { getDistrictName } from '../../../town/townConfig';
import { StatusControl } from './StatusControl';

interface StaffShelterCardProps {
  shelter: Shelter;
  isSelected: boolean;
  isStatusConfirmed: boolean;
  onSelectionChange: (shelterId: string, isSelected: boolean) => void;
}

export const StaffShelterCard = memo(function StaffShelterCard({
  shelter,
  isSelected,
  isStatusConfirmed,
  onSelectionChange,
}: StaffShelterCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { formatTimestamp } = useFormatters();

  const name = getShelterName(shelter, language);
  const facts = [
    shelter.districtId && getDistrictName(shelter.districtId, language),
    shelter.type === 'base' && t('shelters.type.base'),
    shelter.designations.includes('welfareShelter') &&
      t('shelters.designation.welfareShelter'),
    shelter.statusUpdatedAt &&
      t('shelters.detail.updatedAt', {
        time: formatTimestamp(shelter.statusUpdatedAt),
      }),
  ];
  const editLabel = t('staffShelters.list.edit', { name: name.text });
  const openEditor = () =>
    navigation.navigate('StaffShelterEditor', { shelterId: shelter.id });

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <View style={styles.name}>
          <CheckboxRow
            isTitleStrong
            title={name.text}
            titleLanguage={name.language}
            subtitle={facts.filter(Boolean).join(isLargeText ? '\n' : ' · ')}
            isChecked={isSelected}
            onChange={isChecked => onSelectionChange(shelter.id, isChecked)}
          />
        </View>
        {!isLargeText && (
          <IconButton icon="edit" label={editLabel} onPress={openEditor} />
        )}
      </View>
      <View style={styles.status}>
        <StatusControl
          label={name.text}
          shelters={[shelter]}
          value={getShelterStatus(shelter)}
          isConfirmed={isStatusConfirmed}
        />
        {isLargeText && (
          <Button
            variant="text"
            label={t('common.edit')}
            aria-label={editLabel}
            onPress={openEditor}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  name: { flex: 1 },
  status: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
