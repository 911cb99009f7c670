import type { Entitlement } from '@/domain/entitlement/entitlement';
import { raceWithTimeout, TimeoutError } from '@/services/clock/raceWithTimeout';
import type { Offer, PurchaseStatus } from '@/services/entitlement/EntitlementService';

import { selectIsPro } from '../selectors/entitlementSelectors';
import { entitlementChecked, entitlementCheckFailed } from '../slices/entitlementSlice';
import type { AppThunk } from '../types';

const BILLING_TIMEOUT_MS = 15_000;

export type BillingOutcome =
  PurchaseStatus | 'restored' | 'nothing_to_restore' | 'timeout' | 'unreachable';

function cacheEntitlement({ pro, expiresAt }: Entitlement): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(entitlementChecked({ pro, expiresAt, checkedAt: clock.getNow().toISOString() }));
  };
}

function toFailureOutcome(error: unknown): BillingOutcome {
  return error instanceof TimeoutError ? 'timeout' : 'unreachable';
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, entitlement }) => {
    const wasPro = selectIsPro(getState());
    const request = entitlement.currentEntitlement().then(result => {
      // Closing the payment sheet starts a refresh, whose response can predate the purchase.
      const isStale = !wasPro && selectIsPro(getState());
      if (!isStale) dispatch(cacheEntitlement(result));
    });
    try {
      await raceWithTimeout(request, BILLING_TIMEOUT_MS, clock);
    } catch {
      dispatch(entitlementCheckFailed());
    }
  };
}

/** Resolves to null when the app store is unreachable. */
export function loadOffers(): AppThunk<Promise<Offer[] | null>> {
  return (_dispatch, _getState, { clock, entitlement }) =>
    raceWithTimeout(entitlement.getOffers(), BILLING_TIMEOUT_MS, clock).catch(() => null);
}

/** The timeout only ends the wait: a purchase that completes later is still cached. */
export function purchaseSubscription(productId: string): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { clock, entitlement }) => {
    const request = entitlement.subscribe(productId).then(result => {
      if (result.purchaseStatus === 'purchased') dispatch(cacheEntitlement(result));
      return result.purchaseStatus;
    });
    return raceWithTimeout(request, BILLING_TIMEOUT_MS, clock).catch(toFailureOutcome);
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { clock, entitlement }) => {
    const request = entitlement.restore().then((result): BillingOutcome => {
      dispatch(cacheEntitlement(result));
      return result.pro ? 'restored' : 'nothing_to_restore';
    });
    return raceWithTimeout(request, BILLING_TIMEOUT_MS, clock).catch(toFailureOutcome);
  };
}
