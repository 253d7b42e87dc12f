import type { ReportSummary } from '../../src/domain/reports/reportSummary';
import { createReportSummary } from '../../src/domain/summaries/createReportSummary';
import { DAY_MS } from '../../src/domain/time/localTime';
import { buildSealedReport } from './builders';

export const MONDAY_START_AT = Date.parse('2026-11-02T09:00:00Z');

/** Returns a verified, unbilled summary. Minutes and units sold derive from `overrides`. */
export function buildReportSummary(overrides: Partial<ReportSummary> = {}): ReportSummary {
  const report = buildSealedReport({ ...overrides, deliveryLines: [] });
  return {
    ...createReportSummary(report, { verificationStatus: 'verified', missingFilePaths: [] }),
    ...overrides,
  };
}

/** Returns the summary of a visit `dayIndex` days after `MONDAY_START_AT`. */
export function buildVisitSummary(
  dayIndex: number,
  overrides: Partial<ReportSummary> = {},
): ReportSummary {
  return buildReportSummary({ startAt: MONDAY_START_AT + dayIndex * DAY_MS, ...overrides });
}
