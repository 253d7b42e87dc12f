import type { KeyValueStorage } from '../../src/core/services/appServices';

export interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored values by key, for inspection and direct modification. */
  entries: Map<string, string>;
  /** Rejects every write or removal that includes a matching key; by default, all of them. */
  rejectWrites(isKeyRejected?: (key: string) => boolean): void;
  acceptWrites(): void;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const entries = new Map<string, string>();
  let isRejected: (key: string) => boolean = () => false;

  function assertWritable(keys: string[]): void {
    const rejectedKey = keys.find(key => isRejected(key));
    if (rejectedKey !== undefined) {
      throw new Error(`Simulated write failure for key "${rejectedKey}"`);
    }
  }

  async function setMany(valuesByKey: Record<string, string>): Promise<void> {
    assertWritable(Object.keys(valuesByKey));
    Object.entries(valuesByKey).forEach(([key, value]) => entries.set(key, value));
  }

  async function removeMany(keys: string[]): Promise<void> {
    assertWritable(keys);
    keys.forEach(key => entries.delete(key));
  }

  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    getAllKeys: async () => [...entries.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    rejectWrites(isKeyRejected = () => true) {
      isRejected = isKeyRejected;
    },
    acceptWrites() {
      isRejected = () => false;
    },
  };
}
