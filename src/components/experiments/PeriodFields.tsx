import type React from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { DateField, FormField, SelectField } from '@/components/common';
import { MAXIMUM_PERIOD_DAYS, MINIMUM_PERIOD_DAYS } from '@/domain/experiments/experiment';
import type { ExperimentValues } from '@/domain/experiments/experimentForm';
import { getExperimentPeriods } from '@/domain/experiments/experimentPeriods';
import type { DateRange } from '@/domain/time/localDate';
import { useDateFormatter } from '@/hooks/useDateFormatter';

interface PeriodFieldsProps {
  control: Control<ExperimentValues>;
}

const LENGTH_OPTIONS = Array.from(
  { length: MAXIMUM_PERIOD_DAYS - MINIMUM_PERIOD_DAYS + 1 },
  (_, index) => MINIMUM_PERIOD_DAYS + index
).map(dayCount => ({ value: dayCount, label: `${dayCount} days` }));

export const PeriodFields: React.FC<PeriodFieldsProps> = ({ control }) => {
  const { formatShortDay } = useDateFormatter();
  const [baselineStart, baselineDays, trialDays] = useWatch({
    control,
    name: ['baselineStart', 'baselineDays', 'trialDays'],
  });
  const { baseline, trial } = getExperimentPeriods({ baselineStart, baselineDays, trialDays });
  const formatRange = ({ fromDate, toDate }: DateRange) =>
    `${formatShortDay(fromDate)} – ${formatShortDay(toDate)}`;

  return (
    <>
      <FormField control={control} name="baselineStart">
        {field => (
          <DateField
            {...field}
            label="First day"
            hint="Choose an earlier day to include check-ins you have already made."
          />
        )}
      </FormField>
      <FormField control={control} name="baselineDays">
        {field => (
          <SelectField
            {...field}
            label="Baseline"
            hint={formatRange(baseline)}
            options={LENGTH_OPTIONS}
          />
        )}
      </FormField>
      <FormField control={control} name="trialDays">
        {field => (
          <SelectField
            {...field}
            label="Trial"
            hint={formatRange(trial)}
            options={LENGTH_OPTIONS}
          />
        )}
      </FormField>
    </>
  );
};
