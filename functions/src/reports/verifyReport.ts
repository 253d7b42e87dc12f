import { GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { ZodError } from 'zod';
import { FUNCTIONS_REGION } from '../../../src/domain/common/functionsRegion';
import { writeAuditEntry } from '../common/auditEntries';
import { decodeSnapshot, getDatabase } from '../common/database';
import { applySummaryChange } from './applySummaryChange';
import { inspectReport, type ReportInspection } from './inspectReport';
import { createVerificationEvent } from './reportAudit';

/** Simultaneous reports for one machine conflict. A retry here is faster than a redelivery. */
const MAX_TRANSACTION_ATTEMPTS = 10;

/** An event can be delivered more than once. The first delivery's summary marks it as done. */
function recordInspection({ summary, problems }: ReportInspection): Promise<void> {
  const { id, companyId, userId, userName } = summary;
  const summaryReference = getDatabase().collection('reportSummaries').doc(id);
  return getDatabase().runTransaction(
    async transaction => {
      if ((await transaction.get(summaryReference)).exists) {
        return;
      }
      await applySummaryChange(transaction, summary);
      writeAuditEntry(
        transaction,
        { id: userId, companyId, displayName: userName },
        { ...createVerificationEvent(summary, problems), targetId: id },
      );
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}

/** True for a document without an author, and for a write that exceeds a Firestore limit. */
function isPermanentFailure(error: unknown): boolean {
  if (error instanceof Error && 'code' in error && error.code === GrpcStatus.INVALID_ARGUMENT) {
    // Firestore reports an expired or closed transaction with the same code.
    return !/transaction (has expired|is invalid)/i.test(error.message);
  }
  return error instanceof ZodError;
}

export const verifyReport = onDocumentCreated(
  {
    document: 'reports/{reportId}',
    region: FUNCTIONS_REGION,
    retry: true,
    memory: '512MiB',
    concurrency: 20,
  },
  async ({ data: snapshot, params, time }) => {
    try {
      const fields = snapshot && decodeSnapshot(snapshot);
      await recordInspection(await inspectReport(fields, Date.parse(time)));
    } catch (error) {
      // Throwing requests a redelivery.
      if (!isPermanentFailure(error)) {
        throw error;
      }
      logger.error(`reportId ${params.reportId} cannot be summarized`, error);
    }
  },
);
