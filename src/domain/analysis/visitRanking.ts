import { groupBy } from '../common/groupBy';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';

export interface RankingEntry {
  id: string;
  label: string;
  count: number;
}

/** Counts the effective reports per id, in descending order. */
export function rankByVisitCount(
  rows: readonly ReportRow[],
  getId: (row: ReportRow) => string,
  getLabel: (row: ReportRow) => string,
): RankingEntry[] {
  return [...groupBy(rows.filter(isEffectiveReport), getId)]
    .map(([id, visits]) => ({
      id,
      label: getLabel(visits[visits.length - 1]),
      count: visits.length,
    }))
    .sort((first, second) => second.count - first.count);
}
