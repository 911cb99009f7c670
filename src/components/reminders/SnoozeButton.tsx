import type React from 'react';

import type { ScheduledDose } from '@/domain/doses/schedule';

export const SnoozeButton: React.FC<{ dose: ScheduledDose; doseLabel: string }> = () => null;
