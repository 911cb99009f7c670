import type { EntitlementService } from './EntitlementService';

export function createUnavailableEntitlementService(): EntitlementService {
  return { getOffers: () => Promise.resolve([]) };
}
