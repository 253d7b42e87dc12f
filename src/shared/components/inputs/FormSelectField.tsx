import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../overlays/OptionSheet';
import type { FormFieldProps } from './FormTextField';
import { SelectField } from './SelectField';

export function FormSelectField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { options: readonly Option<string | null>[] },
) {
  const { control, name, ...selectProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...selectProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
