import type React from 'react';

import { DISCLAIMER_TEXT } from '@/constants/disclaimer';

import { TextCard } from './TextCard';

export const DisclaimerCard: React.FC = () => (
  <TextCard title="Not medical advice">{DISCLAIMER_TEXT}</TextCard>
);
