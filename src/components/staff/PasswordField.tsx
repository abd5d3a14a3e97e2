import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, IconButton } from '../common';

/** A FormTextField for a password, with a button that reveals it. */
export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(
            isVisible
              ? 'staff.signIn.hidePassword'
              : 'staff.signIn.showPassword',
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
