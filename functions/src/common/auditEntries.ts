import { FieldValue, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';
import type { AuditEvent } from '../../../src/domain/audit/auditEntry';
import type { User } from '../../../src/domain/company/user';
import { getDatabase } from './database';

export type AuditActor = Pick<User, 'id' | 'companyId' | 'displayName'>;

/** A transaction or a write batch. */
interface DocumentWriter {
  create(reference: DocumentReference, data: DocumentData): unknown;
}

/** A deterministic `entryId` makes the write fail for a repeated request. */
export function writeAuditEntry(
  writer: DocumentWriter,
  actor: AuditActor,
  event: AuditEvent & { targetId: string },
  entryId?: string,
): void {
  const auditEntries = getDatabase().collection('auditEntries');
  const reference = entryId ? auditEntries.doc(entryId) : auditEntries.doc();
  writer.create(reference, {
    ...event,
    id: reference.id,
    companyId: actor.companyId,
    userId: actor.id,
    userName: actor.displayName,
    at: FieldValue.serverTimestamp(),
  });
}
