import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Card, FormScreen, FormTextField } from '@/components/common';
import { AmountFields } from '@/components/medications/form/AmountFields';
import { CourseDatesCard } from '@/components/medications/form/CourseDatesCard';
import { DetailsCard } from '@/components/medications/form/DetailsCard';
import { DoseOptionsCard, hasDoseOptions } from '@/components/medications/form/DoseOptionsCard';
import { EffectiveDateCard } from '@/components/medications/form/EffectiveDateCard';
import { MoreOptions } from '@/components/medications/form/MoreOptions';
import { RemindersField } from '@/components/medications/form/RemindersField';
import { ScheduleFields } from '@/components/medications/form/ScheduleFields';
import { SchedulePreview } from '@/components/medications/form/SchedulePreview';
import {
  buildMedicationRegimens,
  createMedicationFormSchema,
  createMedicationValues,
  toMedicationValues,
  type MedicationValues,
} from '@/domain/medications/forms/medicationForm';
import type { Medication } from '@/domain/medications/medication';
import { getNearestRegimen } from '@/domain/medications/regimens';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRouteMedication } from '@/hooks/useRouteMedication';
import type { AppScreenProps } from '@/navigation/types';
import { selectDefaultEffectiveDate } from '@/store/selectors/medicationSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { saveMedication } from '@/store/thunks/medicationThunks';

interface MedicationFormProps {
  /** Undefined for a new medication. */
  medication: Medication | undefined;
}

const MedicationForm: React.FC<MedicationFormProps> = ({ medication }) => {
  const dispatch = useAppDispatch();
  const { formatDate } = useDateFormatter();
  const today = useAppSelector(selectToday);
  // Fixed on mount, so that the form edits the same regimen after midnight.
  const [effectiveDate] = useState(
    useAppSelector(state => selectDefaultEffectiveDate(state, medication))
  );
  const target = medication && {
    medication,
    regimen: getNearestRegimen(medication, effectiveDate),
  };
  const form = useForm<MedicationValues>({
    resolver: zodResolver(createMedicationFormSchema(target)),
    defaultValues: target
      ? toMedicationValues(target, today, effectiveDate)
      : createMedicationValues(today),
  });
  const usesDoseOptions = target !== undefined && hasDoseOptions(target.regimen);
  const isPlanned = target !== undefined && target.regimen.startDate > today;

  return (
    <FormProvider {...form}>
      <FormScreen
        title={target ? 'Edit medication' : 'New medication'}
        subtitle={isPlanned ? `Dose from ${formatDate(target.regimen.startDate)}` : undefined}
        form={form}
        onSubmit={values => dispatch(saveMedication(values, target))}
      >
        <Card>
          <FormTextField control={form.control} name="name" label="Name" autoCorrect={false} />
          <AmountFields />
          <ScheduleFields />
          <RemindersField />
        </Card>
        {usesDoseOptions && <DoseOptionsCard />}
        {target && <EffectiveDateCard regimen={target.regimen} />}
        <SchedulePreview
          control={form.control}
          buildRegimens={values => buildMedicationRegimens(values, target)}
        />
        <MoreOptions
          hint={
            usesDoseOptions
              ? 'Start and end dates, reason and side effects'
              : 'Start and end dates, strength, amounts by day and reason'
          }
          fieldNames={['startDate', 'endDate', 'strength', 'amountOverrides', 'form', 'reason']}
        >
          <CourseDatesCard />
          {!usesDoseOptions && <DoseOptionsCard />}
          <DetailsCard />
        </MoreOptions>
      </FormScreen>
    </FormProvider>
  );
};

const MedicationEditScreen: React.FC<AppScreenProps<'MedicationEdit'>> = ({ route }) => {
  const medication = useRouteMedication(route.params?.medicationId);
  if (route.params && !medication) return null;
  return <MedicationForm medication={medication} />;
};

export default MedicationEditScreen;
