import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { toLocalDate, type LocalDate } from '../../../domain/time/localTime';
import type { DateRange } from '../../../domain/time/period';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

const CALENDAR_PROPS = {
  visible: true,
  locale: LOCALE,
  startWeekOnMonday: true,
  saveLabel: 'Apply',
  startYear: 2015,
  endYear: 2060,
};

// The calendar works with Date objects in the device's time zone.
function toCalendarDate(date: LocalDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

function parseCalendarDate(date: Date): LocalDate {
  return toLocalDate(date.getTime(), -date.getTimezoneOffset());
}

interface PickerProps<Value> {
  title: string;
  value: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

export function SingleDatePicker({ title, value, onSelect, onClose }: PickerProps<LocalDate>) {
  return (
    <DatePickerModal
      {...CALENDAR_PROPS}
      mode="single"
      label={title}
      date={toCalendarDate(value)}
      onDismiss={onClose}
      onConfirm={({ date }) => (date ? onSelect(parseCalendarDate(date)) : onClose())}
    />
  );
}

export function DateRangePicker({ title, value, onSelect, onClose }: PickerProps<DateRange>) {
  return (
    <DatePickerModal
      {...CALENDAR_PROPS}
      mode="range"
      label={title}
      startDate={toCalendarDate(value.from)}
      endDate={toCalendarDate(value.to)}
      onDismiss={onClose}
      onConfirm={({ startDate, endDate }) =>
        startDate
          ? onSelect({
              from: parseCalendarDate(startDate),
              to: parseCalendarDate(endDate ?? startDate),
            })
          : onClose()
      }
    />
  );
}

/** The value is the count of minutes since midnight. */
export function TimeOfDayPicker({ title, value, onSelect, onClose }: PickerProps<number>) {
  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={LOCALE}
      label={title}
      confirmLabel="Apply"
      hours={Math.floor(value / 60)}
      minutes={value % 60}
      onDismiss={onClose}
      onConfirm={({ hours, minutes }) => onSelect((hours % 24) * 60 + minutes)}
    />
  );
}
