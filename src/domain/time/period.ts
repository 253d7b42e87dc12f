import { z } from 'zod';
import { addDays, getMonthStart, getWeekStart, type LocalDate } from './localTime';
import { formatDate } from './timeFormat';

/** A range of dates. Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const PERIOD_PRESET_LABELS = {
  today: 'Today',
  thisWeek: 'This week',
  last30Days: 'Last 30 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  last90Days: 'Last 90 days',
  thisYear: 'This year',
  last12Months: 'Last 12 months',
} as const;

export type PeriodPreset = keyof typeof PERIOD_PRESET_LABELS;

/** A preset or an explicit range, flat so that it can serve as URL parameters. */
export interface PeriodSelection {
  period?: PeriodPreset;
  from?: LocalDate;
  to?: LocalDate;
}

export interface Period extends DateRange {
  /** Null for an explicit range. */
  preset: PeriodPreset | null;
}

const dateRangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from >= '2000' && from <= to && to < '2100');

export function getPresetRange(preset: PeriodPreset, today: LocalDate): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'thisWeek':
      return { from: getWeekStart(today), to: today };
    case 'last30Days':
      return { from: addDays(today, -29), to: today };
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth': {
      const lastMonthEnd = addDays(getMonthStart(today), -1);
      return { from: getMonthStart(lastMonthEnd), to: lastMonthEnd };
    }
    case 'last90Days':
      return { from: addDays(today, -89), to: today };
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
    case 'last12Months':
      return { from: addDays(today, -364), to: today };
  }
}

/** `selection` can come from an edited URL, so invalid values resolve to `defaultPreset`. */
export function resolvePeriod(
  selection: PeriodSelection | undefined,
  today: LocalDate,
  defaultPreset: PeriodPreset = 'last30Days',
): Period {
  const explicitRange = dateRangeSchema.safeParse(selection);
  if (explicitRange.success) {
    return { ...explicitRange.data, preset: null };
  }
  const requestedPreset = selection?.period;
  const preset =
    requestedPreset && Object.keys(PERIOD_PRESET_LABELS).includes(requestedPreset)
      ? requestedPreset
      : defaultPreset;
  return { ...getPresetRange(preset, today), preset };
}

export function isDateInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** "10 Dec 2026 – 8 Jan 2027" */
export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

/** "2026-12-10_2027-01-08", for file names. */
export function formatRangeForFileName({ from, to }: DateRange): string {
  return `${from}_${to}`;
}

export function toPeriodSelection({ preset, from, to }: Period): PeriodSelection {
  return preset ? { period: preset } : { from, to };
}
