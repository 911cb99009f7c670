import type React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DateField, FormField, FormTextField, SelectField } from '@/components/common';
import type { Option } from '@/components/common/SegmentedControl';
import type { DosingValues } from '@/domain/medications/forms/dosingForm';

import { CycleFields } from './CycleFields';
import { TimesField } from './TimesField';
import { WeekdayField } from './WeekdayField';

const SCHEDULE_OPTIONS: Option<DosingValues['scheduleType']>[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekly', label: 'On certain weekdays' },
  { value: 'interval', label: 'Every few days' },
  { value: 'cyclic', label: 'Days on, days off' },
  { value: 'prn', label: 'As needed' },
];

export const ScheduleFields: React.FC = () => {
  const { control } = useFormContext<DosingValues>();
  const scheduleType = useWatch({ control, name: 'scheduleType' });

  return (
    <>
      <FormField control={control} name="scheduleType">
        {field => <SelectField label="How often" options={SCHEDULE_OPTIONS} {...field} />}
      </FormField>
      {scheduleType === 'weekly' && (
        <FormField control={control} name="weekdays">
          {field => <WeekdayField label="Days" {...field} />}
        </FormField>
      )}
      {scheduleType === 'interval' && (
        <>
          <FormTextField
            control={control}
            name="intervalDays"
            label="Every how many days"
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <FormField control={control} name="intervalAnchorDate">
            {field => (
              <DateField
                label="Count from"
                placeholder="Optional"
                hint="The day of your last or next dose."
                onClear={() => field.onChange(null)}
                {...field}
              />
            )}
          </FormField>
        </>
      )}
      {scheduleType === 'cyclic' && <CycleFields />}
      {scheduleType !== 'prn' && <TimesField />}
    </>
  );
};
