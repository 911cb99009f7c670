import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/Services';

import type { RootState } from './rootReducer';

export interface Persistence {
  /** Resolves once the current state is durable, and rejects when the write fails. */
  commitPendingWrites: () => Promise<void>;
}

export interface ThunkExtra extends Services {
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
