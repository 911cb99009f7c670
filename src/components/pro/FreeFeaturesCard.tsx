import type React from 'react';

import { AppText, Card } from '@/components/common';

export const FreeFeaturesCard: React.FC = () => (
  <Card title="Always free">
    <AppText variant="caption">
      Check-ins, medications, reminders, your timeline, appointments, imports you start yourself,
      backup, restore and deleting your data. If Pro ends, every record stays.
    </AppText>
  </Card>
);
