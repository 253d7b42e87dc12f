import type { AuditEvent } from '../../../src/domain/audit/auditEntry';
import { getReportNumber } from '../../../src/domain/reports/reportNumber';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';

/** Returns the details that every audit entry about a report has. */
export function describeReport(summary: ReportSummary) {
  return { reportNumber: getReportNumber(summary), customerName: summary.customerName };
}

export function createVerificationEvent(summary: ReportSummary, problems: string[]): AuditEvent {
  const { verificationStatus, missingFilePaths } = summary;
  const details = describeReport(summary);
  switch (verificationStatus) {
    case 'verified':
      return { action: 'reportVerified', details };
    case 'fileMissing':
      return { action: 'reportFileMissing', details: { ...details, missingFilePaths } };
    case 'mismatch':
      return { action: 'reportMismatch', details: { ...details, problems } };
  }
}
