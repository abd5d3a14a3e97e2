import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { getDistrictName, townConfig } from '../../town/townConfig';
import { Chip, ChipGroup, FieldError, Section } from '../common';

interface DistrictPickerProps {
  value: string[];
  onChange: (districtIds: string[]) => void;
  /** The districts to offer. Default: the whole town. */
  districtIds?: string[];
  getLabel?: (districtId: string) => string;
  note?: string;
  error?: string;
}

const TOWN_DISTRICT_IDS = townConfig.districts.map(district => district.id);

export function DistrictPicker({
  value,
  onChange,
  districtIds,
  getLabel,
  note,
  error,
}: DistrictPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const offeredIds = districtIds ?? TOWN_DISTRICT_IDS;
  const areAllSelected = offeredIds.every(id => value.includes(id));

  function toggleDistrict(toggledId: string) {
    onChange(
      offeredIds.filter(id => value.includes(id) !== (id === toggledId)),
    );
  }

  return (
    <Section title={t('staffOrders.fields.districts')} note={note}>
      <FieldError message={error} />
      <ChipGroup label={t('staffOrders.fields.districts')}>
        {offeredIds.length > 1 && (
          <DistrictChip
            label={
              districtIds ? t('common.all') : t('staffOrders.fields.wholeTown')
            }
            isSelected={areAllSelected}
            onPress={() => onChange(areAllSelected ? [] : offeredIds)}
          />
        )}
        {offeredIds.map(id => (
          <DistrictChip
            key={id}
            label={getLabel?.(id) ?? getDistrictName(id, language)}
            isSelected={value.includes(id)}
            onPress={() => toggleDistrict(id)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

interface DistrictChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Always has an icon: a chip that widened when selected would move the next one under the finger. */
function DistrictChip(props: DistrictChipProps) {
  return <Chip {...props} icon={props.isSelected ? 'check' : 'add'} />;
}
