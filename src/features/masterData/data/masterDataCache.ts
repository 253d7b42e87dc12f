import { z } from 'zod';
import { createRecordStore, getKeyPrefix } from '../../../core/storage/recordStore';
import type { UserContext } from '../../../core/store/userStore';
import { groupBy } from '../../../domain/common/groupBy';
import type { EntityType } from '../../../domain/masterData/entityTypes';
import type { MasterDataCollection } from './masterDataSlice';

/** Keeps each stored value far below Android's 2 MB limit, and each update small. */
const CHUNK_COUNT = 64;
const CURSOR_CHUNK_ID = 'cursor';

type Records = MasterDataCollection['records'];

// Records were validated when they were downloaded. Validating them again would slow the launch.
const chunkSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.string(),
  records: z.custom<Records>(Array.isArray),
  cursor: z.number().nullable(),
});

function getChunkStore({ services, owner }: UserContext, entityType: EntityType) {
  return createRecordStore(services.keyValueStorage, getKeyPrefix(entityType, owner), chunkSchema);
}

/** Ids end in random characters, so their last characters spread the records evenly. */
export function getChunkId({ id }: { id: string }): string {
  let hash = 0;
  for (let index = Math.max(0, id.length - 4); index < id.length; index++) {
    hash = hash * 37 + id.charCodeAt(index);
  }
  return String(hash % CHUNK_COUNT);
}

/** With an unreadable chunk the cursor is null, so the next sync downloads everything again. */
export async function loadCachedCollection(
  context: UserContext,
  entityType: EntityType,
): Promise<MasterDataCollection> {
  const { records: chunks, unreadableCount } = await getChunkStore(
    context,
    entityType,
  ).loadRecords();
  const cursor = chunks.find(chunk => chunk.id === CURSOR_CHUNK_ID)?.cursor ?? null;
  return {
    records: chunks.flatMap(chunk => chunk.records),
    cursor: unreadableCount > 0 ? null : cursor,
  };
}

/** Writes the changed chunks and the cursor in one transaction. */
export function saveCachedChunks(
  context: UserContext,
  entityType: EntityType,
  { records, cursor }: MasterDataCollection,
  changedChunkIds: string[],
): Promise<void> {
  const recordsByChunkId = groupBy(changedChunkIds.length > 0 ? records : [], getChunkId);
  const chunks = [...changedChunkIds, CURSOR_CHUNK_ID].map(id => ({
    schemaVersion: 1 as const,
    id,
    records: recordsByChunkId.get(id) ?? [],
    cursor,
  }));
  return getChunkStore(context, entityType).saveRecords(...chunks);
}
