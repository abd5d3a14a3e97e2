import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { getFieldErrorMessage } from '../../i18n/errorMessages';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/**
 * A TextField bound to a string field of a react-hook-form form. The field's
 * error message is a `FieldError.code` or translated text.
 */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={
        error && getFieldErrorMessage(error.message, props.maxCharacterCount)
      }
    />
  );
}
