import { formatNumber, formatQuantity } from '../common/numberFormat';
import { getVisitDate, type LocalDate } from '../time/localTime';
import { formatDuration, formatRecentDate, formatTime } from '../time/timeFormat';
import type { DeliveryLine, ReportContent } from './report';
import { isEffectiveReport, type ReportRow } from './reportSummary';

/** Formats `unitsSold`, or the reason why the reading has no difference. */
export function formatUnitsSold(
  reading: Pick<ReportContent, 'counterPrev' | 'counterReset' | 'unitsSold'>,
): string {
  if (reading.unitsSold !== null) {
    return formatNumber(reading.unitsSold);
  }
  if (reading.counterReset) {
    return 'counter reset';
  }
  return reading.counterPrev === null ? 'first reading' : 'runs backwards';
}

/** Formats the figure that totals use. */
export function formatEffectiveUnitsSold(row: ReportRow): string {
  return isEffectiveReport(row)
    ? formatUnitsSold({ ...row, unitsSold: row.effectiveUnitsSold })
    : '–';
}

/** "10:28–10:52 · 24 min" */
export function formatVisitTime(
  report: Pick<ReportContent, 'startAt' | 'endAt' | 'minutes' | 'utcOffsetMinutes'>,
): string {
  const startTime = formatTime(report.startAt, report.utcOffsetMinutes);
  const endTime = formatTime(report.endAt, report.utcOffsetMinutes);
  return `${startTime}–${endTime} · ${formatDuration(report.minutes)}`;
}

/** "10:52" for a visit today; otherwise "7 Jan, 10:52". */
export function formatVisitStart(
  report: Pick<ReportContent, 'startAt' | 'utcOffsetMinutes'>,
  today: LocalDate,
): string {
  const date = getVisitDate(report);
  const time = formatTime(report.startAt, report.utcOffsetMinutes);
  return date === today ? time : `${formatRecentDate(date, today)}, ${time}`;
}

/** "OK" or "Fault: tube flickers" */
export function formatCheckResult(isOk: boolean, faultNote: string | null): string {
  if (isOk) {
    return 'OK';
  }
  return faultNote ? `Fault: ${faultNote}` : 'Fault';
}

/** "2.5 kg Espresso beans; 200 pcs Cups" */
export function formatDeliveryLines(
  lines: Pick<DeliveryLine, 'articleName' | 'quantity' | 'unit'>[],
): string {
  return lines.map(line => `${formatQuantity(line)} ${line.articleName}`).join('; ');
}
