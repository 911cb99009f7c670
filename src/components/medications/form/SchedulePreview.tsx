import { useWatch, type Control } from 'react-hook-form';

import { Card, RowContent } from '@/components/common';
import { describeNextDoses } from '@/domain/doses/doseLogText';
import { filterByDosing } from '@/domain/medications/dosing';
import { dosingFormSchema, type DosingValues } from '@/domain/medications/forms/dosingForm';
import { toDosing } from '@/domain/medications/forms/dosingValues';
import type { Regimen } from '@/domain/medications/medication';
import { describeRegimen } from '@/domain/medications/regimenText';
import { useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { selectNow } from '@/store/selectors/sessionSelectors';

interface SchedulePreviewProps<Values extends DosingValues> {
  control: Control<Values>;
  /** Returns the regimens that saving `values` would store. */
  buildRegimens: (values: Values) => Regimen[];
}

/** States the form's dosing in a sentence, with its next doses. Hidden while it is invalid. */
export const SchedulePreview = <Values extends DosingValues>({
  control,
  buildRegimens,
}: SchedulePreviewProps<Values>) => {
  const formatter = useDateFormatter();
  const now = useAppSelector(selectNow);
  // Every field has a default value, so the watched values are never partial.
  const values = useWatch({ control }) as Values;
  if (!dosingFormSchema.safeParse(values).success) return null;

  const { startDate, endDate } = values;
  const dosing = toDosing(values, startDate);
  const regimens = filterByDosing(buildRegimens(values), dosing);
  return (
    <Card>
      <RowContent
        icon="calendar-outline"
        title={describeRegimen({ ...dosing, startDate, endDate }, formatter)}
        subtitle={
          values.scheduleType === 'prn'
            ? 'Record each dose from Today.'
            : describeNextDoses(regimens, new Date(now), formatter)
        }
      />
    </Card>
  );
};
