import type React from 'react';

import { DISCLAIMER_TEXT } from '@/constants/disclaimer';

import { AppText } from './AppText';
import { Card } from './Card';

export const DisclaimerCard: React.FC = () => (
  <Card title="Not medical advice">
    <AppText variant="caption">{DISCLAIMER_TEXT}</AppText>
  </Card>
);
