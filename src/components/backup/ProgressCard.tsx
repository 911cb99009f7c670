import type React from 'react';

import { AppText, Card, ProgressBar } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export const ProgressCard: React.FC<React.ComponentProps<typeof ProgressBar>> = ({
  label,
  fraction,
}) => {
  useAnnouncement(label);
  return (
    <Card>
      <AppText variant="strong">{label}…</AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
};
