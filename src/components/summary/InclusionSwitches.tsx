import type React from 'react';

import { AppText, Card, SwitchRow } from '@/components/common';
import { toggleItem } from '@/utils/collections';

interface InclusionSwitchesProps {
  title: string;
  hint?: string;
  options: readonly { id: string; label: string; hint?: string }[];
  excludedIds: readonly string[];
  onChange: (excludedIds: string[]) => void;
}

export const InclusionSwitches: React.FC<InclusionSwitchesProps> = ({
  title,
  hint,
  options,
  excludedIds,
  onChange,
}) =>
  options.length > 0 && (
    <Card title={title}>
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
      {options.map(({ id, ...textProps }) => (
        <SwitchRow
          key={id}
          {...textProps}
          value={!excludedIds.includes(id)}
          onChange={() => onChange(toggleItem(excludedIds, id))}
        />
      ))}
    </Card>
  );
