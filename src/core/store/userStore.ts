import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import type { RecordOwner } from '../storage/recordStore';

// Each sign-in gets a new store. Work that is still running for the previous user can then never
// show that user's data to the next one.

/** Each slice adds its key by module augmentation, because features cannot import from `app`. */
export interface UserState {}

export interface UserContext {
  services: AppServices;
  owner: RecordOwner;
}

export type UserDispatch = ThunkDispatch<UserState, UserContext, UnknownAction>;
export type UserThunk<Result = Promise<void>> = ThunkAction<
  Result,
  UserState,
  UserContext,
  UnknownAction
>;

export interface UserStore {
  dispatch: UserDispatch;
  getState(): UserState;
  subscribe(listener: () => void): () => void;
}
