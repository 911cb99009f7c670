import type React from 'react';
import { useWatch, type Control } from 'react-hook-form';

import {
  Card,
  DateField,
  FormField,
  FormTextField,
  SegmentedControl,
  TimeField,
} from '@/components/common';
import type { DoseDraft, DoseValues } from '@/domain/doses/doseForm';
import { doseLogSchema } from '@/domain/doses/doseLog';
import { DOSE_STATUS_LABELS } from '@/domain/doses/doseLogText';
import { formatPluralUnit } from '@/domain/medications/doseUnits';
import type { Medication } from '@/domain/medications/medication';
import { getNearestRegimen } from '@/domain/medications/regimens';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectToday } from '@/store/selectors/sessionSelectors';

interface DoseFieldsProps {
  control: Control<DoseValues>;
  medication: Medication;
  dose: DoseDraft;
  hasDateField?: boolean;
}

const STATUS_OPTIONS = doseLogSchema.shape.status.options.map(status => ({
  value: status,
  label: DOSE_STATUS_LABELS[status],
}));

export const DoseFields: React.FC<DoseFieldsProps> = ({
  control,
  medication,
  dose,
  hasDateField = true,
}) => {
  const today = useAppSelector(selectToday);
  const isTaken = useWatch({ control, name: 'status' }) === 'taken';
  const { doseUnit } = getNearestRegimen(medication, dose.date);

  return (
    <Card>
      {(dose.scheduledAt !== null || dose.status !== 'taken') && (
        <FormField control={control} name="status">
          {({ value, onChange }) => (
            <SegmentedControl
              label="Status"
              options={STATUS_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      )}
      {isTaken && (
        <>
          {hasDateField && (
            <FormField control={control} name="takenDate">
              {field => <DateField label="Taken on" maximumDate={today} {...field} />}
            </FormField>
          )}
          <FormField control={control} name="takenTime">
            {field => <TimeField label="Taken at" {...field} />}
          </FormField>
          <FormTextField
            control={control}
            name="amount"
            label="Amount"
            hint={doseUnit && `In ${formatPluralUnit(doseUnit)}.`}
            keyboardType="decimal-pad"
            selectTextOnFocus
          />
        </>
      )}
    </Card>
  );
};
