import { createContext, useContext } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

/** Supplies what the Enter key does in the fields of a form. */
export const EnterKeyContext = createContext<(() => void) | undefined>(undefined);

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & InputBoxProps,
) {
  const { control, name, label, hint, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const handleEnterKey = useContext(EnterKeyContext);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={handleEnterKey}
        {...inputProps}
      />
    </Field>
  );
}
