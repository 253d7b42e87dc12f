import { groupBy } from '../common/groupBy';
import { isEffectiveReport, type ReportRow } from '../reports/reportSummary';
import { calculateAverageVisitIntervalDays } from '../summaries/machineVisitFields';
import { sumUnitsSold } from './reportTotals';

export interface MachineFigures {
  id: string;
  /** Supplies the code, the model and the customer. */
  lastVisit: ReportRow;
  visitCount: number;
  unitsSold: number;
  averageIntervalDays: number | null;
}

export function analyzeMachines(rows: readonly ReportRow[]): MachineFigures[] {
  // The code identifies a machine as well as the id does, and is much shorter to compare.
  return [...groupBy(rows.filter(isEffectiveReport), row => row.machineQr).values()].map(
    visits => ({
      id: visits[0].machineId,
      lastVisit: visits.reduce((last, visit) => (visit.startAt > last.startAt ? visit : last)),
      visitCount: visits.length,
      unitsSold: sumUnitsSold(visits),
      averageIntervalDays: calculateAverageVisitIntervalDays(visits),
    }),
  );
}
