import type { AuditActor } from '../../functions/src/common/auditEntries';
import { createVerificationEvent, describeReport } from '../../functions/src/reports/reportAudit';
import type { AuditEvent } from '../../src/domain/audit/auditEntry';
import { previewStatements, selectPendingRows } from '../../src/domain/billing/billingPreview';
import { issueStatements, markBilledRows } from '../../src/domain/billing/issueStatements';
import type { BillingStatement } from '../../src/domain/billing/statement';
import { groupBy } from '../../src/domain/common/groupBy';
import type { ReportSummary } from '../../src/domain/reports/reportSummary';
import { createReportSummary } from '../../src/domain/summaries/createReportSummary';
import { reconcileSummaries } from '../../src/domain/summaries/reconcileSummaries';
import { addDays, DAY_MS, getMonthStart, getVisitDate } from '../../src/domain/time/localTime';
import type { MasterData } from './generateMasterData';
import { getHostTime } from './hostTime';
import { deriveUuid } from './random';
import type { UploadedReport } from './sealWork';

const OPEN_FLAG_MAX_AGE_MS = 21 * DAY_MS;
const OFFICE_HOUR = 9;

export interface PastAuditEntry {
  actor: AuditActor;
  event: AuditEvent & { targetId: string };
  at: number;
}

/** Everything that the phones and the server have recorded for one company. */
export interface CompanyHistory extends MasterData {
  reports: UploadedReport[];
  summaries: ReportSummary[];
  statements: BillingStatement[];
  auditEntries: PastAuditEntry[];
}

/** What the server finds or is told about a report, where that differs from a plain verification. */
export type ReportOutcome = Partial<
  Pick<ReportSummary, 'verificationStatus' | 'missingFilePaths' | 'voidedAt' | 'voidReason'>
>;

export function createEmptyHistory(masterData: MasterData): CompanyHistory {
  return { ...masterData, reports: [], summaries: [], statements: [], auditEntries: [] };
}

function recordReport(history: CompanyHistory, report: UploadedReport, outcome?: ReportOutcome) {
  const summary = {
    ...createReportSummary(report, { verificationStatus: 'verified', missingFilePaths: [] }),
    ...outcome,
  };
  history.reports.push(report);
  history.summaries.push(summary);
  history.auditEntries.push({
    actor: { id: report.userId, companyId: report.companyId, displayName: report.userName },
    event: { ...createVerificationEvent(summary, []), targetId: report.id },
    at: report.serverCreatedAt,
  });
  if (summary.voidedAt && summary.voidReason) {
    const details = { ...describeReport(summary), reason: summary.voidReason };
    history.auditEntries.push({
      actor: history.users[0],
      event: { action: 'reportVoided', targetId: report.id, details },
      at: summary.voidedAt,
    });
  }
}

/** Does in memory what `verifyReport` and `voidReport` do, with the same domain rules. */
export function addReports(
  history: CompanyHistory,
  reports: UploadedReport[],
  outcomesByReportId: Record<string, ReportOutcome> = {},
): void {
  reports.forEach(report => recordReport(history, report, outcomesByReportId[report.id]));
  history.summaries = [...groupBy(history.summaries, summary => summary.machineId).values()]
    .flatMap(reconcileSummaries)
    .sort((first, second) => first.startAt - second.startAt);
}

/** Resolves each flag older than OPEN_FLAG_MAX_AGE_MS on the morning after its visit. */
export function resolveOldFlags(history: CompanyHistory, now: number): void {
  for (const summary of history.summaries.filter(row => now - row.startAt > OPEN_FLAG_MAX_AGE_MS)) {
    for (const flag of summary.openFlags.splice(0)) {
      summary.resolvedFlags.push(flag);
      const details = {
        ...describeReport(summary),
        flag,
        note: 'Repair booked with the customer.',
      };
      history.auditEntries.push({
        actor: history.users[0],
        event: { action: 'reportFlagResolved', targetId: summary.id, details },
        at: getHostTime(addDays(getVisitDate(summary), 1), OFFICE_HOUR),
      });
    }
  }
}

function billRows(history: CompanyHistory, rows: ReportSummary[]): void {
  const to = getVisitDate(rows[rows.length - 1]);
  const { company, articles, sites, users } = history;
  const previews = previewStatements(selectPendingRows(rows, { to }), {
    rows,
    company,
    articles,
    customers: sites.map(site => site.customer),
    referencedStatements: history.statements,
  });
  const statements = issueStatements(previews, company, history.statements.length, {
    runId: deriveUuid(`${company.id}/run/${to}`),
    to,
    createdAt: getHostTime(addDays(to, 1), OFFICE_HOUR),
    createdBy: users[0].id,
  });
  const billedRowsById = new Map(markBilledRows(rows, statements).map(row => [row.id, row]));
  history.summaries = history.summaries.map(summary => billedRowsById.get(summary.id) ?? summary);
  history.statements.push(...statements);
}

/** Bills the reports that start before `endAt`, in one run for each month. */
export function billReportsBefore(history: CompanyHistory, endAt: number): void {
  const dueRows = history.summaries.filter(summary => summary.startAt < endAt);
  for (const rows of groupBy(dueRows, row => getMonthStart(getVisitDate(row))).values()) {
    billRows(history, rows);
  }
}
