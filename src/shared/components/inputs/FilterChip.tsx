import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { useSheetTrigger } from '../overlays/useSheetTrigger';
import { Chip } from './Chip';

interface FilterChipProps<Value> {
  label: string;
  /** The label of the option that removes the filter. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const { triggerRef, openSheet, sheetProps } = useSheetTrigger();
  const isFiltered = value !== undefined;
  const selectedLabel = isFiltered
    ? options.find(option => option.value === value)?.label
    : undefined;
  return (
    <>
      <Chip
        ref={triggerRef}
        label={selectedLabel ?? label}
        aria-label={`${label}: ${selectedLabel ?? allLabel}`}
        trailingIcon="chevron-down"
        isSelected={isFiltered}
        onPress={openSheet}
      />
      {sheetProps && (
        <OptionSheet<Value | undefined>
          {...sheetProps}
          title={label}
          options={[{ value: undefined, label: allLabel }, ...options]}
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
