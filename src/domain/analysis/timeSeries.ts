import { groupBy } from '../common/groupBy';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';
import {
  addDays,
  countDaysBetween,
  getMonthStart,
  getVisitEpochDay,
  getWeekStart,
  toEpochDay,
  type LocalDate,
} from '../time/localTime';
import type { DateRange } from '../time/period';
import { formatDate, formatMonth, formatShortDate } from '../time/timeFormat';

export interface SeriesPoint {
  /** The first date of the interval. */
  date: LocalDate;
  label: string;
  shortLabel: string;
  value: number;
}

interface Granularity {
  name: 'day' | 'week' | 'month' | 'year';
  maxDayCount: number;
  getStart(date: LocalDate): LocalDate;
  formatLabel(date: LocalDate): string;
  formatShortLabel(date: LocalDate): string;
}

const GRANULARITIES: Granularity[] = [
  {
    name: 'day',
    maxDayCount: 45,
    getStart: date => date,
    formatLabel: formatDate,
    formatShortLabel: formatShortDate,
  },
  {
    name: 'week',
    maxDayCount: 200,
    getStart: getWeekStart,
    formatLabel: date => `Week of ${formatShortDate(date)}`,
    formatShortLabel: formatShortDate,
  },
  {
    name: 'month',
    maxDayCount: 1500,
    getStart: getMonthStart,
    formatLabel: formatMonth,
    formatShortLabel: date => `${formatMonth(date).slice(0, 3)} ’${date.slice(2, 4)}`,
  },
  {
    name: 'year',
    maxDayCount: Infinity,
    getStart: date => `${date.slice(0, 4)}-01-01`,
    formatLabel: date => date.slice(0, 4),
    formatShortLabel: date => date.slice(0, 4),
  },
];

/** Divides `range` into intervals that suit its length and measures the effective visits of each. */
export function buildTimeSeries(
  rows: readonly ReportRow[],
  range: DateRange,
  measureVisits: (visits: ReportRow[]) => number,
) {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const [granularity] = GRANULARITIES.filter(({ maxDayCount }) => dayCount <= maxDayCount);
  const visitsByDay = groupBy(rows.filter(isEffectiveReport), getVisitEpochDay);
  const dates = Array.from({ length: dayCount }, (_value, index) => addDays(range.from, index));
  const points = [...groupBy(dates, granularity.getStart)].map(
    ([date, intervalDates]): SeriesPoint => ({
      date,
      label: granularity.formatLabel(date),
      shortLabel: granularity.formatShortLabel(date),
      value: measureVisits(
        intervalDates.flatMap(intervalDate => visitsByDay.get(toEpochDay(intervalDate)) ?? []),
      ),
    }),
  );
  return { intervalName: granularity.name, points };
}
