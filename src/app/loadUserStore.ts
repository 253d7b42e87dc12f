import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { UserContext } from '../core/store/userStore';
import { loadStoredDrafts } from '../features/drafts/data/draftActions';
import { draftsSlice } from '../features/drafts/data/draftsSlice';
import { masterDataSlice } from '../features/masterData/data/masterDataSlice';
import { loadCachedMasterData } from '../features/masterData/data/masterDataSync';
import { loadStoredOutbox } from '../features/outbox/data/outboxActions';
import { outboxSlice } from '../features/outbox/data/outboxSlice';

/** Creates one user's store and fills it from local storage. It makes no network request. */
export async function loadUserStore(context: UserContext) {
  const store = configureStore({
    reducer: combineSlices(masterDataSlice, outboxSlice, draftsSlice),
    middleware: getDefaultMiddleware =>
      // The two development checks would traverse all master data on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await Promise.all([store.dispatch(loadCachedMasterData()), store.dispatch(loadStoredOutbox())]);
  await store.dispatch(loadStoredDrafts());
  return store;
}

export type LoadedUserStore = Awaited<ReturnType<typeof loadUserStore>>;
