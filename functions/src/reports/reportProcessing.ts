import type { Transaction } from 'firebase-admin/firestore';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';
import {
  resolveReportFlagRequestSchema,
  voidReportRequestSchema,
} from '../../../src/domain/requests/reportProcessing';
import { writeAuditEntry } from '../common/auditEntries';
import { createUserFacingError, defineCallable } from '../common/callable';
import { decodeSnapshot, getDatabase } from '../common/database';
import { applySummaryChange } from './applySummaryChange';
import { describeReport } from './reportAudit';
import { writeSummaries } from './writeSummaries';

/** Another company's report is indistinguishable from a missing one. */
async function readCompanySummary(
  transaction: Transaction,
  companyId: string,
  reportId: string,
): Promise<ReportSummary> {
  const snapshot = await transaction.get(getDatabase().collection('reportSummaries').doc(reportId));
  if (snapshot.get('companyId') !== companyId) {
    throw createUserFacingError('not-found', 'This report could not be found.');
  }
  return decodeSnapshot(snapshot) as ReportSummary;
}

/** Voiding a voided report changes nothing, so a retry is safe. */
export const voidReport = defineCallable({
  accessLevel: 'manager',
  requestSchema: voidReportRequestSchema,
  handleRequest: ({ reportId, reason }, { user }) =>
    getDatabase().runTransaction(async transaction => {
      const summary = await readCompanySummary(transaction, user.companyId, reportId);
      if (summary.voidedAt !== null) {
        return;
      }
      if (summary.supersededByReportId !== null) {
        throw createUserFacingError(
          'failed-precondition',
          'This report has been replaced by a correction. Void the correction instead.',
        );
      }
      await applySummaryChange(transaction, {
        ...summary,
        voidedAt: Date.now(),
        voidReason: reason,
      });
      writeAuditEntry(transaction, user, {
        action: 'reportVoided',
        targetId: reportId,
        details: { ...describeReport(summary), reason },
      });
    }),
});

/** Resolving a flag that is not open changes nothing, so two managers can resolve it at once. */
export const resolveReportFlag = defineCallable({
  accessLevel: 'manager',
  requestSchema: resolveReportFlagRequestSchema,
  handleRequest: ({ reportId, flag, note }, { user }) =>
    getDatabase().runTransaction(async transaction => {
      const summary = await readCompanySummary(transaction, user.companyId, reportId);
      if (!summary.openFlags.includes(flag)) {
        return;
      }
      const openFlags = summary.openFlags.filter(openFlag => openFlag !== flag);
      const resolvedFlags = [...summary.resolvedFlags, flag];
      writeSummaries(transaction, [{ ...summary, openFlags, resolvedFlags }]);
      writeAuditEntry(transaction, user, {
        action: 'reportFlagResolved',
        targetId: reportId,
        details: { ...describeReport(summary), flag, note },
      });
    }),
});
