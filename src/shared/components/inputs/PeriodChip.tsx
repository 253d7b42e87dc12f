import { useState } from 'react';
import type { LocalDate } from '../../../domain/time/localTime';
import {
  formatDateRange,
  PERIOD_PRESET_LABELS,
  type DateRange,
  type Period,
  type PeriodPreset,
  type PeriodSelection,
} from '../../../domain/time/period';
import { Button } from '../basic/Button';
import { OptionList, type Option } from '../overlays/OptionSheet';
import { Sheet, SheetBody } from '../overlays/Sheet';
import { useSheetTrigger } from '../overlays/useSheetTrigger';
import { Chip } from './Chip';
import { MonthCalendar } from './MonthCalendar';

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

/** The first tap starts a range and the second one ends it. */
function DateRangeChoice({ period, onChange }: PeriodChipProps) {
  const [range, setRange] = useState<DateRange>({ from: period.from, to: period.to });
  const [isRangeStarted, setIsRangeStarted] = useState(false);

  function handleDatePress(date: LocalDate) {
    const [from, to] = [isRangeStarted ? range.from : date, date].sort();
    setRange({ from, to });
    setIsRangeStarted(!isRangeStarted);
  }

  return (
    <SheetBody>
      <MonthCalendar selection={range} onDatePress={handleDatePress} />
      <Button label={`Show ${formatDateRange(range)}`} onPress={() => onChange(range)} />
    </SheetBody>
  );
}

function PeriodChoice({ period, onChange }: PeriodChipProps) {
  const [isCalendarShown, setIsCalendarShown] = useState(false);
  if (isCalendarShown) {
    return <DateRangeChoice period={period} onChange={onChange} />;
  }
  return (
    <OptionList
      options={PERIOD_OPTIONS}
      selectedValue={period.preset}
      onSelect={preset => (preset ? onChange({ period: preset }) : setIsCalendarShown(true))}
    />
  );
}

export function PeriodChip({ period, onChange }: PeriodChipProps) {
  const { triggerRef, openSheet, sheetProps } = useSheetTrigger();
  const label = period.preset ? PERIOD_PRESET_LABELS[period.preset] : formatDateRange(period);

  function selectPeriod(selection: PeriodSelection) {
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
        <Sheet {...sheetProps} title="Period">
          <PeriodChoice period={period} onChange={selectPeriod} />
        </Sheet>
      )}
    </>
  );
}
