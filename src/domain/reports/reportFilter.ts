import { getVisitEpochDay, toEpochDay } from '../time/localTime';
import type { DateRange } from '../time/period';
import { getReportNumber } from './reportNumber';
import type { ReportRow } from './reportSummary';

export interface ReportFilter {
  userId?: string;
  customerId?: string;
  machineId?: string;
  activityId?: string;
}

export function filterReportRows(
  rows: readonly ReportRow[],
  { userId, customerId, machineId, activityId }: ReportFilter,
): ReportRow[] {
  return rows.filter(
    row =>
      (!userId || row.userId === userId) &&
      (!customerId || row.customerId === customerId) &&
      (!machineId || row.machineId === machineId) &&
      (!activityId || row.activities.includes(activityId)),
  );
}

export function filterByVisitDate<Row extends ReportRow>(
  rows: readonly Row[],
  { from, to }: DateRange,
): Row[] {
  const firstDay = toEpochDay(from);
  const lastDay = toEpochDay(to);
  return rows.filter(row => {
    const visitDay = getVisitEpochDay(row);
    return visitDay >= firstDay && visitDay <= lastDay;
  });
}

export function sortNewestFirst<Row extends ReportRow>(rows: readonly Row[]): Row[] {
  return [...rows].sort(
    (first, second) => second.startAt - first.startAt || second.revision - first.revision,
  );
}

export function getReportSearchText(row: ReportRow): string {
  return `${getReportNumber(row)} ${row.customerName} ${row.machineQr} ${row.machineModel ?? ''} ${row.userName}`;
}
