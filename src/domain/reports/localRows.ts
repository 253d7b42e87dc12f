import { markSupersededVersions } from '../summaries/reconcileSummaries';
import type { ReportRow } from './reportSummary';

/** Adds the rows that only this phone has. A correction that is still pending replaces its original. */
export function mergeLocalRows(
  serverRows: readonly ReportRow[],
  localRows: readonly ReportRow[],
): ReportRow[] {
  const rows = [...new Map([...localRows, ...serverRows].map(row => [row.id, row])).values()];
  // The server may know a correction that is not among `rows`, so its verdict stands.
  return markSupersededVersions(rows).map((row, index) =>
    rows[index].supersededByReportId ? rows[index] : row,
  );
}
