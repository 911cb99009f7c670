import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { AppText, Card, ConfirmButton, FormScreen } from '@/components/common';
import { AmountFields } from '@/components/medications/form/AmountFields';
import { DateFields } from '@/components/medications/form/DateFields';
import { DoseOptionsCard, hasDoseOptions } from '@/components/medications/form/DoseOptionsCard';
import { MoreOptions } from '@/components/medications/form/MoreOptions';
import { ScheduleFields } from '@/components/medications/form/ScheduleFields';
import { SchedulePreview } from '@/components/medications/form/SchedulePreview';
import type { DosingValues } from '@/domain/medications/forms/dosingForm';
import {
  buildEditedRegimens,
  createRegimenFormSchema,
  isEndDateEditable,
  toRegimenValues,
  type RegimenTarget,
} from '@/domain/medications/forms/regimenForm';
import { getFirstRegimen, getNearestRegimen } from '@/domain/medications/regimens';
import { MAXIMUM_DATE } from '@/domain/time/localDate';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import type { AppScreenProps } from '@/navigation/types';
import { selectMedicationById } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';
import { deleteRegimen, saveRegimen } from '@/store/thunks/medicationThunks';

const MODE_TEXTS: Record<RegimenTarget['mode'], { title: string; hint: string }> = {
  correct: {
    title: 'Edit dose and dates',
    hint: 'This corrects the entry, and the doses recorded under it, without adding a change.',
  },
  plan: {
    title: 'Plan a change',
    hint: 'The dose before it runs until this one starts. For a taper, plan one change for each step.',
  },
  resume: { title: 'Resume', hint: 'The break stays in your history.' },
};

const RegimenForm: React.FC<RegimenTarget> = target => {
  const { medication, regimen, mode } = target;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const form = useForm<DosingValues>({
    resolver: zodResolver(createRegimenFormSchema(target)),
    defaultValues: toRegimenValues(target, today),
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={MODE_TEXTS[mode].title}
        subtitle={medication.name}
        form={form}
        onSubmit={values => dispatch(saveRegimen(values, target))}
      >
        <Card>
          <AppText variant="caption">{MODE_TEXTS[mode].hint}</AppText>
          <DateFields hasEndDate={isEndDateEditable(target)} />
        </Card>
        <Card>
          <AmountFields />
          <ScheduleFields />
        </Card>
        <SchedulePreview
          control={form.control}
          buildRegimens={values => buildEditedRegimens(values, target)}
        />
        {hasDoseOptions(regimen) ? (
          <DoseOptionsCard />
        ) : (
          <MoreOptions
            hint="Strength and amounts by day"
            fieldNames={['strength', 'amountOverrides']}
          >
            <DoseOptionsCard />
          </MoreOptions>
        )}
        {mode === 'correct' && regimen !== getFirstRegimen(medication) && (
          <ConfirmButton
            label="Remove this change"
            title="Remove this change?"
            message="The dose or break before it carries on instead."
            confirmLabel="Remove"
            onConfirm={() => dispatch(deleteRegimen(target))}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
};

/** A regimen has no id, so the screen closes as soon as the stored regimens change. */
const RegimenEditScreen: React.FC<AppScreenProps<'RegimenEdit'>> = ({ route }) => {
  const { medicationId, mode, startDate = MAXIMUM_DATE } = route.params;
  const medication = useAppSelector(state => selectMedicationById(state, medicationId));
  const [initialRegimens] = useState(medication?.regimens);
  const isStale = !medication || medication.regimens !== initialRegimens;
  useCloseWhenMissing(isStale);
  if (isStale) return null;
  return (
    <RegimenForm
      medication={medication}
      regimen={getNearestRegimen(medication, startDate)}
      mode={mode}
    />
  );
};

export default RegimenEditScreen;
