import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem, SyncedReport } from './outboxStorage';

/** An "unreachable" item is retried with backoff. A "refused" one waits for `restartUploads`. */
export type UploadFailure = 'unreachable' | 'refused';

interface OutboxState {
  /** In upload order. */
  items: OutboxItem[];
  syncedReports: SyncedReport[];
  unreadableItemCount: number;
  failuresByItemId: Record<string, UploadFailure | undefined>;
  /** Saves bandwidth when the upload of a report resumes. */
  uploadedPathsByItemId: Record<string, string[] | undefined>;
  restartCount: number;
}

declare module '../../../core/store/userStore' {
  interface UserState {
    outbox: OutboxState;
  }
}

const initialState: OutboxState = {
  items: [],
  syncedReports: [],
  unreadableItemCount: 0,
  failuresByItemId: {},
  uploadedPathsByItemId: {},
  restartCount: 0,
};

type StoredOutbox = Pick<OutboxState, 'items' | 'syncedReports' | 'unreadableItemCount'>;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    setStoredOutbox: (_state, { payload }: PayloadAction<StoredOutbox>) => ({
      ...initialState,
      ...payload,
    }),
    addItem(state, { payload }: PayloadAction<OutboxItem>) {
      if (!state.items.some(item => item.id === payload.id)) {
        state.items.push(payload);
      }
    },
    removeItem(state, { payload: itemId }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== itemId);
      delete state.failuresByItemId[itemId];
      delete state.uploadedPathsByItemId[itemId];
    },
    addSyncedReport(state, { payload }: PayloadAction<SyncedReport>) {
      state.syncedReports.push(payload);
    },
    markFileUploaded(state, { payload }: PayloadAction<{ itemId: string; path: string }>) {
      (state.uploadedPathsByItemId[payload.itemId] ??= []).push(payload.path);
    },
    setFailure(state, { payload }: PayloadAction<{ itemId: string; failure: UploadFailure }>) {
      state.failuresByItemId[payload.itemId] = payload.failure;
    },
    /** Clears every failure and makes the scheduler start over without backoff. */
    restartUploads(state) {
      state.failuresByItemId = {};
      state.restartCount++;
    },
  },
});

export const {
  setStoredOutbox,
  addItem,
  removeItem,
  addSyncedReport,
  markFileUploaded,
  setFailure,
  restartUploads,
} = outboxSlice.actions;
