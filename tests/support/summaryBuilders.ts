import type { ReportSummary } from '../../src/domain/reports/reportSummary';
import { createReportSummary } from '../../src/domain/summaries/createReportSummary';
import { buildSealedReport } from './builders';

/** Returns a verified, unbilled summary. Minutes and units sold derive from `overrides`. */
export function buildReportSummary(overrides: Partial<ReportSummary> = {}): ReportSummary {
  const report = buildSealedReport({ ...overrides, deliveryLines: [] });
  return {
    ...createReportSummary(report, { verificationStatus: 'verified', missingFilePaths: [] }),
    ...overrides,
  };
}
