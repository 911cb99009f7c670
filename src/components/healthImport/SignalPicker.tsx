import type React from 'react';

import { Chip, ChipGroup } from '@/components/common';
import { SIGNAL_TYPES, type SignalType } from '@/domain/samples/healthSample';
import { SIGNAL_LABELS } from '@/domain/samples/sampleText';
import { toggleItem } from '@/utils/collections';
import { joinParts } from '@/utils/text';

interface SignalPickerProps {
  /** Tells a screen reader which picker a chip belongs to. */
  labelPrefix?: string;
  value: readonly SignalType[];
  onChange: (types: SignalType[]) => void;
}

export const SignalPicker: React.FC<SignalPickerProps> = ({ labelPrefix, value, onChange }) => (
  <ChipGroup>
    {SIGNAL_TYPES.map(type => (
      <Chip
        key={type}
        label={SIGNAL_LABELS[type]}
        accessibilityLabel={joinParts([labelPrefix, SIGNAL_LABELS[type]], ': ')}
        isSelected={value.includes(type)}
        onPress={() => onChange(toggleItem(value, type))}
      />
    ))}
  </ChipGroup>
);
