import type React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Card, FormField, SelectField, SwitchRow } from '@/components/common';
import type { MedicationValues } from '@/domain/medications/forms/medicationForm';
import type { LocalDate } from '@/domain/time/localDate';
import { getYear } from '@/domain/timeline/approximateDate';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectToday } from '@/store/selectors/sessionSelectors';

import { DateFields } from './DateFields';

const YEAR_COUNT = 90;

/** Lists years backwards from `lastYear`, or from the year of `selectedDate` if that is later. */
function listYearOptions(lastYear: number, selectedDate: LocalDate | null) {
  const firstOption = Math.max(lastYear, selectedDate ? Number(getYear(selectedDate)) : lastYear);
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => String(firstOption - index));
  return years.map(year => ({ value: year, label: year }));
}

/** The current year is not offered as an end, because its last day is still to come. */
const YearFields: React.FC = () => {
  const { control } = useFormContext<MedicationValues>();
  const currentYear = Number(getYear(useAppSelector(selectToday)));
  return (
    <>
      <FormField control={control} name="startDate">
        {({ value, onChange, error }) => (
          <SelectField
            label="Start year"
            options={listYearOptions(currentYear, value)}
            value={getYear(value)}
            error={error}
            onChange={year => onChange(`${year}-01-01`)}
          />
        )}
      </FormField>
      <FormField control={control} name="endDate">
        {({ value, onChange, error }) => (
          <SelectField
            label="End year"
            placeholder="Still taking it"
            options={listYearOptions(currentYear - 1, value)}
            value={value && getYear(value)}
            error={error}
            onChange={year => onChange(`${year}-12-31`)}
            onClear={() => onChange(null)}
          />
        )}
      </FormField>
    </>
  );
};

export const CourseDatesCard: React.FC = () => {
  const { control } = useFormContext<MedicationValues>();
  const hasYearOnlyDates = useWatch({ control, name: 'hasYearOnlyDates' });
  return (
    <Card>
      <FormField control={control} name="hasYearOnlyDates">
        {({ value, onChange }) => (
          <SwitchRow label="I only know the years" value={value} onChange={onChange} />
        )}
      </FormField>
      {hasYearOnlyDates ? (
        <YearFields />
      ) : (
        <DateFields startHint="A date in the past adds no missed doses." />
      )}
    </Card>
  );
};
