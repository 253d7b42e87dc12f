import { hashText } from '../common/sha256';
import type { ReportRow } from '../reports/reportSummary';
import { getVisitDate, getWeekStart, type LocalDate } from '../time/localTime';
import { decodeReportRow, encodeReportRow, type SharedValue } from './reportRowEncoding';

/** 48 bits. A key needs to be unique only among the values and reports of one document. */
const SHORT_KEY_LENGTH = 12;

type RowOwner = Pick<ReportRow, 'companyId' | 'userId'>;
type VisitTime = Pick<ReportRow, 'startAt' | 'utcOffsetMinutes'>;

/** The fields that the app reads. Only the server writes them, so they are not validated. */
interface WeeklySummary extends RowOwner {
  /** Maps each report id to the result of `encodeReportRow`. */
  rows: Record<string, string>;
  /** Maps each key that `rows` use to a `SharedValue` as JSON. */
  sharedValues: Record<string, string>;
}

/** Returns the Monday of the visit's local date. */
export function getVisitWeekStart(row: VisitTime): LocalDate {
  return getWeekStart(getVisitDate(row));
}

export function getWeeklySummaryId(row: RowOwner & VisitTime): string {
  return `${row.companyId}_${getVisitWeekStart(row)}_${row.userId}`;
}

export function createShortKey(text: string): string {
  return hashText(text).slice(0, SHORT_KEY_LENGTH);
}

/** A shared value's key is its hash, so the result can be merged into a document without a read. */
export function encodeWeeklyRows(reportRows: readonly ReportRow[]) {
  const sharedValues: Record<string, string> = {};

  function storeSharedValue(value: SharedValue): string {
    const json = JSON.stringify(value);
    const key = createShortKey(json);
    sharedValues[key] = json;
    return key;
  }

  const rows = Object.fromEntries(
    reportRows.map(row => [row.id, encodeReportRow(row, storeSharedValue)]),
  );
  return { rows, sharedValues };
}

/** Throws on an unknown row format, because a skipped row would silently lower every total. */
export function decodeWeeklySummary(documentData: unknown): ReportRow[] {
  const { companyId, userId, rows, sharedValues } = documentData as WeeklySummary;
  const sharedValuesByKey = new Map<string, SharedValue>(
    Object.entries(sharedValues).map(([key, json]) => [key, JSON.parse(json)]),
  );
  const context = { companyId, userId, sharedValuesByKey };
  return Object.entries(rows).map(([id, rowJson]) => decodeReportRow(id, rowJson, context));
}
