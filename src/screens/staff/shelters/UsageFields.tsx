import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CheckboxRow,
  ChipSelect,
  FormTextField,
  ListGroup,
  Section,
} from '../../../components/common';
import { shelterHazards } from '../../../shelters/shelterFilters';
import {
  designations,
  facilities,
  type ShelterForm,
  shelterTypes,
} from './shelterForm';

/** The fields that say who can use a shelter, and when. */
export function UsageFields({ form: { control } }: { form: ShelterForm }) {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('shelters.filter.type')}>
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <ChipSelect
              label={t('shelters.filter.type')}
              options={shelterTypes.map(value => ({
                value,
                label: t(`shelters.type.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Section
        title={t('staffShelters.fields.hazards')}
        note={t('staffShelters.editor.hazardsNote')}
      >
        <CheckboxList
          control={control}
          name="hazards"
          options={shelterHazards.map(value => ({
            value,
            title: t(`common.hazards.${value}`),
          }))}
        />
      </Section>
      <Section title={t('staffShelters.fields.designations')}>
        <CheckboxList
          control={control}
          name="designations"
          options={designations.map(value => ({
            value,
            title: t(`shelters.designation.${value}`),
            subtitle:
              value === 'welfareShelter'
                ? t('shelters.detail.welfareNote')
                : undefined,
          }))}
        />
      </Section>
      <Section title={t('shelters.detail.facilities')}>
        <CheckboxList
          control={control}
          name="facilities"
          options={facilities.map(value => ({
            value,
            title: t(`shelters.facility.${value}`),
          }))}
        />
      </Section>
      <Card>
        <FormTextField
          control={control}
          name="capacity"
          label={t('staffShelters.fields.capacity')}
          hint={t('staffShelters.editor.capacityHint')}
          inputMode="numeric"
        />
      </Card>
    </>
  );
}

interface CheckboxListProps {
  control: ShelterForm['control'];
  name: 'hazards' | 'designations' | 'facilities';
  options: { value: string; title: string; subtitle?: string }[];
}

function CheckboxList({ control, name, options }: CheckboxListProps) {
  const { field } = useController({ control, name });
  const checkedValues: string[] = field.value;

  function changeValue(changedValue: string, isChecked: boolean) {
    const allValues = options.map(option => option.value);
    field.onChange(
      allValues.filter(value =>
        value === changedValue ? isChecked : checkedValues.includes(value),
      ),
    );
  }

  return (
    <ListGroup>
      {options.map(({ value, ...texts }) => (
        <CheckboxRow
          key={value}
          {...texts}
          isChecked={checkedValues.includes(value)}
          onChange={isChecked => changeValue(value, isChecked)}
        />
      ))}
    </ListGroup>
  );
}
