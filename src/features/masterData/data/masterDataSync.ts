import { onSnapshot, type QuerySnapshot } from 'firebase/firestore';
import { logFailure } from '../../../core/errors/logFailure';
import { createCompanyQueries } from '../../../core/firebase/companyQueries';
import { decodeSnapshot } from '../../../core/firebase/documentData';
import type { UserThunk } from '../../../core/store/userStore';
import {
  ENTITY_TYPES,
  RECORD_SCHEMAS,
  type EntityType,
} from '../../../domain/masterData/entityTypes';
import { getChunkId, loadCachedCollection, saveCachedChunks } from './masterDataCache';
import { setCollection, type MasterDataCollection } from './masterDataSlice';

/** A server timestamp can be slightly earlier than the commit that makes it visible. */
const CURSOR_OVERLAP_MS = 5000;
const RESUBSCRIBE_DELAY_MS = 10_000;

type Records = MasterDataCollection['records'];

export function loadCachedMasterData(): UserThunk {
  return async (dispatch, _getState, context) => {
    await Promise.all(
      ENTITY_TYPES.map(async entityType =>
        dispatch(
          setCollection({ entityType, ...(await loadCachedCollection(context, entityType)) }),
        ),
      ),
    );
  };
}

function mergeRecords(knownRecords: Records, serverRecords: Records): Records {
  if (serverRecords.length === 0) {
    return knownRecords;
  }
  const recordsById = new Map(knownRecords.map(record => [record.id, record]));
  for (const record of serverRecords) {
    if ((record.serverUpdatedAt ?? 0) >= (recordsById.get(record.id)?.serverUpdatedAt ?? 0)) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}

/** Records are only merged, never replaced, so an empty offline snapshot erases nothing. */
export function receiveServerRecords(
  entityType: EntityType,
  records: Records,
  cursor?: number,
): UserThunk<void> {
  return (dispatch, getState) => {
    const current = getState().masterData[entityType];
    dispatch(
      setCollection({
        entityType,
        records: mergeRecords(current.records, records),
        cursor: cursor ?? current.cursor,
      }),
    );
  };
}

function parseChangedRecords(entityType: EntityType, snapshot: QuerySnapshot): Records {
  return snapshot
    .docChanges({ includeMetadataChanges: true })
    .filter(change => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
    .flatMap(change => {
      const result = RECORD_SCHEMAS[entityType].safeParse(decodeSnapshot(change.doc));
      if (!result.success) {
        logFailure(`Parsing ${change.doc.ref.path}`)(result.error);
      }
      return result.data ?? [];
    });
}

function startCollectionSync(
  entityType: EntityType,
  pastServerTime: number,
): UserThunk<() => void> {
  return (dispatch, getState, context) => {
    const getCollection = () => getState().masterData[entityType];
    const unsavedChunkIds = new Set<string>();
    let lastSave = Promise.resolve();
    let stopSync: () => void;

    // Chunks stay unsaved after a failed write, so the stored cursor never passes lost records.
    async function saveUnsavedChunks() {
      const chunkIds = [...unsavedChunkIds];
      unsavedChunkIds.clear();
      try {
        await saveCachedChunks(context, entityType, getCollection(), chunkIds);
      } catch (error) {
        chunkIds.forEach(chunkId => unsavedChunkIds.add(chunkId));
        logFailure('saveCachedChunks')(error);
      }
    }

    function handleSnapshot(snapshot: QuerySnapshot) {
      const records = parseChangedRecords(entityType, snapshot);
      const latestTime = records.reduce(
        (time, record) => Math.max(time, record.serverUpdatedAt ?? 0),
        Math.max(pastServerTime, getCollection().cursor ?? 0),
      );
      dispatch(
        receiveServerRecords(
          entityType,
          records,
          snapshot.metadata.fromCache ? undefined : latestTime,
        ),
      );
      records.forEach(record => unsavedChunkIds.add(getChunkId(record)));
      lastSave = lastSave.then(saveUnsavedChunks);
    }

    function startListener() {
      const { cursor } = getCollection();
      const queries = createCompanyQueries(
        context.services.firebase.firestore,
        context.owner.companyId,
      );
      const changesQuery =
        cursor === null
          ? queries.queryAllRecords(entityType)
          : queries.queryChangedRecords(entityType, cursor - CURSOR_OVERLAP_MS);
      stopSync = onSnapshot(changesQuery, { includeMetadataChanges: true }, handleSnapshot, () => {
        // A listener that failed stays closed, even after access is restored.
        const timeoutId = setTimeout(startListener, RESUBSCRIBE_DELAY_MS);
        stopSync = () => clearTimeout(timeoutId);
      });
    }

    startListener();
    return () => stopSync();
  };
}

/**
 * Listens for changes since the cached cursors and returns the function that stops.
 * `pastServerTime` is any server time before now. It moves an idle collection's cursor past its
 * last change, which the overlap would otherwise download at every launch.
 */
export function startMasterDataSync(pastServerTime: number): UserThunk<() => void> {
  return dispatch => {
    const stopFunctions = ENTITY_TYPES.map(entityType =>
      dispatch(startCollectionSync(entityType, pastServerTime)),
    );
    return () => stopFunctions.forEach(stop => stop());
  };
}
