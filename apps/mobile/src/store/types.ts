import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '@/api/client';
import type { Services } from '@/services/Services';
import type { PersistKey } from './migrations';
import type { createRootReducer } from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** The third argument of every thunk. */
export interface ThunkContext {
  api: ApiClient;
  services: Services;
  /** Resolves once the current state of `key` is on disk, and rejects if it cannot be written. */
  confirmWrite: (key: PersistKey) => Promise<void>;
  /** Removes the stored copy of `key` and its encryption key. */
  removeEntry: (key: PersistKey) => Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
