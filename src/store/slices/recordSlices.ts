import type { Reducer } from '@reduxjs/toolkit';

import type { BaseRecord } from '@/domain/records/baseRecord';
import type { MonthlyAdapter } from '@/domain/records/monthlyCollection';
import {
  applyChanges,
  type RecordChange,
  type RecordChanges,
} from '@/domain/records/recordChanges';
import {
  checkInsAdapter,
  doseLogsAdapter,
  eventsAdapter,
  samplesAdapter,
} from '@/domain/records/records';

import { recordsChanged } from '../actions';

type ChangesGetter<Item> = (changes: RecordChanges) => RecordChange<Item>[] | undefined;

function createRecordReducer<State, Item>(
  initialState: State,
  getChanges: ChangesGetter<Item>,
  updateState: (state: State, changes: RecordChange<Item>[]) => State
): Reducer<State> {
  return (state = initialState, action) => {
    const changes = recordsChanged.match(action) ? getChanges(action.payload) : undefined;
    return changes?.length ? updateState(state, changes) : state;
  };
}

function createListReducer<Item extends BaseRecord>(getChanges: ChangesGetter<Item>) {
  return createRecordReducer<readonly Item[], Item>([], getChanges, applyChanges);
}

function createMonthlyReducer<Item extends BaseRecord>(
  adapter: MonthlyAdapter<Item>,
  getChanges: ChangesGetter<Item>
) {
  return createRecordReducer(adapter.createCollection([]), getChanges, (state, changes) =>
    adapter.applyChanges(state, changes)
  );
}

/** One slice per record type. */
const recordReducers = {
  checkIns: createMonthlyReducer(checkInsAdapter, changes => changes.checkIns),
  doseLogs: createMonthlyReducer(doseLogsAdapter, changes => changes.doseLogs),
  events: createMonthlyReducer(eventsAdapter, changes => changes.events),
  samples: createMonthlyReducer(samplesAdapter, changes => changes.samples),
  medications: createListReducer(changes => changes.medications),
  appointments: createListReducer(changes => changes.appointments),
  experiments: createListReducer(changes => changes.experiments),
};

export default recordReducers;
