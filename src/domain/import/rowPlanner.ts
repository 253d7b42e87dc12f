import { hashText } from '../common/sha256';
import {
  RECORD_SCHEMAS,
  type EntityType,
  type RecordByEntityType,
} from '../masterData/entityTypes';
import { deriveMachineId } from '../masterData/machine';
import type { EntityRules } from './entityRules';
import { InvalidRowError } from './importErrors';
import { listImportFields } from './importFields';
import type { CustomersById, FieldValues, MasterDataRecord } from './recordValues';

const RECORD_ID_LENGTH = 32;

export interface ImportContext<Type extends EntityType> {
  entityType: Type;
  companyId: string;
  userId: string;
  now: number;
  storedRecords: readonly RecordByEntityType[Type][];
  /** Only an import of machines reads it. */
  customersById: CustomersById;
}

export interface RecordChange {
  /** Null for a new record. */
  storedRecord: MasterDataRecord | null;
  record: MasterDataRecord;
  /** The document fields in which `record` differs from `storedRecord`. */
  changedFields: FieldValues;
}

/** Validates with the schema of the app's forms, and names the column of each problem. */
function parseRecord(entityType: EntityType, fields: object): MasterDataRecord {
  const result = RECORD_SCHEMAS[entityType].safeParse(fields, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const importFields = listImportFields(entityType);
  const messages = result.error.issues.map(({ path, input, message }) => {
    const label = importFields.find(field => field.name === path[0])?.label;
    return input === null ? `${label} is missing.` : `${label}: ${message}.`;
  });
  throw new InvalidRowError(messages.join(' '));
}

export function hasChangedFields(change: RecordChange): boolean {
  return Object.keys(change.changedFields).length > 0;
}

/** Returns a function that takes a file's rows in order and throws InvalidRowError to skip one. */
export function createRowPlanner<Type extends EntityType>(
  { entityType, companyId, userId, now, storedRecords }: ImportContext<Type>,
  rules: EntityRules<Type>,
) {
  const storedIds = new Set(storedRecords.map(record => record.id));
  const matchedIds = new Set<string>();
  const rowNumbersByKey = new Map<string, number>();

  /** Simultaneous imports derive the same id for a key, so only one of them creates the record. */
  function deriveRecordId(key: string): string {
    if (entityType === 'machines') {
      return deriveMachineId(companyId, key);
    }
    // The rules reserve this prefix, because anyone who knows the key can derive the id.
    const id = `import-${hashText(`${companyId}/${key}`).slice(0, RECORD_ID_LENGTH)}`;
    // A record that was imported and then renamed still holds the id of its former key.
    return storedIds.has(id) ? deriveRecordId(id) : id;
  }

  function planCreation(values: FieldValues, key: string): RecordChange {
    const changedFields = rules.getDocumentFields(values, null);
    const record = parseRecord(entityType, {
      ...changedFields,
      id: deriveRecordId(key),
      companyId,
      active: values.active ?? true,
      createdBy: userId,
      updatedAt: now,
    });
    return { storedRecord: null, record, changedFields };
  }

  function planUpdate(values: FieldValues, storedRecord: RecordByEntityType[Type]): RecordChange {
    const storedFields: Record<string, unknown> = storedRecord;
    const rowFields = {
      ...rules.getDocumentFields(values, storedRecord),
      active: values.active ?? storedRecord.active,
    };
    const changedFields = Object.fromEntries(
      Object.entries(rowFields).filter(
        ([name, value]) => name in storedFields && value !== storedFields[name],
      ),
    );
    // The stored time comes from a device whose clock can be ahead of the server's.
    const updatedAt = Math.max(now, storedRecord.updatedAt + 1);
    const record = parseRecord(entityType, { ...storedRecord, ...changedFields, updatedAt });
    return { storedRecord, record, changedFields };
  }

  function planChange(values: FieldValues): RecordChange {
    const key = rules.getKey(values);
    const matches = rules.findRecords(values);
    const updates = matches
      .filter(record => !matchedIds.has(record.id))
      .map(record => planUpdate(values, record));

    // Stored records can share a key. Their export then repeats it, and still imports unchanged.
    const emptyUpdate = updates.find(update => !hasChangedFields(update));
    if (emptyUpdate) {
      return emptyUpdate;
    }
    const earlierRowNumber = rowNumbersByKey.get(key.value);
    if (earlierRowNumber !== undefined) {
      throw new InvalidRowError(`Duplicate ${key.label}: row ${earlierRowNumber} has the same.`);
    }
    if (matches.length > 1) {
      throw new InvalidRowError(
        `${matches.length} entries in Brewslip have this ${key.label}. Change the right one in the app.`,
      );
    }
    return updates[0] ?? planCreation(values, key.value);
  }

  return function planRow(rowNumber: number, values: FieldValues): RecordChange {
    const change = planChange(values);
    matchedIds.add(change.record.id);
    rowNumbersByKey.set(rules.getKey(values).value, rowNumber);
    return change;
  };
}
