import { assertOnline } from '../../../core/errors/assertOnline';
import type { UserThunk } from '../../../core/store/userStore';
import { chunkItems } from '../../../domain/common/chunkItems';
import type {
  EditableFieldsByEntityType,
  EntityType,
  RecordByEntityType,
} from '../../../domain/masterData/entityTypes';
import type { Machine } from '../../../domain/masterData/machine';
import { createReassignmentRequest, createRecordFields } from './newRecords';
import {
  createServerRecord,
  reassignServerMachine,
  updateServerRecord,
  type RecordChanges,
} from './serverWrites';

// A manager's changes go straight to the server, so that a conflict is reported at once.

const MAX_CONCURRENT_UPDATES = 50;

export function createRecord<Type extends EntityType>(
  entityType: Type,
  id: string,
  fields: EditableFieldsByEntityType[Type],
): UserThunk {
  return async (dispatch, getState, context) => {
    assertOnline(context.services.networkStatus);
    const record = { ...createRecordFields(context, id), ...fields };
    await dispatch(createServerRecord(entityType, record));
    // An earlier attempt that timed out may have arrived, with the values that it had then.
    const storedRecord = getState().masterData[entityType].records.find(
      candidate => candidate.id === id,
    );
    if (
      storedRecord?.createdBy === record.createdBy &&
      storedRecord.updatedAt !== record.updatedAt
    ) {
      await dispatch(updateServerRecord(entityType, storedRecord, fields));
    }
  };
}

export function updateRecords<Type extends EntityType>(
  entityType: Type,
  records: RecordByEntityType[Type][],
  changes: RecordChanges<Type>,
): UserThunk {
  return async (dispatch, _getState, { services }) => {
    assertOnline(services.networkStatus);
    for (const chunk of chunkItems(records, MAX_CONCURRENT_UPDATES)) {
      await Promise.all(
        chunk.map(record => dispatch(updateServerRecord(entityType, record, changes))),
      );
    }
  };
}

export function moveMachine(machine: Machine, customerId: string): UserThunk {
  return async (dispatch, _getState, { services }) => {
    assertOnline(services.networkStatus);
    await dispatch(
      reassignServerMachine(
        createReassignmentRequest(machine, customerId, services.clock.getTime()),
      ),
    );
  };
}
