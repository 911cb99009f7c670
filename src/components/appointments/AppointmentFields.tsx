import type React from 'react';
import { useFormContext } from 'react-hook-form';

import {
  Card,
  Chip,
  ChipGroup,
  DateField,
  FormField,
  FormTextField,
  SwitchRow,
  TimeField,
} from '@/components/common';
import type { AppointmentFormValues } from '@/domain/appointments/appointmentForms';

const CLINICIAN_SUGGESTIONS = ['GP', 'Nurse', 'Gynaecologist', 'Midwife', 'Pharmacist'];

/** Edits the clinician, date, time, location and reminder in the enclosing `FormProvider`. */
export const AppointmentFields: React.FC = () => {
  const { control } = useFormContext<AppointmentFormValues>();
  return (
    <>
      <Card>
        <FormTextField control={control} name="clinicianType" label="Who is it with?" />
        <FormField control={control} name="clinicianType">
          {({ value, onChange }) => (
            <ChipGroup>
              {CLINICIAN_SUGGESTIONS.map(suggestion => (
                <Chip
                  key={suggestion}
                  role="radio"
                  label={suggestion}
                  isSelected={suggestion === value}
                  onPress={() => onChange(suggestion)}
                />
              ))}
            </ChipGroup>
          )}
        </FormField>
      </Card>
      <Card>
        <FormField control={control} name="date">
          {field => <DateField label="Date" {...field} />}
        </FormField>
        <FormField control={control} name="time">
          {field => <TimeField label="Time" {...field} />}
        </FormField>
        <FormTextField control={control} name="location" label="Location (optional)" />
        <FormField control={control} name="reminderOn">
          {({ value, onChange }) => (
            <SwitchRow
              label="Remind me the day before"
              hint="In the evening."
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </Card>
    </>
  );
};
