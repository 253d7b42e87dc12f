import type { WorkingDay, WorkingMonth } from '../analysis/workingHours';
import { toMidnightDate, toWallClockDate } from '../time/localTime';
import { createExportTable, type ExportColumn, type ExportTable } from './exportTable';

export const TIME_ON_SITE_COLUMNS: ExportColumn<Pick<WorkingDay, 'visitCount' | 'minutes'>>[] = [
  { header: 'Visits', type: 'number', getValue: ({ visitCount }) => visitCount },
  { header: 'Minutes on site', type: 'number', getValue: ({ minutes }) => minutes },
  {
    header: 'Hours on site',
    type: 'number',
    getValue: ({ minutes }) => Number((minutes / 60).toFixed(2)),
  },
];

const DAY_COLUMNS: ExportColumn<WorkingDay>[] = [
  { header: 'Technician', type: 'text', getValue: day => day.userName },
  { header: 'Date', type: 'date', getValue: day => toMidnightDate(day.date) },
  {
    header: 'First start',
    type: 'time',
    getValue: ({ firstVisit }) => toWallClockDate(firstVisit.startAt, firstVisit.utcOffsetMinutes),
  },
  {
    header: 'Last end',
    type: 'time',
    getValue: ({ lastVisit }) => toWallClockDate(lastVisit.endAt, lastVisit.utcOffsetMinutes),
  },
  ...TIME_ON_SITE_COLUMNS,
];

const MONTH_COLUMNS: ExportColumn<WorkingMonth>[] = [
  { header: 'Technician', type: 'text', getValue: month => month.userName },
  { header: 'Month', type: 'date', getValue: month => toMidnightDate(month.monthStart) },
  { header: 'Days worked', type: 'number', getValue: month => month.dayCount },
  ...TIME_ON_SITE_COLUMNS,
];

export function buildWorkingDayTable(days: readonly WorkingDay[]): ExportTable {
  return createExportTable('Days', DAY_COLUMNS, days);
}

export function buildWorkingMonthTable(months: readonly WorkingMonth[]): ExportTable {
  return createExportTable('Month totals', MONTH_COLUMNS, months);
}
