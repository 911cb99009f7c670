import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from '../time/localDate';

/** The subscription state that the app store reports. */
export interface Entitlement {
  pro: boolean;
  /** The end of the last paid period, or null when there is none. */
  expiresAt: Instant | null;
}

export interface CachedEntitlement extends Entitlement {
  /** Null until the first successful check. */
  checkedAt: Instant | null;
}

export const FREE_ENTITLEMENT: Entitlement = { pro: false, expiresAt: null };

export const CACHE_LIFETIME_DAYS = 7;
const CACHE_LIFETIME_MS = CACHE_LIFETIME_DAYS * millisecondsInDay;

/**
 * `expiresAt` is not compared, because a renewal or a grace period can extend access while the
 * app store is unreachable. The age is absolute, so setting the clock back also expires the cache.
 */
export function isProActive({ pro, checkedAt }: CachedEntitlement, now: Instant): boolean {
  if (!pro || checkedAt === null) return false;
  return Math.abs(Date.parse(now) - Date.parse(checkedAt)) <= CACHE_LIFETIME_MS;
}
