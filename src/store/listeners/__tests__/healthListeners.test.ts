import { importHealthSignals } from '@/store/thunks/healthImportThunks';
import { handleAppOpen } from '@/store/thunks/lifecycleThunks';
import { deleteTimelineEntry } from '@/store/thunks/timelineThunks';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import { openStore } from '@tests/support/openStore';

/** Opens the store for a Pro subscriber who has granted access to steps. */
async function openGrantedStore({ autoImport = true } = {}) {
  const app = await openStore({ settings: { autoImport } });
  app.services.entitlement.setMode('pro');
  await app.services.health.requestAccess(['steps']);
  app.services.health.promptCount = 0;

  async function openApp(now = '2027-01-08T09:00'): Promise<void> {
    app.services.clock.setNow(now);
    await app.store.dispatch(handleAppOpen());
    await yieldToEventLoop();
  }
  return { ...app, openApp };
}

describe('automatic import', () => {
  it('imports the last 7 days at the first open', async () => {
    const { openApp, getRecords } = await openGrantedStore();

    await openApp();

    expect(getRecords().samples).toHaveLength(7);
  });

  it('never prompts for access', async () => {
    const { openApp, services } = await openGrantedStore();

    await openApp();

    expect(services.health.promptCount).toBe(0);
  });

  it('imports every day on which the app stayed closed', async () => {
    const { openApp, getRecords } = await openGrantedStore();
    await openApp('2027-01-08T09:00');

    await openApp('2027-02-17T09:00');

    expect(getRecords().samples).toHaveLength(47);
  });

  it('updates earlier days when watch samples arrive late', async () => {
    const { openApp, services, getRecords } = await openGrantedStore();
    services.health.setMode('late-watch');
    await openApp('2027-01-08T09:00');
    services.health.setMode('granted');

    await openApp('2027-01-09T09:00');

    expect(getRecords().samples[0]).toMatchObject({
      localDate: '2027-01-02',
      updatedAt: '2027-01-09T09:00:00.000Z',
    });
  });

  it.each(['error', 'denied'] as const)('keeps lastImportAt in health mode %s', async mode => {
    const { openApp, services, store } = await openGrantedStore();
    await openApp('2027-01-08T09:00');
    services.health.setMode(mode);

    await openApp('2027-02-01T09:00');

    expect(store.getState().settings.lastImportAt).toBe('2027-01-08T09:00:00.000Z');
  });

  it('does not run while the switch is off', async () => {
    const { openApp, getRecords } = await openGrantedStore({ autoImport: false });

    await openApp();

    expect(getRecords().samples).toEqual([]);
  });

  it('runs on the cached entitlement while the app store is unreachable', async () => {
    const { openApp, services, getRecords } = await openGrantedStore();
    await openApp('2027-01-08T09:00');
    services.entitlement.setMode('error');

    await openApp('2027-01-09T09:00');

    expect(getRecords().samples).toHaveLength(8);
  });

  it('leaves the records unchanged once Pro has expired', async () => {
    const { openApp, services, getRecords } = await openGrantedStore();
    await openApp('2027-01-08T09:00');
    const expectedRecords = getRecords();
    services.entitlement.setMode('expired');

    await openApp('2027-01-09T09:00');

    expect(getRecords()).toEqual(expectedRecords);
  });
});

describe('an imported day that the user deleted', () => {
  const date = '2027-01-08';

  async function deleteImportedDay() {
    const app = await openGrantedStore();
    await app.openApp();
    for (const event of app.getRecords().events.filter(({ localDate }) => localDate === date)) {
      await app.store.dispatch(deleteTimelineEntry(event));
    }
    const listDaySamples = () =>
      app.getRecords().samples.filter(({ localDate }) => localDate === date);
    return { ...app, listDaySamples };
  }

  it('is not imported again automatically', async () => {
    const { openApp, listDaySamples } = await deleteImportedDay();

    await openApp('2027-01-09T09:00');

    expect(listDaySamples()).toEqual([]);
  });

  it('is updated automatically once the user has imported it again', async () => {
    const { store, openApp, listDaySamples } = await deleteImportedDay();
    await store.dispatch(
      importHealthSignals({ types: ['steps'], range: { fromDate: date, toDate: date } })
    );

    await openApp('2027-01-09T09:00');

    expect(listDaySamples()).toMatchObject([{ updatedAt: '2027-01-09T09:00:00.000Z' }]);
  });
});
