import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { RecordChanges } from '@/domain/records/recordChanges';
import type { Services } from '@/services/Services';

import type { RootState } from './rootReducer';

interface Persistence {
  /** Resolves once the current state is durable, and rejects when the write fails. */
  commitPendingWrites: () => Promise<void>;
  /** Erases the storage and writes the committed state again. Termination in between loses it. */
  rewriteStorage: () => Promise<void>;
  /** For each running transaction, the record changes saved since it began. */
  openTransactions: Set<RecordChanges[]>;
}

export interface ThunkExtra extends Services {
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
