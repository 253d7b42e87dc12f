import type { DocumentReference } from 'firebase-admin/firestore';
import type { BillingStatement } from '../../../src/domain/billing/statement';
import { writeAuditEntry, type AuditActor } from '../common/auditEntries';
import { getDatabase, toDocumentData, type DocumentWriter } from '../common/database';

/** No security rule matches the collection, so only the server reaches it. */
export function getStatementCounter(companyId: string): DocumentReference {
  return getDatabase().collection('statementCounters').doc(companyId);
}

/** Stores and audits `statements`, which are in number order, and advances the counter. */
export function writeStatements(
  writer: DocumentWriter,
  actor: AuditActor,
  statements: readonly BillingStatement[],
): void {
  for (const statement of statements) {
    const { id, statementNumber, customerName, totalCents, currency } = statement;
    writer.create(getDatabase().collection('billingStatements').doc(id), toDocumentData(statement));
    writeAuditEntry(writer, actor, {
      action: 'statementCreated',
      targetId: id,
      details: { statementNumber, customerName, totalCents, currency },
    });
  }
  const lastStatement = statements.at(-1);
  if (lastStatement) {
    const { companyId, sequenceNumber: lastSequenceNumber } = lastStatement;
    writer.set(getStatementCounter(companyId), { companyId, lastSequenceNumber }, { merge: false });
  }
}
