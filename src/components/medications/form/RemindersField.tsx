import type React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormField, SwitchRow } from '@/components/common';
import type { MedicationValues } from '@/domain/medications/forms/medicationForm';

export const RemindersField: React.FC = () => {
  const { control } = useFormContext<MedicationValues>();
  if (useWatch({ control, name: 'scheduleType' }) === 'prn') return null;
  return (
    <FormField control={control} name="remindersOn">
      {({ value, onChange }) => <SwitchRow label="Reminders" value={value} onChange={onChange} />}
    </FormField>
  );
};
