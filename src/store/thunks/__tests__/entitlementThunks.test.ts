import { selectIsPro } from '@/store/selectors/entitlementSelectors';
import { startRuntime } from '@/store/startRuntime';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';
import type { EntitlementMode } from '@dev/entitlement.fake';
import { openStore } from '@tests/support/openStore';

import { purchaseSubscription, refreshEntitlement } from '../entitlementThunks';
import { handleAppOpen } from '../lifecycleThunks';
import { commitState } from '../saveThunks';

/** Opens the store with Pro confirmed on 8 January 2027 at 09:00. */
async function openProStore() {
  const { store, services } = await openStore();
  async function reopenApp(mode: EntitlementMode, now: string): Promise<void> {
    services.entitlement.setMode(mode);
    services.clock.setNow(now);
    await store.dispatch(handleAppOpen());
    await yieldToEventLoop();
  }
  await reopenApp('pro', '2027-01-08T09:00');
  return { store, services, reopenApp };
}

describe('while the app store is unreachable', () => {
  it('keeps Pro for exactly 7 days', async () => {
    const { store, reopenApp } = await openProStore();

    await reopenApp('error', '2027-01-15T09:00:00.000');

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('falls back to free 1 ms after 7 days, despite failed checks in between', async () => {
    const { store, reopenApp } = await openProStore();
    await reopenApp('error', '2027-01-14T09:00');

    await reopenApp('error', '2027-01-15T09:00:00.001');

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('falls back to free when the clock is set back by more than 7 days', async () => {
    const { store, reopenApp } = await openProStore();

    await reopenApp('error', '2026-06-01T09:00');

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('reads the cached entitlement after a restart', async () => {
    const { store, services } = await openProStore();
    await store.dispatch(commitState());
    services.entitlement.setMode('error');

    const restartedStore = await startRuntime(services).loadStore();

    expect(selectIsPro(restartedStore.getState())).toBe(true);
  });
});

describe('when the app store responds', () => {
  it('ends Pro immediately on an expired subscription', async () => {
    const { store, reopenApp } = await openProStore();

    await reopenApp('expired', '2027-01-08T10:00');

    expect(selectIsPro(store.getState())).toBe(false);
  });

  it('returns to Pro after the fallback', async () => {
    const { store, reopenApp } = await openProStore();
    await reopenApp('error', '2027-01-20T09:00');

    await reopenApp('online', '2027-01-20T10:00');

    expect(selectIsPro(store.getState())).toBe(true);
  });

  it('ignores a free response that was requested before a purchase', async () => {
    const { store, services } = await openStore();
    const { clock, entitlement } = services;
    entitlement.currentEntitlement = () =>
      new Promise(resolve =>
        clock.startTimer(() => resolve({ pro: false, expiresAt: null }), 1000)
      );
    const refresh = store.dispatch(refreshEntitlement());
    await store.dispatch(purchaseSubscription('pro.yearly'));

    clock.advanceTime(1000);
    await refresh;

    expect(selectIsPro(store.getState())).toBe(true);
  });
});
