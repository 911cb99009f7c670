import { createAction } from '@reduxjs/toolkit';

import type { RecordChanges } from '@/domain/records/recordChanges';

import type { PersistedState } from './persistedState';

/** Each record slice applies its own part, so no selector sees half of a user action. */
export const recordsChanged = createAction<RecordChanges>('records/changed');

/** Replaces whole slices. */
export const slicesReplaced = createAction<Partial<PersistedState>>('store/slicesReplaced');

/** Dispatched at launch and on every return to the foreground. Listeners must be idempotent. */
export const appOpened = createAction('app/opened');
