import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { buildCheckIn, buildMedication } from '@tests/support/builders';
import { openStore } from '@tests/support/openStore';

import { slicesReplaced } from '../../actions';
import { createStore } from '../../createStore';
import { deleteAllData } from '../deleteAllThunks';
import { exportBackup } from '../exportThunks';

const records = {
  medications: [buildMedication()],
  checkIns: [buildCheckIn({ note: 'Migraine' })],
};

describe('deleteAllData', () => {
  it('leaves no health data under any key, listed or not', async () => {
    const { store, services } = await openStore({ records });
    services.storage.values.set('unlisted', 'Migraine');

    await store.dispatch(deleteAllData());

    expect([...services.storage.values.values()].join()).not.toMatch(/Migraine|Levothyroxine/);
  });

  it('keeps the cached entitlement across a restart', async () => {
    const { store, services } = await openStore({ records });
    store.dispatch(slicesReplaced({ entitlement: { ...store.getState().entitlement, pro: true } }));

    await store.dispatch(deleteAllData());

    expect((await createStore(services)).getState().entitlement.pro).toBe(true);
  });

  it('removes cached exports', async () => {
    const { store, services } = await openStore({ records });
    await store.dispatch(exportBackup());

    await store.dispatch(deleteAllData());

    expect(services.files.temporaryFileNames.size).toBe(0);
  });

  it('cancels pending and displayed notifications', async () => {
    const { store, services } = await openStore({ records });
    const scheduler = services.reminderScheduler;
    await yieldToEventLoop();
    services.clock.setNow('2027-01-09T08:00');
    expect(await scheduler.deliverDueNotifications()).toHaveLength(1);

    await store.dispatch(deleteAllData());

    expect([
      ...scheduler.getPendingNotifications(),
      ...scheduler.getDisplayedNotifications(),
    ]).toEqual([]);
  });

  it('reports an incomplete deletion when a cached file cannot be removed', async () => {
    const { store, services } = await openStore({ records });
    jest.spyOn(services.files, 'removeTemporaryFiles').mockImplementation(() => {
      throw new Error('file is in use');
    });

    expect(await store.dispatch(deleteAllData())).toBe('incomplete');
  });
});
