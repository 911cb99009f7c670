import { countStoredRecords } from '@/domain/backup/backup';
import { listDates } from '@/domain/time/localDate';
import { createFakeServices } from '@dev/services.fake';
import { buildDoseLog } from '@tests/support/builders';
import { openStore } from '@tests/support/openStore';

import { getInitialState } from '../rootReducer';
import { createStoreLoader } from '../storeLoader';

describe('createStoreLoader', () => {
  it('gives concurrent callers the same store', async () => {
    const loadStore = createStoreLoader(createFakeServices());

    const [firstStore, secondStore] = await Promise.all([loadStore(), loadStore()]);

    expect(firstStore).toBe(secondStore);
  });

  it('does not overwrite the storage of a store that is open', async () => {
    const { runtime, services } = await openStore({ records: { doseLogs: [buildDoseLog()] } });
    const storedValues = new Map(services.storage.values);

    await runtime.loadStore(getInitialState());

    expect(services.storage.values).toEqual(storedValues);
  });
});

describe('ten years of nine doses a day', () => {
  const services = createFakeServices();

  beforeAll(async () => {
    const times = Array.from({ length: 9 }, (_, index) => `${10 + index}:00`);
    const doseLogs = listDates('2017-01-01', '2026-12-31').flatMap(date =>
      times.map(time => buildDoseLog({ date, time }))
    );
    await openStore({ services, records: { doseLogs } });
  });

  it('loads every log', async () => {
    const store = await createStoreLoader(services)();

    expect(countStoredRecords(store.getState())).toBe(32_868);
  });

  it('loads every log at the attempt after a read error', async () => {
    const loadStore = createStoreLoader(services);
    jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('read failed'));
    await expect(loadStore()).rejects.toThrow('read failed');

    expect(countStoredRecords((await loadStore()).getState())).toBe(32_868);
  });
});
