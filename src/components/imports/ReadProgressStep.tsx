import type React from 'react';

import { AppText, Button, Card, ProgressBar, Screen } from '@/components/common';

interface ReadProgressStepProps {
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export const ReadProgressStep: React.FC<ReadProgressStepProps> = ({ fraction, onCancel }) => (
  <Screen
    title="Reading your file"
    footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
  >
    <Card>
      <AppText variant="metric">{`${Math.round(fraction * 100)}%`}</AppText>
      <ProgressBar label="Reading your file" fraction={fraction} />
      <AppText variant="caption">
        Keep Perennial open on this screen. Years of Apple Health data can take ten minutes or more.
        Nothing is saved until you have seen what will be added.
      </AppText>
    </Card>
  </Screen>
);
