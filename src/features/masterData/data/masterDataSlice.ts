import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EntityType, RecordByEntityType } from '../../../domain/masterData/entityTypes';

export interface MasterDataCollection<Type extends EntityType = EntityType> {
  records: readonly RecordByEntityType[Type][];
  /** Every server change up to this time is in `records`. Null before the first complete download. */
  cursor: number | null;
}

type MasterDataState = { [Type in EntityType]: MasterDataCollection<Type> };

declare module '../../../core/store/userStore' {
  interface UserState {
    masterData: MasterDataState;
  }
}

const EMPTY_COLLECTION = { records: [], cursor: null };

const initialState: MasterDataState = {
  customers: EMPTY_COLLECTION,
  machines: EMPTY_COLLECTION,
  articles: EMPTY_COLLECTION,
  activityTypes: EMPTY_COLLECTION,
};

export const masterDataSlice = createSlice({
  name: 'masterData',
  initialState,
  reducers: {
    setCollection(
      state,
      { payload }: PayloadAction<MasterDataCollection & { entityType: EntityType }>,
    ) {
      // Immer does not traverse a frozen value, which saves a pass over thousands of records.
      const collection = Object.freeze({ records: payload.records, cursor: payload.cursor });
      Object.assign(state, { [payload.entityType]: collection });
    },
  },
});

export const { setCollection } = masterDataSlice.actions;
