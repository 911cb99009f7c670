import type { DateFormatter } from '../time/dateFormatter';
import { toLocalDate, type Instant } from '../time/localDate';

import { CACHE_LIFETIME_DAYS, isProActive, type CachedEntitlement } from './entitlement';

/** Describes the state and expiry of the subscription. */
export function describeSubscription(
  entitlement: CachedEntitlement,
  now: Instant,
  { formatDate }: DateFormatter
): { title: string; subtitle: string } {
  const { pro, expiresAt } = entitlement;
  const formatDay = (instant: Instant) => formatDate(toLocalDate(new Date(instant)));

  if (isProActive(entitlement, now)) {
    const title = 'Pro is active';
    if (expiresAt === null) return { title, subtitle: 'Every feature is unlocked.' };
    return expiresAt > now
      ? { title, subtitle: `The current period ends on ${formatDay(expiresAt)}.` }
      : {
          title,
          subtitle: `The store has yet to confirm the renewal due on ${formatDay(expiresAt)}.`,
        };
  }
  if (pro) {
    return {
      title: 'Pro is not confirmed',
      subtitle: `The store hasn’t confirmed it for over ${CACHE_LIFETIME_DAYS} days. Your records are all still here.`,
    };
  }
  return {
    title: 'Free plan',
    subtitle:
      expiresAt === null
        ? 'You have no subscription.'
        : `Pro ended on ${formatDay(expiresAt)}. Your records are all still here.`,
  };
}
