import {
  FieldPath,
  FieldValue,
  Timestamp,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { ReportSummary } from '../../../src/domain/reports/reportSummary';
import { planSummaryChange } from '../../../src/domain/summaries/planSummaryChange';
import { decodeSnapshot, getDatabase, toDocumentData } from '../common/database';
import { writeSummaries } from './writeSummaries';

/**
 * Stores a new or voided summary, the summaries that it affects and the machine's visit fields.
 * It reads before it writes, so `transaction` must have no writes yet.
 */
export async function applySummaryChange(
  transaction: Transaction,
  changedSummary: ReportSummary,
): Promise<void> {
  const { companyId, machineId } = changedSummary;
  const machine = await transaction.get(getDatabase().collection('machines').doc(machineId));
  const summaries = getDatabase()
    .collection('reportSummaries')
    .where('companyId', '==', companyId)
    .where('machineId', '==', machineId);
  const visitsLatestFirst = summaries
    .where('isEffective', '==', true)
    .orderBy('startAt', 'desc')
    .orderBy('counterNow', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');

  async function listSummaries(query: Query): Promise<ReportSummary[]> {
    const snapshot = await transaction.get(query);
    return snapshot.docs.map(decodeSnapshot) as ReportSummary[];
  }

  const { summariesToWrite, visitFields } = await planSummaryChange(changedSummary, {
    openingCounter: machine.get('openingCounter') ?? null,
    listVersions: visitKey => listSummaries(summaries.where('visitKey', '==', visitKey)),
    listVisitsFrom: startAt =>
      listSummaries(visitsLatestFirst.where('startAt', '>=', Timestamp.fromMillis(startAt))),
    listVisitsBefore: (startAt, limit) =>
      listSummaries(
        visitsLatestFirst.where('startAt', '<', Timestamp.fromMillis(startAt)).limit(limit),
      ),
  });

  writeSummaries(transaction, summariesToWrite);
  // The machine's registration may never have arrived, and a mismatch can name any machineId.
  if (machine.get('companyId') === companyId) {
    transaction.update(machine.ref, {
      ...toDocumentData(visitFields),
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
  }
}
