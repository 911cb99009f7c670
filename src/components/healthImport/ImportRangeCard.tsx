import type React from 'react';

import { Card, DateField, FieldError, SegmentedControl } from '@/components/common';
import { MAXIMUM_IMPORT_DAYS } from '@/domain/healthImport/importRanges';
import { countDaysBetween, getTrailingRange, type DateRange } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectToday } from '@/store/selectors/sessionSelectors';

interface ImportRangeCardProps {
  value: DateRange;
  error: string | undefined;
  onChange: (range: DateRange) => void;
}

const PRESET_OPTIONS = [7, 30, MAXIMUM_IMPORT_DAYS].map(dayCount => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export const ImportRangeCard: React.FC<ImportRangeCardProps> = ({ value, error, onChange }) => {
  const today = useAppSelector(selectToday);
  return (
    <Card title="Dates">
      <SegmentedControl
        label="Days up to today"
        options={PRESET_OPTIONS}
        value={value.toDate === today ? countDaysBetween(value.fromDate, today) + 1 : null}
        onChange={dayCount => onChange(getTrailingRange(today, dayCount))}
      />
      <DateField
        label="First day"
        value={value.fromDate}
        maximumDate={today}
        onChange={fromDate => onChange({ ...value, fromDate })}
      />
      <DateField
        label="Last day"
        value={value.toDate}
        maximumDate={today}
        onChange={toDate => onChange({ ...value, toDate })}
      />
      <FieldError message={error} />
    </Card>
  );
};
