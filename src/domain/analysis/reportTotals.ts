import { sumBy } from '../common/sumBy';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';
import { calculateMinutesOnSite } from './workingHours';

export interface ReportTotals {
  visitCount: number;
  minutes: number;
  unitsSold: number;
  machineCount: number;
}

export function sumUnitsSold(rows: readonly ReportRow[]): number {
  return sumBy(rows, row => (isEffectiveReport(row) ? row.effectiveUnitsSold : null));
}

/** Counts effective reports only. */
export function calculateTotals(rows: readonly ReportRow[]): ReportTotals {
  const visits = rows.filter(isEffectiveReport);
  return {
    visitCount: visits.length,
    minutes: calculateMinutesOnSite(visits),
    unitsSold: sumUnitsSold(visits),
    machineCount: new Set(visits.map(visit => visit.machineQr)).size,
  };
}
