import { logFailure } from '../core/errors/logFailure';
import type { NetworkStatus } from '../core/services/appServices';
import type { UserStore } from '../core/store/userStore';
import { startMasterDataSync } from '../features/masterData/data/masterDataSync';
import { pruneSyncedReports } from '../features/outbox/data/outboxActions';
import { startUploadScheduler } from '../features/outbox/data/uploadScheduler';

/** Starts downloading master data and uploading the outbox. Returns the function that stops both. */
export function startBackgroundSync(
  store: UserStore,
  networkStatus: NetworkStatus,
  pastServerTime: number,
): () => void {
  const stopDownloads = store.dispatch(startMasterDataSync(pastServerTime));
  const stopUploads = startUploadScheduler(store, networkStatus);
  store.dispatch(pruneSyncedReports()).catch(logFailure('pruneSyncedReports'));
  return () => {
    stopDownloads();
    stopUploads();
  };
}
