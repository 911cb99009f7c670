import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm } from 'react-hook-form';

import {
  AppText,
  Card,
  DateField,
  FormField,
  FormScreen,
  FormTextField,
} from '@/components/common';
import type { MedicationProps } from '@/components/medications/MedicationRow';
import { createStopFormSchema, type StopValues } from '@/domain/medications/forms/stopForm';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useRouteMedication } from '@/hooks/useRouteMedication';
import type { AppScreenProps } from '@/navigation/types';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { stopMedication } from '@/store/thunks/medicationThunks';

const StopForm: React.FC<MedicationProps> = ({ medication }) => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const form = useForm<StopValues>({
    resolver: zodResolver(createStopFormSchema(medication)),
    defaultValues: { endDate: today, stopReason: medication.stopReason },
  });

  return (
    <FormScreen
      title="Stop medication"
      subtitle={medication.name}
      saveLabel="Stop medication"
      form={form}
      onSubmit={values => dispatch(stopMedication(medication, values))}
    >
      <Card>
        <AppText variant="caption">
          Its reminders end, and any changes after the last day are removed. Its history stays, and
          you can resume it at any time.
        </AppText>
        <FormField control={form.control} name="endDate">
          {field => <DateField label="Last day" {...field} />}
        </FormField>
        <FormTextField
          control={form.control}
          name="stopReason"
          label="Reason (optional)"
          multiline
        />
      </Card>
    </FormScreen>
  );
};

const MedicationStopScreen: React.FC<AppScreenProps<'MedicationStop'>> = ({ route }) => {
  const medication = useRouteMedication(route.params.medicationId);
  return medication ? <StopForm medication={medication} /> : null;
};

export default MedicationStopScreen;
