import type { Clock } from '@/services/clock/Clock';
import type { EntitlementService } from '@/services/entitlement/EntitlementService';

export const createFakeEntitlementService: (clock: Clock) => EntitlementService = () => ({
  getOffers: () => Promise.resolve([]),
});
