import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement/entitlement';
import type { Clock } from '@/services/clock/Clock';
import type { EntitlementService, Offer } from '@/services/entitlement/EntitlementService';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const DELAY_MS = 20_000;
const ACCOUNT_KEY = 'fake-billing-account';

const OFFERS: Offer[] = [
  {
    productId: 'pro.yearly',
    title: 'Pro yearly',
    period: 'year',
    price: '£24.99',
    trialTerms: '7 days free',
  },
  {
    productId: 'pro.monthly',
    title: 'Pro monthly',
    period: 'month',
    price: '£2.99',
    trialTerms: null,
  },
];

/** These modes replace the account's subscription. `remainingDays` is negative after expiry. */
const ACCOUNT_MODES = [
  { name: 'free', pro: false, remainingDays: null },
  { name: 'pro', pro: true, remainingDays: 365 },
  { name: 'expired', pro: false, remainingDays: -1 },
  { name: 'renewal-off', pro: true, remainingDays: 3 },
  { name: 'grace-period', pro: true, remainingDays: -2 },
  { name: 'on-hold', pro: false, remainingDays: -20 },
  { name: 'paused', pro: false, remainingDays: -5 },
  { name: 'refunded', pro: false, remainingDays: 0 },
] as const;

/** These modes keep the account and change how the app store responds. */
const RESPONSE_MODES = [
  'online',
  'delay',
  'error',
  'no-offers',
  'pending',
  'cancelled',
  'failed',
  'reinstalled',
] as const;

export const ENTITLEMENT_MODES = [...ACCOUNT_MODES.map(({ name }) => name), ...RESPONSE_MODES];
export type EntitlementMode = (typeof ENTITLEMENT_MODES)[number];

export interface FakeEntitlementService extends EntitlementService {
  setMode: (mode: EntitlementMode) => void;
}

/** With `accountStorage`, the account outlives the process, as one in an app store does. */
export function createFakeEntitlementService(
  clock: Clock,
  accountStorage?: KeyValueStorage
): FakeEntitlementService {
  let mode: EntitlementMode = 'online';
  let account = loadAccount();

  async function loadAccount(): Promise<Entitlement> {
    const json = (await accountStorage?.multiGet([ACCOUNT_KEY]))?.[0]?.[1];
    return json ? (JSON.parse(json) as Entitlement) : FREE_ENTITLEMENT;
  }

  function saveAccount(pro: boolean, expiry: Date | null): void {
    const entitlement = { pro, expiresAt: expiry?.toISOString() ?? null };
    account = Promise.resolve(entitlement);
    void accountStorage?.multiSet([[ACCOUNT_KEY, JSON.stringify(entitlement)]]);
  }

  async function getEntitlement(): Promise<Entitlement> {
    if (mode === 'reinstalled') return FREE_ENTITLEMENT;
    const { pro, expiresAt } = await account;
    const hasExpired = expiresAt !== null && expiresAt <= clock.getNow().toISOString();
    return { pro: mode === 'renewal-off' ? !hasExpired : pro, expiresAt };
  }

  async function simulateRequest(): Promise<void> {
    if (mode === 'error') throw new Error('app store is unreachable in mode "error"');
    if (mode === 'delay') await new Promise<void>(resolve => clock.startTimer(resolve, DELAY_MS));
  }

  function synchronizeAccount(): Promise<Entitlement> {
    if (mode === 'reinstalled') mode = 'online';
    return getEntitlement();
  }

  return {
    setMode(nextMode) {
      mode = nextMode;
      const accountMode = ACCOUNT_MODES.find(({ name }) => name === nextMode);
      if (!accountMode) return;
      const { pro, remainingDays } = accountMode;
      saveAccount(pro, remainingDays === null ? null : addDays(clock.getNow(), remainingDays));
    },
    getOffers: () => simulateRequest().then(() => (mode === 'no-offers' ? [] : OFFERS)),
    async subscribe(productId) {
      await simulateRequest();
      const offer = OFFERS.find(other => other.productId === productId);
      if (!offer) return { purchaseStatus: 'failed', ...(await getEntitlement()) };
      if (mode === 'pending' || mode === 'cancelled' || mode === 'failed') {
        return { purchaseStatus: mode, ...(await getEntitlement()) };
      }
      saveAccount(true, addMonths(clock.getNow(), offer.period === 'year' ? 12 : 1));
      return { purchaseStatus: 'purchased', ...(await synchronizeAccount()) };
    },
    restore: () => simulateRequest().then(synchronizeAccount),
    currentEntitlement: () => simulateRequest().then(getEntitlement),
  };
}
