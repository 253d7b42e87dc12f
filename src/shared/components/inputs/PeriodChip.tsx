import { useState } from 'react';
import {
  formatDateRange,
  PERIOD_PRESET_LABELS,
  type Period,
  type PeriodPreset,
  type PeriodSelection,
} from '../../../domain/time/period';
import { DateRangePicker } from '../overlays/DatePickers';
import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { useSheetTrigger } from '../overlays/useSheetTrigger';
import { Chip } from './Chip';

const PERIOD_OPTIONS: Option<PeriodPreset | null>[] = [
  ...Object.entries(PERIOD_PRESET_LABELS).map(([preset, label]) => ({
    value: preset as PeriodPreset,
    label,
  })),
  { value: null, label: 'Choose dates…' },
];

interface PeriodChipProps {
  period: Period;
  /** Receives all three keys, so that merging it into route parameters clears the unused ones. */
  onChange(selection: PeriodSelection): void;
}

export function PeriodChip({ period, onChange }: PeriodChipProps) {
  const { triggerRef, openSheet, sheetProps } = useSheetTrigger();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const label = period.preset ? PERIOD_PRESET_LABELS[period.preset] : formatDateRange(period);

  function selectPeriod(selection: PeriodSelection) {
    setIsCalendarOpen(false);
    sheetProps?.onClose();
    onChange({ period: undefined, from: undefined, to: undefined, ...selection });
  }

  return (
    <>
      <Chip
        ref={triggerRef}
        isSelected
        label={label}
        aria-label={`Period: ${label}`}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      {sheetProps && (
        <OptionSheet
          {...sheetProps}
          title="Period"
          options={PERIOD_OPTIONS}
          selectedValue={period.preset}
          onSelect={preset => (preset ? selectPeriod({ period: preset }) : setIsCalendarOpen(true))}
        >
          {/* Nested, because iOS does not present a modal while another one is being dismissed. */}
          {isCalendarOpen && (
            <DateRangePicker
              title="Period"
              value={period}
              onSelect={selectPeriod}
              onClose={() => setIsCalendarOpen(false)}
            />
          )}
        </OptionSheet>
      )}
    </>
  );
}
