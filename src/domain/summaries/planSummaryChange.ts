import type { MachineVisitFields } from '../masterData/machine';
import type { ReportSummary } from '../reports/reportSummary';
import { deriveMachineVisitFields, RECENT_VISIT_COUNT } from './machineVisitFields';
import { getVisitKey, reconcileSummariesAfter } from './reconcileSummaries';

/** Reads the stored summaries of one machine. */
export interface MachineHistory {
  openingCounter: number | null;
  listVersions(visitKey: string): Promise<ReportSummary[]>;
  /** Returns the effective reports that start at or after `startAt`. */
  listVisitsFrom(startAt: number): Promise<ReportSummary[]>;
  /** Returns the last `limit` effective reports that start before `startAt`, latest first. */
  listVisitsBefore(startAt: number, limit: number): Promise<ReportSummary[]>;
}

interface SummaryChangePlan {
  summariesToWrite: ReportSummary[];
  visitFields: MachineVisitFields;
}

function hasSameDerivedState(first: ReportSummary, second: ReportSummary): boolean {
  return (
    first.supersededByReportId === second.supersededByReportId &&
    first.voidedAt === second.voidedAt &&
    first.effectiveUnitsSold === second.effectiveUnitsSold &&
    first.openFlags.join() === second.openFlags.join()
  );
}

/**
 * Returns the writes that follow from adding or voiding `changedSummary`. No visit before its
 * earliest version can change, so the reads grow with the report's lateness and not with the
 * machine's history.
 */
export async function planSummaryChange(
  changedSummary: ReportSummary,
  history: MachineHistory,
): Promise<SummaryChangePlan> {
  const visitKey = getVisitKey(changedSummary);
  const storedVersions = await history.listVersions(visitKey);
  const versions = [changedSummary, ...storedVersions.filter(({ id }) => id !== changedSummary.id)];
  const earliestStartAt = Math.min(...versions.map(version => version.startAt));
  const [earlierVisits, laterVisits] = await Promise.all([
    history.listVisitsBefore(earliestStartAt, RECENT_VISIT_COUNT),
    history.listVisitsFrom(earliestStartAt),
  ]);

  const affectedSummaries = [
    ...versions,
    ...laterVisits.filter(visit => getVisitKey(visit) !== visitKey),
  ];
  const precedingCounter = earlierVisits.at(0)?.counterNow ?? null;
  const reconciledSummaries = reconcileSummariesAfter(precedingCounter, affectedSummaries);
  return {
    summariesToWrite: reconciledSummaries.filter(
      (summary, index) =>
        summary.id === changedSummary.id || !hasSameDerivedState(summary, affectedSummaries[index]),
    ),
    visitFields: deriveMachineVisitFields(
      [...earlierVisits, ...reconciledSummaries],
      history.openingCounter,
    ),
  };
}
