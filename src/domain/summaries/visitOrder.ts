import { compareStrings } from '../common/text';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';

/** Returns the effective reports by `startAt`, with ties ordered by `counterNow` and `id`. */
export function listEffectiveVisits<Row extends ReportRow>(rows: readonly Row[]): Row[] {
  return rows
    .filter(isEffectiveReport)
    .sort(
      (first, second) =>
        first.startAt - second.startAt ||
        first.counterNow - second.counterNow ||
        compareStrings(first.id, second.id),
    );
}
