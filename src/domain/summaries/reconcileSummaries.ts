import { compareStrings } from '../common/text';
import {
  REPORT_FLAGS,
  type ReportFlag,
  type ReportRow,
  type ReportSummary,
} from '../reports/reportSummary';
import { listEffectiveVisits } from './visitOrder';

interface CounterResult {
  unitsSold: number | null;
  flag: 'counterReset' | 'counterBackwards' | null;
}

const UNCOUNTED_RESULT: CounterResult = { unitsSold: null, flag: null };

/** The versions of one visit share this key, so they group only within one author and machine. */
export function getVisitKey({ id, originalReportId, userId, machineId }: ReportRow): string {
  return `${userId}/${machineId}/${originalReportId ?? id}`;
}

export function markSupersededVersions<Row extends ReportRow>(summaries: readonly Row[]): Row[] {
  const ascendingVersions = summaries
    .filter(summary => summary.verificationStatus !== 'mismatch')
    .sort(
      (first, second) => first.revision - second.revision || compareStrings(first.id, second.id),
    );
  const latestIdByVisitKey = new Map(
    ascendingVersions.map(version => [getVisitKey(version), version.id]),
  );
  return summaries.map(summary => {
    const latestId = latestIdByVisitKey.get(getVisitKey(summary)) ?? null;
    const isSuperseded = summary.verificationStatus !== 'mismatch' && latestId !== summary.id;
    return { ...summary, supersededByReportId: isSuperseded ? latestId : null };
  });
}

/** A void cancels every version of the visit, including a correction that arrives after it. */
function inheritVoids(summaries: readonly ReportSummary[]): ReportSummary[] {
  const isVersion = (summary: ReportSummary) => summary.verificationStatus !== 'mismatch';
  const voidedVersions = summaries.filter(
    summary => isVersion(summary) && summary.voidedAt !== null,
  );
  const voidsByVisitKey = new Map(
    voidedVersions.map(version => [
      getVisitKey(version),
      { voidedAt: version.voidedAt, voidReason: version.voidReason },
    ]),
  );
  return summaries.map(summary =>
    isVersion(summary) ? { ...summary, ...voidsByVisitKey.get(getVisitKey(summary)) } : summary,
  );
}

function evaluateCounter(visit: ReportRow, precedingCounter: number | null): CounterResult {
  if (precedingCounter === null) {
    return { unitsSold: visit.unitsSold, flag: visit.counterReset ? 'counterReset' : null };
  }
  const difference = visit.counterNow - precedingCounter;
  // A phone that has not received an earlier reset confirms the same reset a second time.
  const isStaleReset = precedingCounter !== visit.counterPrev && difference >= 0;
  if (visit.counterReset && !isStaleReset) {
    return { unitsSold: null, flag: 'counterReset' };
  }
  return difference < 0
    ? { unitsSold: null, flag: 'counterBackwards' }
    : { unitsSold: difference, flag: null };
}

function listRaisedFlags(summary: ReportSummary, counterFlag: CounterResult['flag']): ReportFlag[] {
  if (summary.voidedAt !== null || summary.supersededByReportId !== null) {
    return [];
  }
  if (summary.verificationStatus === 'mismatch') {
    return ['mismatch'];
  }
  const conditions: Partial<Record<ReportFlag, boolean>> = {
    powerFault: !summary.powerOk,
    lightingFault: !summary.lightingOk,
    fileMissing: summary.verificationStatus === 'fileMissing',
  };
  return REPORT_FLAGS.filter(flag => conditions[flag] || flag === counterFlag);
}

/** Reconciles the end of a machine's history. `precedingCounter` is the reading before it. */
export function reconcileSummariesAfter(
  precedingCounter: number | null,
  summaries: readonly ReportSummary[],
): ReportSummary[] {
  const versions = markSupersededVersions(inheritVoids(summaries));
  const counterResults = new Map<string, CounterResult>();
  let lastCounter = precedingCounter;
  for (const visit of listEffectiveVisits(versions)) {
    counterResults.set(visit.id, evaluateCounter(visit, lastCounter));
    lastCounter = visit.counterNow;
  }
  return versions.map(summary => {
    const counterResult = counterResults.get(summary.id) ?? UNCOUNTED_RESULT;
    const openFlags = listRaisedFlags(summary, counterResult.flag).filter(
      flag => !summary.resolvedFlags.includes(flag),
    );
    return { ...summary, effectiveUnitsSold: counterResult.unitsSold, openFlags };
  });
}

/**
 * Recomputes `supersededByReportId`, `effectiveUnitsSold` and `openFlags` for all summaries of one
 * machine. The values do not depend on the input order, which the result keeps.
 */
export function reconcileSummaries(summaries: readonly ReportSummary[]): ReportSummary[] {
  return reconcileSummariesAfter(null, summaries);
}
