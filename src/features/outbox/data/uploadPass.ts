import { waitForPendingWrites } from 'firebase/firestore';
import { ZodError } from 'zod';
import { awaitWithTimeout } from '../../../core/errors/timeout';
import { getErrorCode, isPermissionError, UserFacingError } from '../../../core/errors/userMessage';
import { SERVER_TIMEOUT_MS } from '../../../core/firebase/serverDocuments';
import type { UserThunk } from '../../../core/store/userStore';
import { createServerRecord, reassignServerMachine } from '../../masterData/data/serverWrites';
import { dequeueItem } from './outboxActions';
import { setFailure } from './outboxSlice';
import type { OutboxItem, OutboxPayload } from './outboxStorage';
import { uploadReport } from './uploadReport';

const REFUSAL_CODES = ['invalid-argument', 'functions/invalid-argument', 'functions/not-found'];

/** True when a repeated attempt would get the same result. */
function isRefusal(error: unknown): boolean {
  return (
    isPermissionError(error) ||
    error instanceof UserFacingError ||
    error instanceof ZodError ||
    REFUSAL_CODES.includes(getErrorCode(error))
  );
}

/** The item that creates a customer or machine has that record's id. */
function listDependencyIds(payload: OutboxPayload): string[] {
  switch (payload.kind) {
    case 'customer':
      return [];
    case 'machine':
      return [payload.machine.customerId];
    case 'reassignment':
      return [payload.request.customerId, payload.request.machineId];
    case 'report':
      return [payload.report.customerId, payload.report.machineId];
  }
}

function uploadPayload(payload: OutboxPayload, assertActive: () => void): UserThunk {
  switch (payload.kind) {
    case 'customer':
      return createServerRecord('customers', payload.customer);
    case 'machine':
      return createServerRecord('machines', payload.machine);
    case 'reassignment':
      return reassignServerMachine(payload.request);
    case 'report':
      return uploadReport(payload.report, assertActive);
  }
}

function uploadItem(item: OutboxItem, signal: AbortSignal): UserThunk {
  return async (dispatch, _getState, { services, owner }) => {
    const { auth, firestore } = services.firebase;

    function assertActive() {
      if (signal.aborted || auth.currentUser?.uid !== owner.userId) {
        throw new Error(`The upload pass of userId ${owner.userId} has ended`);
      }
    }

    await awaitWithTimeout(auth.authStateReady(), SERVER_TIMEOUT_MS);
    // Firestore keeps the write of an attempt that timed out. Hours of retries would otherwise
    // queue hundreds of duplicates, which it sends one by one before any later report.
    await awaitWithTimeout(waitForPendingWrites(firestore), SERVER_TIMEOUT_MS);
    assertActive();
    await dispatch(uploadPayload(item.payload, assertActive));
    await dispatch(dequeueItem(item.id));
  };
}

/** Attempts each of `items` once, in order. Resolves false when a transient failure deferred one. */
export function runUploadPass(
  items: OutboxItem[],
  signal: AbortSignal,
): UserThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const deferredItemIds = new Set<string>();
    for (const item of items) {
      if (listDependencyIds(item.payload).some(id => deferredItemIds.has(id))) {
        deferredItemIds.add(item.id);
        continue;
      }
      try {
        await dispatch(uploadItem(item, signal));
      } catch (error) {
        // Without a connection the items are pending, not failed.
        if (signal.aborted || !services.networkStatus.isOnline()) {
          return false;
        }
        const failure = isRefusal(error) ? 'refused' : 'unreachable';
        dispatch(setFailure({ itemId: item.id, failure }));
        // A refused dependency defers nothing, because it would block a signed report for good.
        if (failure === 'unreachable') {
          deferredItemIds.add(item.id);
        }
      }
    }
    return deferredItemIds.size === 0;
  };
}
