import type React from 'react';

import { Card, SwitchRow } from '@/components/common';

interface FlagSwitchProps {
  value: boolean;
  onChange: (isFlagged: boolean) => void;
}

export const FlagSwitch: React.FC<FlagSwitchProps> = switchProps => (
  <Card>
    <SwitchRow
      {...switchProps}
      label="Flag this entry"
      hint="Flagged entries appear in the Life view and in appointment summaries."
    />
  </Card>
);
