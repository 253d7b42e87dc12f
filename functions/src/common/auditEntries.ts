import { FieldValue } from 'firebase-admin/firestore';
import type { AuditEvent } from '../../../src/domain/audit/auditEntry';
import type { User } from '../../../src/domain/company/user';
import { getDatabase, type DocumentWriter } from './database';

export type AuditActor = Pick<User, 'id' | 'companyId' | 'displayName'>;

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
