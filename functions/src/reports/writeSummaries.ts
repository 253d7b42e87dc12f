import { FieldValue } from 'firebase-admin/firestore';
import { groupBy } from '../../../src/domain/common/groupBy';
import { isEffectiveReport, type ReportSummary } from '../../../src/domain/reports/reportSummary';
import { isBillingPending } from '../../../src/domain/summaries/billingPending';
import { getVisitKey } from '../../../src/domain/summaries/reconcileSummaries';
import {
  createShortKey,
  encodeWeeklyRows,
  getVisitWeekStart,
  getWeeklySummaryId,
} from '../../../src/domain/summaries/weeklySummary';
import { getDatabase, toDocumentData, type DocumentWriter } from '../common/database';

/** Fields that exist only so that queries can filter on them. */
function deriveQueryFields(summary: ReportSummary) {
  return {
    visitKey: getVisitKey(summary),
    isEffective: isEffectiveReport(summary),
    hasOpenFlags: summary.openFlags.length > 0,
    isBillingPending: isBillingPending(summary),
  };
}

/** Merges without reading, so reports of different machines never conflict on the document. */
function mergeWeeklyRows(writer: DocumentWriter, documentId: string, rows: ReportSummary[]): void {
  const reference = getDatabase().collection('weeklySummaries').doc(documentId);
  const pendingKeyTransforms = [...groupBy(rows, isBillingPending)].map(([isPending, group]) => {
    const keys = group.map(row => createShortKey(row.id));
    return isPending ? FieldValue.arrayUnion(...keys) : FieldValue.arrayRemove(...keys);
  });
  const [firstTransform, secondTransform] = pendingKeyTransforms;
  const fields = {
    companyId: rows[0].companyId,
    userId: rows[0].userId,
    weekStart: getVisitWeekStart(rows[0]),
    ...encodeWeeklyRows(rows),
    billingPendingKeys: firstTransform,
  };
  writer.set(reference, fields, { merge: true });
  // One write carries one transform per field, so adding and removing keys takes a second write.
  if (secondTransform) {
    writer.set(reference, { billingPendingKeys: secondTransform }, { merge: true });
  }
}

/**
 * The only writer of `reportSummaries` and `weeklySummaries`. It stores whole summaries, so a
 * caller that changes a stored one must read it in the same transaction.
 */
export function writeSummaries(writer: DocumentWriter, summaries: readonly ReportSummary[]): void {
  for (const summary of summaries) {
    const reference = getDatabase().collection('reportSummaries').doc(summary.id);
    const fields = toDocumentData({ ...summary, ...deriveQueryFields(summary) });
    writer.set(reference, fields, { merge: false });
  }
  for (const [documentId, rows] of groupBy(summaries, getWeeklySummaryId)) {
    mergeWeeklyRows(writer, documentId, rows);
  }
}
