import type { z } from 'zod';
import { chunkItems } from '../../domain/common/chunkItems';
import type { KeyValueStorage } from '../services/appServices';

/** The user to whom local records belong. */
export interface RecordOwner {
  companyId: string;
  userId: string;
}

export function getKeyPrefix(collectionName: string, { companyId, userId }: RecordOwner): string {
  return `${collectionName}/${companyId}/${userId}/`;
}

/** Returns null when `json` is absent, malformed or of an unknown version. */
export function parseStoredValue<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Older Android versions allow 999 SQL variables per statement. */
const MAX_KEYS_PER_READ = 500;

const pendingWrites = new WeakMap<KeyValueStorage, Promise<unknown>>();

/** Native storage runs calls concurrently, so a late save could otherwise undo a removal. */
export function enqueueWrite<Result>(
  storage: KeyValueStorage,
  write: () => Promise<Result>,
): Promise<Result> {
  const result = (pendingWrites.get(storage) ?? Promise.resolve()).then(write, write);
  pendingWrites.set(storage, result);
  return result;
}

/** Reads one key at a time after a failed batch, so that one bad value hides no other. */
async function readValues(storage: KeyValueStorage, keys: string[]): Promise<(string | null)[]> {
  try {
    return Object.values(await storage.getMany(keys));
  } catch {
    return Promise.all(keys.map(key => storage.getItem(key).catch(() => null)));
  }
}

/** Stores each record as JSON under its own key. */
export function createRecordStore<StoredRecord extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<StoredRecord>,
) {
  async function readRecord(id: string): Promise<StoredRecord | null> {
    return parseStoredValue(await storage.getItem(keyPrefix + id), schema);
  }

  function writeRecords(records: StoredRecord[]): Promise<void> {
    const entries = records.map(record => [keyPrefix + record.id, JSON.stringify(record)]);
    return storage.setMany(Object.fromEntries(entries));
  }

  return {
    /** An unreadable record is counted and left in storage, where a later release may read it. */
    async loadRecords(): Promise<{ records: StoredRecord[]; unreadableCount: number }> {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
      const records: StoredRecord[] = [];
      for (const batchKeys of chunkItems(keys, MAX_KEYS_PER_READ)) {
        const values = await readValues(storage, batchKeys);
        records.push(...values.flatMap(json => parseStoredValue(json, schema) ?? []));
      }
      return { records, unreadableCount: keys.length - records.length };
    },

    /** Also true for an unreadable record. */
    async hasRecord(id: string): Promise<boolean> {
      return (await storage.getAllKeys()).includes(keyPrefix + id);
    },

    /** Writes `record` unless one with its id exists, and returns the stored one. */
    insertRecord(record: StoredRecord): Promise<StoredRecord> {
      return enqueueWrite(storage, async () => {
        const existingRecord = await readRecord(record.id);
        if (existingRecord) {
          return existingRecord;
        }
        try {
          await writeRecords([record]);
        } catch (error) {
          // A write can report a failure after its commit.
          if (!(await readRecord(record.id))) {
            throw error;
          }
        }
        return record;
      });
    },

    /** Writes all of `records` or none. */
    saveRecords(...records: StoredRecord[]): Promise<void> {
      return enqueueWrite(storage, () => writeRecords(records));
    },

    removeRecord(id: string): Promise<void> {
      return enqueueWrite(storage, () => storage.removeItem(keyPrefix + id));
    },
  };
}
