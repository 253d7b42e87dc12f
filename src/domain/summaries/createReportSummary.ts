import type { ReportContent } from '../reports/report';
import type { ReportListFields, ReportRow, ReportSummary } from '../reports/reportSummary';

export type SummarizedFields = ReportListFields &
  Pick<ReportContent, 'powerNote' | 'lightingNote' | 'customerSignerName'>;

export type Verification = Pick<ReportSummary, 'verificationStatus' | 'missingFilePaths'>;

/** Returns the row that lists show for a report that the server has not summarized yet. */
export function toReportRow(report: ReportListFields): ReportRow {
  return {
    id: report.id,
    originalReportId: report.originalReportId,
    revision: report.revision,
    companyId: report.companyId,
    currency: report.currency,
    hourlyRate: report.hourlyRate,
    userId: report.userId,
    userName: report.userName,
    customerId: report.customerId,
    customerName: report.customerName,
    machineId: report.machineId,
    machineQr: report.machineQr,
    machineModel: report.machineModel,
    activities: report.activities,
    activityLabels: report.activityLabels,
    powerOk: report.powerOk,
    lightingOk: report.lightingOk,
    counterPrev: report.counterPrev,
    counterNow: report.counterNow,
    counterReset: report.counterReset,
    unitsSold: report.unitsSold,
    startAt: report.startAt,
    endAt: report.endAt,
    minutes: report.minutes,
    utcOffsetMinutes: report.utcOffsetMinutes,
    deliveryLines: report.deliveryLines.map(line => ({
      articleId: line.articleId,
      articleName: line.articleName,
      quantity: line.quantity,
      unit: line.unit,
      unitPrice: line.unitPrice,
    })),
    verificationStatus: 'verified',
    effectiveUnitsSold: report.unitsSold,
    supersededByReportId: null,
    voidedAt: null,
    openFlags: [],
    statementId: null,
    creditStatementId: null,
  };
}

/** Supersession, `effectiveUnitsSold` and `openFlags` are final only after `reconcileSummaries`. */
export function createReportSummary(
  report: SummarizedFields,
  { verificationStatus, missingFilePaths }: Verification,
): ReportSummary {
  return {
    ...toReportRow(report),
    powerNote: report.powerNote,
    lightingNote: report.lightingNote,
    customerSignerName: report.customerSignerName,
    verificationStatus,
    missingFilePaths,
    resolvedFlags: [],
    voidReason: null,
  };
}
