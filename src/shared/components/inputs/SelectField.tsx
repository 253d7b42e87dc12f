import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { useSheetTrigger } from '../overlays/useSheetTrigger';
import type { FieldProps } from './Field';
import { SelectBox } from './SelectBox';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { triggerRef, openSheet, sheetProps } = useSheetTrigger();
  return (
    <>
      <SelectBox
        {...fieldProps}
        ref={triggerRef}
        valueText={options.find(option => option.value === value)?.label}
        isMuted={value === null}
        onPress={openSheet}
      />
      {sheetProps && (
        <OptionSheet
          {...sheetProps}
          title={fieldProps.label}
          options={options}
          selectedValue={value}
          onSelect={selectedValue => {
            sheetProps.onClose();
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
