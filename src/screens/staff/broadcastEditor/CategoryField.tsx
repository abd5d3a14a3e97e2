import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  categories,
  type FormValues,
  isPushedByDefault,
} from '../../../broadcastEditing/formValues';
import { ChipSelect, Section } from '../../../components/common';

/** Choosing a category also sets the send-push box to that category's default. */
export function CategoryField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<FormValues>();
  const { field } = useController({ control, name: 'category' });

  return (
    <Section title={t('broadcasts.categoryFilter')}>
      <ChipSelect
        label={t('broadcasts.categoryFilter')}
        options={categories.map(value => ({
          value,
          label: t(`common.categories.${value}`),
        }))}
        value={field.value}
        onChange={category => {
          field.onChange(category);
          setValue('sendPush', isPushedByDefault(category));
        }}
      />
    </Section>
  );
}
