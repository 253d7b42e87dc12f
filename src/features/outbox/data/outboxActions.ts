import { logFailure } from '../../../core/errors/logFailure';
import type { UserThunk } from '../../../core/store/userStore';
import { getReportDirectory } from '../../../domain/reports/mediaPaths';
import { DAY_MS } from '../../../domain/time/localTime';
import { addItem, removeItem, setStoredOutbox } from './outboxSlice';
import {
  getOutboxStore,
  getSyncedReportStore,
  type OutboxItem,
  type OutboxPayload,
} from './outboxStorage';

const SYNCED_FILE_RETENTION_MS = 3 * DAY_MS;
const SYNCED_REPORT_RETENTION_MS = 14 * DAY_MS;

export function loadStoredOutbox(): UserThunk {
  return async (dispatch, _getState, context) => {
    const [outbox, syncedReports] = await Promise.all([
      getOutboxStore(context).loadRecords(),
      getSyncedReportStore(context).loadRecords(),
    ]);
    dispatch(
      setStoredOutbox({
        items: outbox.records.sort((first, second) => first.sequence - second.sequence),
        unreadableItemCount: outbox.unreadableCount,
        syncedReports: syncedReports.records,
      }),
    );
  };
}

/** Resolves once an item with `id` is stored durably. The first one stays: it may be on the server. */
export function enqueueItem(id: string, payload: OutboxPayload): UserThunk {
  return async (dispatch, getState, context) => {
    const sequence = (getState().outbox.items.at(-1)?.sequence ?? 0) + 1;
    const item: OutboxItem = { schemaVersion: 1, id, sequence, payload };
    dispatch(addItem(await getOutboxStore(context).insertRecord(item)));
  };
}

export function dequeueItem(itemId: string): UserThunk {
  return async (dispatch, _getState, context) => {
    // If this fails, the next launch repeats the upload, which is idempotent.
    await getOutboxStore(context).removeRecord(itemId).catch(logFailure('dequeueItem'));
    dispatch(removeItem(itemId));
  };
}

/** Frees the space of uploaded reports: first their files, later the copy itself. */
export function pruneSyncedReports(): UserThunk {
  return async (_dispatch, getState, context) => {
    const { clock, localFiles } = context.services;
    const store = getSyncedReportStore(context);
    for (const syncedReport of getState().outbox.syncedReports) {
      const ageMs = clock.getTime() - syncedReport.syncedAt;
      if (ageMs > SYNCED_FILE_RETENTION_MS && syncedReport.hasLocalFiles) {
        await localFiles.removePath(getReportDirectory(syncedReport.report));
        await store.saveRecords({ ...syncedReport, hasLocalFiles: false });
      }
      if (ageMs > SYNCED_REPORT_RETENTION_MS) {
        await store.removeRecord(syncedReport.id);
      }
    }
  };
}
