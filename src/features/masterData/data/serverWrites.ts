import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { awaitWithTimeout } from '../../../core/errors/timeout';
import { isPermissionError, UserFacingError } from '../../../core/errors/userMessage';
import { callFunction } from '../../../core/firebase/callFunction';
import { toDocumentData } from '../../../core/firebase/documentData';
import {
  confirmCreation,
  readServerDocument,
  SERVER_TIMEOUT_MS,
} from '../../../core/firebase/serverDocuments';
import type { UserThunk } from '../../../core/store/userStore';
import {
  RECORD_SCHEMAS,
  type EditableFieldsByEntityType,
  type EntityType,
  type RecordByEntityType,
} from '../../../domain/masterData/entityTypes';
import { getNextUpdatedAt } from '../../../domain/masterData/recordEdits';
import type { ReassignMachineRequest } from '../../../domain/requests/reassignMachine';
import { receiveServerRecords } from './masterDataSync';

// Each write puts the server's version in the store before it resolves, so the next screen
// shows the change even if the listener has not delivered it yet.

type AnyRecord = RecordByEntityType[EntityType];

export type RecordChanges<Type extends EntityType> =
  Partial<EditableFieldsByEntityType[Type]> | { active: boolean };

function receiveDocument(entityType: EntityType, documentFields: unknown): UserThunk<AnyRecord> {
  return dispatch => {
    const record = RECORD_SCHEMAS[entityType].parse(documentFields);
    dispatch(receiveServerRecords(entityType, [record]));
    return record;
  };
}

function refreshRecord(entityType: EntityType, id: string): UserThunk<Promise<AnyRecord>> {
  return async (dispatch, _getState, { services }) =>
    dispatch(
      receiveDocument(
        entityType,
        await readServerDocument(doc(services.firebase.firestore, entityType, id)),
      ),
    );
}

/** Succeeds when the record already exists, as when another phone registered the machine first. */
export function createServerRecord(entityType: EntityType, record: { id: string }): UserThunk {
  return async (dispatch, _getState, { services }) => {
    const reference = doc(services.firebase.firestore, entityType, record.id);
    const creation = setDoc(reference, {
      ...toDocumentData(record),
      serverUpdatedAt: serverTimestamp(),
    });
    dispatch(receiveDocument(entityType, await confirmCreation(reference, creation)));
  };
}

export function updateServerRecord<Type extends EntityType>(
  entityType: Type,
  record: RecordByEntityType[Type],
  changes: RecordChanges<Type>,
): UserThunk {
  return async (dispatch, _getState, { services }) => {
    const updatedAt = getNextUpdatedAt(record, services.clock.getTime());
    const fields = {
      ...toDocumentData({ ...changes, updatedAt }),
      serverUpdatedAt: serverTimestamp(),
    };
    const reference = doc(services.firebase.firestore, entityType, record.id);
    try {
      await awaitWithTimeout(setDoc(reference, fields, { merge: true }), SERVER_TIMEOUT_MS);
    } catch (error) {
      // The rules also answer permission-denied when a later edit won.
      if (
        isPermissionError(error) &&
        (await dispatch(refreshRecord(entityType, record.id))).updatedAt > updatedAt
      ) {
        throw new UserFacingError(
          'Someone else changed this just now. Save again to replace their change.',
        );
      }
      throw error;
    }
    await dispatch(refreshRecord(entityType, record.id));
  };
}

export function reassignServerMachine(request: ReassignMachineRequest): UserThunk {
  return async (dispatch, _getState, { services }) => {
    // The callable's own timeout starts only after it has obtained an ID token.
    await awaitWithTimeout(
      callFunction(services.firebase.functions, 'reassignMachine', request),
      2 * SERVER_TIMEOUT_MS,
    );
    await dispatch(refreshRecord('machines', request.machineId));
  };
}
