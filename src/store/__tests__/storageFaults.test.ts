import type { RestoreMode } from '@/domain/backup/restorePlan';
import { toRecordArrays } from '@/domain/records/records';
import { createFakeServices } from '@dev/services.fake';
import { createFakeStorage } from '@dev/storage.fake';
import { buildRestorePlan } from '@tests/support/backups';
import { buildCheckIn, buildDoseLog, buildMedication } from '@tests/support/builders';
import { createFaultyStorage, listFaults, type StorageFault } from '@tests/support/faultyStorage';
import { openStore } from '@tests/support/openStore';

import type { PersistedState } from '../persistedState';
import { loadSnapshot } from '../persistence/loadSnapshot';
import { getInitialState } from '../rootReducer';
import { saveDailyCheckIn } from '../thunks/checkInThunks';
import { deleteAllData } from '../thunks/deleteAllThunks';
import { recordDose } from '../thunks/doseThunks';
import { deleteMedication } from '../thunks/medicationThunks';
import { restoreBackup } from '../thunks/restoreThunks';
import { commitState } from '../thunks/saveThunks';
import type { AppStore } from '../types';

/** Resolves to whether the app reports the change as stored. */
type Operation = (store: AppStore) => Promise<boolean>;

const medication = buildMedication();
const records = {
  medications: [medication],
  doseLogs: [buildDoseLog({ date: '2026-12-31' }), buildDoseLog({ date: '2027-01-07' })],
  checkIns: [buildCheckIn({ type: 'product', medicationId: medication.id, benefit: 6 })],
};
const backupRecords = {
  medications: [buildMedication({ id: 'medication-2', name: 'Iron' })],
  doseLogs: [buildDoseLog({ medicationId: 'medication-2' })],
  checkIns: [buildCheckIn({ date: '2026-11-01', mood: 3 })],
};

function createRestoreOperation(mode: RestoreMode): Operation {
  return async store => {
    const plan = await buildRestorePlan(store.getState(), backupRecords, {
      checkInReminderTime: '21:00',
    });
    return store.dispatch(restoreBackup(plan, mode));
  };
}

const OPERATIONS: Record<string, Operation> = {
  'a dose': store =>
    store.dispatch(
      recordDose({ medicationIds: [medication.id], date: '2027-01-08', time: '08:00' }, 'taken')
    ),
  'a check-in': store => store.dispatch(saveDailyCheckIn({ date: '2027-01-08', mood: 4 })),
  'a medication delete': store => store.dispatch(deleteMedication(medication)),
  Replace: createRestoreOperation('replace'),
  Merge: createRestoreOperation('merge'),
  'delete-all': async store => (await store.dispatch(deleteAllData())) !== 'unchanged',
};

function getUserData(state: PersistedState) {
  return { ...toRecordArrays(state), settings: state.settings };
}

async function runOperation(operation: Operation, ...faults: StorageFault[]) {
  const storage = createFaultyStorage();
  const { store } = await openStore({ services: { ...createFakeServices(), storage }, records });
  const oldData = getUserData(store.getState());
  const readStoredData = async () =>
    getUserData(
      (await loadSnapshot(createFakeStorage(new Map(storage.values)), getInitialState())).state
    );

  storage.injectFaults(...faults);
  const isSaved = await operation(store);
  return { store, oldData, isSaved, callCount: storage.getCallCount(), readStoredData };
}

describe.each(Object.entries(OPERATIONS))('a storage fault during %s', (_name, operation) => {
  it.each(['kill', 'reject'] as const)(
    'reopens to the whole old or whole new state after a %s at any call',
    async type => {
      const { oldData, callCount, readStoredData } = await runOperation(operation);
      const newData = await readStoredData();
      expect(newData).not.toEqual(oldData);

      for (const fault of listFaults(type, callCount)) {
        const run = await runOperation(operation, fault);
        const allowedData = run.isSaved ? [newData] : [oldData, newData];

        expect(allowedData.map(data => ({ fault, data }))).toContainEqual({
          fault,
          data: await run.readStoredData(),
        });
      }
    }
  );

  it('stores the in-memory state once a retry follows a rejection at any call', async () => {
    const { callCount } = await runOperation(operation);

    for (const fault of listFaults('reject', callCount)) {
      const { store, readStoredData } = await runOperation(operation, fault);
      await store.dispatch(commitState());

      expect({ fault, data: await readStoredData() }).toEqual({
        fault,
        data: getUserData(store.getState()),
      });
    }
  });
});
