import type { WorkingDay, WorkingMonth } from '../../../domain/analysis/workingHours';
import { formatCount } from '../../../domain/common/numberFormat';
import {
  formatDuration,
  formatMonth,
  formatShortDate,
  formatTime,
  formatWeekdayDate,
} from '../../../domain/time/timeFormat';
import { TrailingFigure, type ListRowContentProps } from '../../../shared/components/lists/ListRow';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import {
  TECHNICIAN_NAME_COLUMN,
  TIME_ON_SITE_COLUMN,
  VISIT_COUNT_COLUMN,
} from '../../analysis/components/analysisColumns';

function formatFirstStart({ firstVisit }: WorkingDay): string {
  return formatTime(firstVisit.startAt, firstVisit.utcOffsetMinutes);
}

function formatLastEnd({ lastVisit }: WorkingDay): string {
  return formatTime(lastVisit.endAt, lastVisit.utcOffsetMinutes);
}

export const DAY_COLUMNS: TableColumn<WorkingDay>[] = [
  {
    key: 'date',
    header: 'Date',
    width: 190,
    getValue: day => day.date,
    renderCell: day => formatWeekdayDate(day.date),
  },
  TECHNICIAN_NAME_COLUMN,
  { key: 'start', header: 'First start', width: 100, isNumeric: true, getValue: formatFirstStart },
  { key: 'end', header: 'Last end', width: 84, isNumeric: true, getValue: formatLastEnd },
  VISIT_COUNT_COLUMN,
  TIME_ON_SITE_COLUMN,
];

export const MONTH_COLUMNS: TableColumn<WorkingMonth>[] = [
  {
    key: 'date',
    header: 'Month',
    getValue: month => month.monthStart,
    renderCell: month => formatMonth(month.monthStart),
  },
  TECHNICIAN_NAME_COLUMN,
  { key: 'days', header: 'Days', width: 72, isNumeric: true, getValue: month => month.dayCount },
  VISIT_COUNT_COLUMN,
  TIME_ON_SITE_COLUMN,
];

function describeWorkingTime(
  { userName, minutes, visitCount }: WorkingDay | WorkingMonth,
  subtitle: string,
): ListRowContentProps {
  return {
    title: userName,
    subtitle,
    trailing: (
      <TrailingFigure value={formatDuration(minutes)} unit={formatCount(visitCount, 'visit')} />
    ),
  };
}

export function describeWorkingDay(day: WorkingDay): ListRowContentProps {
  return describeWorkingTime(
    day,
    `${formatShortDate(day.date)} · ${formatFirstStart(day)}–${formatLastEnd(day)}`,
  );
}

export function describeWorkingMonth(month: WorkingMonth): ListRowContentProps {
  return describeWorkingTime(
    month,
    `${formatMonth(month.monthStart)} · ${formatCount(month.dayCount, 'day')}`,
  );
}
