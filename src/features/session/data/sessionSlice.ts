import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordOwner } from '../../../core/storage/recordStore';
import type { Profile } from './profile';

export type BlockReason = 'subscriptionInactive' | 'userDeactivated' | 'noMembership';

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut' }
  | { status: 'blocked'; reason: BlockReason; owner: RecordOwner | null }
  | { status: 'checkRequired'; profile: Profile }
  | { status: 'signedIn'; profile: Profile };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting' } as SessionState,
  reducers: {
    setSession: (_state, action: PayloadAction<SessionState>) => action.payload,
  },
});
