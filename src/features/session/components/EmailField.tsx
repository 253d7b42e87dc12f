import type { FieldValues } from 'react-hook-form';
import {
  FormTextField,
  type FormFieldProps,
} from '../../../shared/components/inputs/FormTextField';
import type { InputBoxProps } from '../../../shared/components/inputs/InputBox';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'> & InputBoxProps,
) {
  return (
    <FormTextField
      label="E-mail"
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
