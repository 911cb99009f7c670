import type React from 'react';

import { Chip, ChipGroup } from '@/components/common';
import type { Flow } from '@/domain/checkIns/checkIn';

interface FlowPickerProps {
  value: Flow;
  onChange: (flow: Flow) => void;
}

const FLOW_OPTIONS: readonly { flow: Flow; label: string }[] = [
  { flow: 'none', label: 'None' },
  { flow: 'spotting', label: 'Spotting' },
  { flow: 'light', label: 'Light' },
  { flow: 'medium', label: 'Medium' },
  { flow: 'heavy', label: 'Heavy' },
  { flow: 'unspecified', label: 'Amount not recorded' },
  { flow: 'na', label: 'Not applicable' },
];

/** `unspecified` comes only from imports, so it is offered only while it is the value. */
export const FlowPicker: React.FC<FlowPickerProps> = ({ value, onChange }) => (
  <ChipGroup>
    {FLOW_OPTIONS.filter(({ flow }) => flow !== 'unspecified' || flow === value).map(
      ({ flow, label }) => (
        <Chip
          key={flow}
          role="radio"
          label={label}
          accessibilityLabel={`Flow: ${label}`}
          isSelected={flow === value}
          onPress={() => onChange(flow === value ? 'na' : flow)}
        />
      )
    )}
  </ChipGroup>
);
