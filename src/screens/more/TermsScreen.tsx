import type React from 'react';

import { DisclaimerCard, Screen, TextCard } from '@/components/common';
import { CACHE_LIFETIME_DAYS } from '@/domain/entitlement/entitlement';

const SECTIONS = [
  {
    title: 'Using Perennial',
    text: 'Perennial is for keeping your own health observations. It is licensed to you for personal use under the standard terms of the app store you installed it from.',
  },
  {
    title: 'Your records',
    text: 'Your records belong to you and are stored only on this phone. We have no copy and can’t recover them, so keep a backup somewhere safe.',
  },
  {
    title: 'Payment and renewal',
    text: 'Your app store charges for Pro at the price shown before you confirm. It renews automatically each period unless you cancel at least 24 hours before that period ends. A free trial becomes a paid subscription in the same way.',
  },
  {
    title: 'Cancelling and refunds',
    text: 'You can cancel at any time in your app store account, and keep Pro until the paid period ends. The app store handles refunds. Your legal rights as a consumer are not affected.',
  },
  {
    title: 'When Pro ends',
    text: `Trends, new experiments, report sharing and automatic import lock. They also lock while the store has been unreachable for more than ${CACHE_LIFETIME_DAYS} days. No record is removed, and tracking, backup, restore and deleting your data stay free.`,
  },
];

const TermsScreen: React.FC = () => (
  <Screen title="Terms of use">
    {SECTIONS.map(({ title, text }) => (
      <TextCard key={title} title={title}>
        {text}
      </TextCard>
    ))}
    <DisclaimerCard />
  </Screen>
);

export default TermsScreen;
