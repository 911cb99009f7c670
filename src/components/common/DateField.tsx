import type React from 'react';

import {
  combineDateAndTime,
  MAXIMUM_DATE,
  MINIMUM_DATE,
  REFERENCE_SUNDAY,
  toLocalDate,
  toLocalNoon,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { selectToday } from '@/store/selectors/sessionSelectors';

import { FieldButton, type PickerFieldProps } from './FieldButton';

interface DateFieldProps extends PickerFieldProps {
  value: LocalDate | null;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

function clampDate(date: LocalDate, minimumDate: LocalDate, maximumDate: LocalDate): LocalDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

export const DateField: React.FC<DateFieldProps> = ({
  value,
  minimumDate = MINIMUM_DATE,
  maximumDate = MAXIMUM_DATE,
  onChange,
  ...fieldProps
}) => {
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormatter();
  const today = useAppSelector(selectToday);
  // The native pickers throw when the minimum is after the maximum.
  const lowerBound = clampDate(minimumDate, MINIMUM_DATE, maximumDate);

  return (
    <DatePicker
      mode="date"
      title={fieldProps.label}
      value={toLocalNoon(clampDate(value ?? today, lowerBound, maximumDate))}
      minimumDate={toLocalNoon(lowerBound)}
      maximumDate={toLocalNoon(maximumDate)}
      onPick={pickedValue => onChange(toLocalDate(pickedValue))}
    >
      {openPicker => (
        <FieldButton
          {...fieldProps}
          icon="calendar-outline"
          valueText={value && formatDate(value)}
          onPress={openPicker}
        />
      )}
    </DatePicker>
  );
};

interface TimeFieldProps extends PickerFieldProps {
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export const TimeField: React.FC<TimeFieldProps> = ({ value, onChange, ...fieldProps }) => {
  const { DatePicker } = useServices();
  const { formatTime } = useDateFormatter();
  return (
    <DatePicker
      mode="time"
      title={fieldProps.label}
      value={combineDateAndTime(REFERENCE_SUNDAY, value)}
      onPick={pickedValue => onChange(toLocalTime(pickedValue))}
    >
      {openPicker => (
        <FieldButton
          {...fieldProps}
          icon="time-outline"
          valueText={formatTime(value)}
          onPress={openPicker}
        />
      )}
    </DatePicker>
  );
};
