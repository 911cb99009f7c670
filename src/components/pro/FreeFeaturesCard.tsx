import type React from 'react';

import { TextCard } from '@/components/common';

export const FreeFeaturesCard: React.FC = () => (
  <TextCard title="Always free">
    Check-ins, medications, reminders, your timeline, appointments, imports you start yourself,
    backup, restore and deleting your data. If Pro ends, every record stays.
  </TextCard>
);
