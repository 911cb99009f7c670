import type { RecordArrays } from '@/domain/records/records';
import { createFakeStorage } from '@dev/storage.fake';
import { buildCollections } from '@tests/support/builders';
import { createFaultyStorage } from '@tests/support/faultyStorage';

import { PERSISTED_SLICE_NAMES, pickSlices, type PersistedState } from '../../persistedState';
import { getInitialState } from '../../rootReducer';
import { loadSnapshot } from '../loadSnapshot';
import { createStateWriter } from '../stateWriter';

export const INITIAL_STATE = pickSlices(getInitialState(), PERSISTED_SLICE_NAMES) as PersistedState;

/** The slices that `records` leaves out keep the references that they have in `baseState`. */
export function buildState(
  records: Partial<RecordArrays>,
  baseState = INITIAL_STATE
): PersistedState {
  const sliceNames = PERSISTED_SLICE_NAMES.filter(name => name in records);
  return {
    ...baseState,
    ...pickSlices({ ...baseState, ...buildCollections(records) }, sliceNames),
  };
}

export async function openWriter(values = new Map<string, string>()) {
  const storage = createFaultyStorage(values);
  const snapshot = await loadSnapshot(storage, INITIAL_STATE);
  return { ...createStateWriter(storage, snapshot), state: snapshot.state, storage, values };
}

export async function buildStoredValues(state: PersistedState): Promise<Map<string, string>> {
  const { writeState, values } = await openWriter();
  await writeState(state);
  return values;
}

/** Reads the state that a restart would find in `values`. */
export async function readState(values: Map<string, string>): Promise<PersistedState> {
  return (await loadSnapshot(createFakeStorage(values), INITIAL_STATE)).state;
}
