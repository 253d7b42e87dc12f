import type { NetworkStatus } from '../../../core/services/appServices';
import type { UserState, UserStore } from '../../../core/store/userStore';
import { restartUploads } from './outboxSlice';
import { runUploadPass } from './uploadPass';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

function getBackoffMs(failedPassCount: number): number {
  return failedPassCount === 0
    ? 0
    : Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failedPassCount - 1));
}

function selectUploadableItems({ outbox }: UserState) {
  return outbox.items.filter(item => outbox.failuresByItemId[item.id] !== 'refused');
}

/** Runs one upload pass at a time while the outbox has items. Returns the function that stops. */
export function startUploadScheduler(store: UserStore, networkStatus: NetworkStatus): () => void {
  let activePass: AbortController | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failedPassCount = 0;
  let previousOutbox = store.getState().outbox;

  function cancelPass() {
    clearTimeout(timeoutId);
    activePass?.abort();
  }

  async function startPass() {
    // A restart abandons the active pass, whose request may hang until its timeout.
    cancelPass();
    const pass = new AbortController();
    activePass = pass;
    const isComplete = await store.dispatch(
      runUploadPass(selectUploadableItems(store.getState()), pass.signal),
    );
    if (pass.signal.aborted) {
      return;
    }
    activePass = null;
    failedPassCount = isComplete ? 0 : failedPassCount + 1;
    if (selectUploadableItems(store.getState()).length > 0) {
      timeoutId = setTimeout(startPass, getBackoffMs(failedPassCount));
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const { outbox } = store.getState();
    const isRestarted = outbox.restartCount !== previousOutbox.restartCount;
    const hasNewItem = outbox.items.length > previousOutbox.items.length;
    previousOutbox = outbox;
    if (isRestarted || (hasNewItem && !activePass)) {
      failedPassCount = 0;
      void startPass();
    }
  });
  const unsubscribeFromNetwork = networkStatus.subscribe(() => store.dispatch(restartUploads()));
  void startPass();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    cancelPass();
  };
}
