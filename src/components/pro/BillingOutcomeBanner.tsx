import type React from 'react';

import { Banner } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BillingOutcome } from '@/store/thunks/entitlementThunks';

interface BillingOutcomeBannerProps {
  outcome: BillingOutcome;
}

/** A success has no message here, because the screen then shows that Pro is active. */
const MESSAGES: Record<BillingOutcome, { title: string; message: string } | null> = {
  purchased: null,
  restored: null,
  pending: {
    title: 'Your purchase is pending',
    message: 'Nothing has changed yet. Pro unlocks once the store approves it.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'Nothing has changed.' },
  failed: {
    title: 'The store declined the purchase',
    message: 'Nothing has changed. Check your payment details in your app store account.',
  },
  nothing_to_restore: {
    title: 'No subscription to restore',
    message: 'Check that this phone uses the app store account you subscribed with.',
  },
  timeout: {
    title: 'The store hasn’t answered yet',
    message: 'If it confirms a subscription, Pro unlocks by itself.',
  },
  unreachable: {
    title: 'Couldn’t reach the store',
    message: 'Check your connection and try again.',
  },
};

export const BillingOutcomeBanner: React.FC<BillingOutcomeBannerProps> = ({ outcome }) => {
  const content = MESSAGES[outcome];
  useAnnouncement(content?.title);
  return content && <Banner variant="warning" {...content} />;
};
