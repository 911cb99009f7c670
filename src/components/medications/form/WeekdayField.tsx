import type React from 'react';

import { Chip, ChipGroup, FieldFrame, type FieldFrameProps } from '@/components/common';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { toggleItem } from '@/utils/collections';

interface WeekdayFieldProps extends FieldFrameProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export const WeekdayField: React.FC<WeekdayFieldProps> = ({ value, onChange, ...frameProps }) => {
  const { orderedWeekdays, formatShortWeekday, formatWeekday } = useDateFormatter();
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup>
        {orderedWeekdays.map(weekday => (
          <Chip
            key={weekday}
            label={formatShortWeekday(weekday)}
            accessibilityLabel={`${frameProps.label}: ${formatWeekday(weekday)}`}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleItem(value, weekday))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
};
