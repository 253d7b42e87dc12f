import type { MachineVisitFields } from '../masterData/machine';
import { toLastVisit, type ReportRow, type ReportSummary } from '../reports/reportSummary';
import { getEpochDay } from '../time/localTime';
import { listEffectiveVisits } from './visitOrder';

/** A machine's averages cover this many visits, so they follow a change of the visit interval. */
export const RECENT_VISIT_COUNT = 10;

type VisitTime = Pick<ReportRow, 'startAt' | 'utcOffsetMinutes'>;

function getVisitDay({ startAt, utcOffsetMinutes }: VisitTime): number {
  return getEpochDay(startAt, utcOffsetMinutes);
}

/**
 * `visits` are effective reports of one machine in any order. Visits on one date count once.
 * Returns null for fewer than two dates.
 */
export function calculateAverageVisitIntervalDays(visits: readonly VisitTime[]): number | null {
  const visitDays = [...new Set(visits.map(getVisitDay))];
  if (visitDays.length < 2) {
    return null;
  }
  return (Math.max(...visitDays) - Math.min(...visitDays)) / (visitDays.length - 1);
}

/** An interval without a figure, such as one that ends in a reset, adds neither units nor days. */
function calculateUnitsSoldPerDay(orderedVisits: readonly ReportRow[]): number | null {
  let unitsSold = 0;
  let dayCount = 0;
  orderedVisits.forEach((visit, index) => {
    if (index > 0 && visit.effectiveUnitsSold !== null) {
      unitsSold += visit.effectiveUnitsSold;
      dayCount += getVisitDay(visit) - getVisitDay(orderedVisits[index - 1]);
    }
  });
  return dayCount > 0 ? unitsSold / dayCount : null;
}

/** `summaries` are reconciled, in any order, and include the machine's recent effective reports. */
export function deriveMachineVisitFields(
  summaries: readonly ReportSummary[],
  openingCounter: number | null,
): MachineVisitFields {
  const recentVisits = listEffectiveVisits(summaries).slice(-RECENT_VISIT_COUNT);
  const latestVisit = recentVisits.at(-1);
  return {
    openingCounter,
    lastCounter: latestVisit?.counterNow ?? openingCounter,
    lastVisitAt: latestVisit?.startAt ?? null,
    lastVisit: latestVisit ? toLastVisit(latestVisit) : null,
    averageVisitIntervalDays: calculateAverageVisitIntervalDays(recentVisits),
    unitsSoldPerDay: calculateUnitsSoldPerDay(recentVisits),
  };
}
