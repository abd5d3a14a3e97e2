import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../common';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, 'label'>,
) {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...props}
      label={t('staff.signIn.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
