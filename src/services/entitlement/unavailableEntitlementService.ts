import { FREE_ENTITLEMENT } from '@/domain/entitlement/entitlement';

import type { EntitlementService } from './EntitlementService';

/** The service of a build without a billing binding: it has no offers and never grants Pro. */
export function createUnavailableEntitlementService(): EntitlementService {
  return {
    getOffers: () => Promise.resolve([]),
    subscribe: () => Promise.resolve({ ...FREE_ENTITLEMENT, purchaseStatus: 'failed' }),
    restore: () => Promise.resolve(FREE_ENTITLEMENT),
    currentEntitlement: () => Promise.resolve(FREE_ENTITLEMENT),
  };
}
