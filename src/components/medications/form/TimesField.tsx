import type React from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Button, FieldError, TimeField } from '@/components/common';
import type { DosingValues } from '@/domain/medications/forms/dosingForm';
import type { LocalTime } from '@/domain/time/localDate';

const SUGGESTED_TIMES = ['08:00', '20:00', '14:00', '22:00', '12:00', '16:00', '18:00', '10:00'];

export const TimesField: React.FC = () => {
  const { control, getValues, setValue } = useFormContext<DosingValues>();
  const {
    field: { value: times, onChange },
    fieldState,
  } = useController({ control, name: 'times' });

  const handleChange = (changedIndex: number, newTime: LocalTime) => {
    // An override whose `time` is the changed time moves to `newTime`.
    getValues('amountOverrides').forEach((override, index) => {
      if (override.time === times[changedIndex]) setValue(`amountOverrides.${index}.time`, newTime);
    });
    onChange(times.map((time, index) => (index === changedIndex ? newTime : time)));
  };
  const handleRemove = (removedIndex: number) =>
    onChange(times.filter((_time, index) => index !== removedIndex));
  const handleAdd = () =>
    onChange([...times, SUGGESTED_TIMES.find(time => !times.includes(time)) ?? '06:00']);

  return (
    <>
      {times.map((time, index) => (
        <TimeField
          key={index}
          label={times.length === 1 ? 'Time' : `Time ${index + 1}`}
          value={time}
          onChange={newTime => handleChange(index, newTime)}
          onClear={times.length > 1 ? () => handleRemove(index) : undefined}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
      <Button variant="text" icon="add" label="Add a time" onPress={handleAdd} />
    </>
  );
};
