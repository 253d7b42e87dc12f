import { createEntityAdapter, createSlice, type EntityState } from '@reduxjs/toolkit';
import type { UserState } from '../../../core/store/userStore';
import type { Draft } from '../../../domain/drafts/draft';

declare module '../../../core/store/userStore' {
  interface UserState {
    drafts: EntityState<Draft, string>;
  }
}

const draftsAdapter = createEntityAdapter<Draft>({
  sortComparer: (first, second) => second.deviceCreatedAt - first.deviceCreatedAt,
});

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: draftsAdapter.getInitialState(),
  reducers: {
    setDrafts: draftsAdapter.setAll,
    setDraft: draftsAdapter.setOne,
    removeDraft: draftsAdapter.removeOne,
  },
});

export const { setDrafts, setDraft, removeDraft } = draftsSlice.actions;

export const { selectAll: selectDrafts, selectEntities: selectDraftsById } =
  draftsAdapter.getSelectors((state: UserState) => state.drafts);
