import { FieldValue, GrpcStatus, type Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/company/user';
import type { ImportContext, RecordChange } from '../../../src/domain/import/rowPlanner';
import { RECORD_SCHEMAS, type EntityType } from '../../../src/domain/masterData/entityTypes';
import type { Machine } from '../../../src/domain/masterData/machine';
import { writeAuditEntry } from '../common/auditEntries';
import { decodeSnapshot, getDatabase, toDocumentData } from '../common/database';

/** One commit of a whole file can exceed Firestore's size limit, which counts index entries. */
const BATCH_RECORD_COUNT = 500;

/** The stored data against which an import is planned. */
export interface ImportSnapshot {
  user: User;
  context: ImportContext<EntityType>;
  updateTimesById: ReadonlyMap<string, Timestamp>;
}

async function loadRecords<Type extends EntityType>(entityType: Type, companyId: string) {
  const query = getDatabase().collection(entityType).where('companyId', '==', companyId);
  const { docs } = await query.get();
  return {
    records: docs.map(document => RECORD_SCHEMAS[entityType].parse(decodeSnapshot(document))),
    updateTimesById: new Map(docs.map(document => [document.id, document.updateTime])),
  };
}

export async function loadImportSnapshot(
  entityType: EntityType,
  user: User,
): Promise<ImportSnapshot> {
  const { companyId } = user;
  const [{ records, updateTimesById }, customers] = await Promise.all([
    loadRecords(entityType, companyId),
    entityType === 'machines' ? loadRecords('customers', companyId) : null,
  ]);
  const context = {
    entityType,
    companyId,
    userId: user.id,
    now: Date.now(),
    storedRecords: records,
    customersById: new Map(customers?.records.map(customer => [customer.id, customer])),
  };
  return { user, context, updateTimesById };
}

function auditMove(
  batch: WriteBatch,
  { user, context }: ImportSnapshot,
  storedMachine: Machine,
  customerId: string,
): void {
  const getCustomerName = (id: string) => context.customersById.get(id)?.name ?? 'Unknown customer';
  writeAuditEntry(batch, user, {
    action: 'machineReassigned',
    targetId: storedMachine.id,
    details: {
      machineQr: storedMachine.qrCode,
      previousCustomerId: storedMachine.customerId,
      previousCustomerName: getCustomerName(storedMachine.customerId),
      customerId,
      customerName: getCustomerName(customerId),
    },
  });
}

function writeChange(batch: WriteBatch, snapshot: ImportSnapshot, change: RecordChange): void {
  const { storedRecord, record, changedFields } = change;
  const reference = getDatabase().collection(snapshot.context.entityType).doc(record.id);
  const serverUpdatedAt = FieldValue.serverTimestamp();
  if (storedRecord === null) {
    batch.create(reference, toDocumentData({ ...record, serverUpdatedAt }));
    return;
  }

  const fields: Record<string, unknown> = {
    ...changedFields,
    updatedAt: record.updatedAt,
    serverUpdatedAt,
  };
  if ('qrCode' in storedRecord && typeof changedFields.customerId === 'string') {
    // `reassignMachine` discards an offline move that is older than this time.
    fields.customerAssignedAt = record.updatedAt;
    auditMove(batch, snapshot, storedRecord, changedFields.customerId);
  }
  const lastUpdateTime = snapshot.updateTimesById.get(record.id);
  batch.update(reference, toDocumentData(fields), { lastUpdateTime });
}

function isWriteConflict(error: unknown): boolean {
  const conflictCodes: unknown[] = [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ABORTED,
  ];
  return error instanceof Error && 'code' in error && conflictCodes.includes(error.code);
}

async function commitBatch(
  snapshot: ImportSnapshot,
  changes: RecordChange[],
): Promise<RecordChange[]> {
  const batch = getDatabase().batch();
  changes.forEach(change => writeChange(batch, snapshot, change));
  try {
    await batch.commit();
    return changes;
  } catch (error) {
    if (isWriteConflict(error)) {
      return [];
    }
    throw error;
  }
}

/**
 * Returns the changes that were committed. A batch is left out when one of its records was
 * created or changed after `snapshot` was loaded.
 */
export async function commitChanges(
  snapshot: ImportSnapshot,
  changes: RecordChange[],
): Promise<RecordChange[]> {
  const commits: Promise<RecordChange[]>[] = [];
  for (let start = 0; start < changes.length; start += BATCH_RECORD_COUNT) {
    commits.push(commitBatch(snapshot, changes.slice(start, start + BATCH_RECORD_COUNT)));
  }
  return (await Promise.all(commits)).flat();
}
