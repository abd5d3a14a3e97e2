import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ChipGroup,
  Dialog,
  RadioRow,
} from '../../components/common';
import {
  type ShelterFilters,
  shelterHazards,
} from '../../shelters/shelterFilters';
import { spacing } from '../../theme';

interface ShelterFilterBarProps {
  filters: ShelterFilters;
  onChange: (filters: ShelterFilters) => void;
}

const TYPE_OPTIONS = [null, 'shelter', 'base'] as const;

export function ShelterFilterBar({ filters, onChange }: ShelterFilterBarProps) {
  const { t } = useTranslation();
  const [isChoosingType, setIsChoosingType] = useState(false);
  // A hazard that the route preselected comes first, so that its chip is on the screen.
  const [orderedHazards] = useState(() => [
    ...new Set([...filters.hazards, ...shelterHazards]),
  ]);

  const getTypeLabel = (type: ShelterFilters['type']) =>
    type ? t(`shelters.type.${type}`) : t('shelters.filter.allTypes');

  function toggleHazard(hazard: ShelterFilters['hazards'][number]) {
    const others = filters.hazards.filter(other => other !== hazard);
    onChange({
      ...filters,
      hazards: filters.hazards.includes(hazard) ? others : [...others, hazard],
    });
  }

  function selectType(type: ShelterFilters['type']) {
    setIsChoosingType(false);
    onChange({ ...filters, type });
  }

  return (
    <>
      <ChipGroup isScrollable label={t('shelters.filter.label')}>
        <Chip
          label={t('shelters.filter.openNow')}
          isSelected={filters.isOpenOnly}
          onPress={() =>
            onChange({ ...filters, isOpenOnly: !filters.isOpenOnly })
          }
        />
        {orderedHazards.map(hazard => (
          <Chip
            key={hazard}
            icon={hazard}
            label={t(`common.hazards.${hazard}`)}
            isSelected={filters.hazards.includes(hazard)}
            onPress={() => toggleHazard(hazard)}
          />
        ))}
        <Chip
          role="button"
          icon="filter-list"
          label={getTypeLabel(filters.type)}
          isSelected={filters.type !== null}
          onPress={() => setIsChoosingType(true)}
        />
      </ChipGroup>
      <Dialog
        isVisible={isChoosingType}
        title={t('shelters.filter.type')}
        onCancel={() => setIsChoosingType(false)}
      >
        <View
          role="radiogroup"
          aria-label={t('shelters.filter.type')}
          style={styles.options}
        >
          {TYPE_OPTIONS.map(type => (
            <RadioRow
              key={type ?? 'all'}
              title={getTypeLabel(type)}
              isSelected={type === filters.type}
              onSelect={() => selectType(type)}
            />
          ))}
        </View>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsChoosingType(false)}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that their text aligns with the title.
  options: { marginHorizontal: -spacing.lg },
});
