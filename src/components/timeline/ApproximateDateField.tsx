import type React from 'react';

import { Card, DateField, SegmentedControl, SelectField, TextField } from '@/components/common';
import type { LocalDate } from '@/domain/time/localDate';
import {
  getYear,
  parseDateInput,
  toDateInput,
  type DateInput,
} from '@/domain/timeline/approximateDate';
import { useDateFormatter } from '@/hooks/useDateFormatter';

interface ApproximateDateFieldProps extends React.PropsWithChildren {
  title: string;
  maximumDate: LocalDate;
  value: DateInput;
  onChange: (value: DateInput) => void;
  error: string | undefined;
}

const PRECISION_OPTIONS = [
  { value: 'day', label: 'Exact day' },
  { value: 'month', label: 'Month', accessibilityLabel: 'Month and year' },
  { value: 'year', label: 'Year', accessibilityLabel: 'Year only' },
] as const;

const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

export const ApproximateDateField: React.FC<ApproximateDateFieldProps> = ({
  title,
  maximumDate,
  value,
  onChange,
  error,
  children,
}) => {
  const { formatShortMonth } = useDateFormatter();

  return (
    <Card title={title}>
      <SegmentedControl
        label="How much of the date you know"
        options={PRECISION_OPTIONS}
        value={value.precision}
        onChange={precision => onChange({ ...value, precision })}
      />
      {value.precision === 'month' && (
        <SelectField
          label="Month"
          options={MONTHS.map(month => ({
            value: month,
            label: formatShortMonth(`${getYear(maximumDate)}-${month}`),
          }))}
          value={value.month}
          onChange={month => onChange({ ...value, month })}
        />
      )}
      {value.precision === 'day' ? (
        <DateField
          label="Date"
          value={parseDateInput(value)}
          maximumDate={maximumDate}
          onChange={localDate => onChange(toDateInput({ localDate, datePrecision: 'day' }))}
          error={error}
        />
      ) : (
        <TextField
          label="Year"
          keyboardType="number-pad"
          selectTextOnFocus
          value={value.year}
          onChange={year => onChange({ ...value, year })}
          error={error}
        />
      )}
      {children}
    </Card>
  );
};
