import type { LastVisit } from '../masterData/machine';
import type { DeliveryLine, ReportContent } from './report';

export type VerificationStatus = 'verified' | 'fileMissing' | 'mismatch';

export const REPORT_FLAGS = [
  'powerFault',
  'lightingFault',
  'fileMissing',
  'mismatch',
  'counterReset',
  'counterBackwards',
] as const;

export type ReportFlag = (typeof REPORT_FLAGS)[number];

/** The sealed fields that lists, analyses and billing need. */
export interface ReportListFields extends Pick<
  ReportContent,
  | 'id'
  | 'originalReportId'
  | 'revision'
  | 'companyId'
  | 'currency'
  | 'hourlyRate'
  | 'userId'
  | 'userName'
  | 'customerId'
  | 'customerName'
  | 'machineId'
  | 'machineQr'
  | 'machineModel'
  | 'activities'
  | 'activityLabels'
  | 'powerOk'
  | 'lightingOk'
  | 'counterPrev'
  | 'counterNow'
  | 'counterReset'
  | 'unitsSold'
  | 'startAt'
  | 'endAt'
  | 'minutes'
  | 'utcOffsetMinutes'
> {
  deliveryLines: Omit<DeliveryLine, 'reportId'>[];
}

/** The mutable, server-written state of an immutable report. */
export interface ReportState {
  verificationStatus: VerificationStatus;
  /** The difference from the machine's preceding effective report in `startAt` order. */
  effectiveUnitsSold: number | null;
  supersededByReportId: string | null;
  voidedAt: number | null;
  openFlags: ReportFlag[];
  statementId: string | null;
  creditStatementId: string | null;
}

/** One report as stored in a `weeklySummaries` document. */
export type ReportRow = ReportListFields & ReportState;

type VisitNotes = Pick<ReportContent, 'powerNote' | 'lightingNote' | 'customerSignerName'>;

/** A `reportSummaries` document: the row plus the texts that lists do not load. */
export interface ReportSummary extends ReportRow, VisitNotes {
  missingFilePaths: string[];
  resolvedFlags: ReportFlag[];
  voidReason: string | null;
}

/** Only effective reports count in any total. */
export function isEffectiveReport(state: ReportState): boolean {
  return (
    state.verificationStatus !== 'mismatch' &&
    state.supersededByReportId === null &&
    state.voidedAt === null
  );
}

export function toLastVisit(report: ReportListFields & VisitNotes): LastVisit {
  return {
    reportId: report.id,
    userId: report.userId,
    userName: report.userName,
    customerId: report.customerId,
    utcOffsetMinutes: report.utcOffsetMinutes,
    activities: report.activities,
    deliveryLines: report.deliveryLines.map(({ articleId, quantity }) => ({ articleId, quantity })),
    customerSignerName: report.customerSignerName,
    powerNote: report.powerNote,
    lightingNote: report.lightingNote,
  };
}
