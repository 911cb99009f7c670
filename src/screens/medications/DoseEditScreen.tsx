import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useForm } from 'react-hook-form';

import { Card, ConfirmButton, FormScreen, RowContent } from '@/components/common';
import { DoseFields } from '@/components/medications/form/DoseFields';
import type { MedicationProps } from '@/components/medications/MedicationRow';
import { createDoseFormSchema, toDoseValues, type DoseValues } from '@/domain/doses/doseForm';
import type { DoseLog } from '@/domain/doses/doseLog';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useCloseWhenMissing } from '@/hooks/useCloseWhenMissing';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AppScreenProps } from '@/navigation/types';
import { selectDoseLogById } from '@/store/selectors/medicationSelectors';
import { selectMedicationById } from '@/store/selectors/recordSelectors';
import { selectNow } from '@/store/selectors/sessionSelectors';
import { correctDose, deleteDose } from '@/store/thunks/doseHistoryThunks';

interface DoseEditFormProps extends MedicationProps {
  log: DoseLog;
}

const DoseEditForm: React.FC<DoseEditFormProps> = ({ medication, log }) => {
  const dispatch = useAppDispatch();
  const { formatDate, formatTime } = useDateFormatter();
  const now = useAppSelector(selectNow);
  const form = useForm<DoseValues>({
    resolver: zodResolver(createDoseFormSchema(log, now)),
    defaultValues: toDoseValues(log),
  });

  return (
    <FormScreen
      title="Edit dose"
      form={form}
      onSubmit={values => dispatch(correctDose(log, values))}
    >
      <Card>
        <RowContent
          icon="medkit-outline"
          title={medication.name}
          subtitle={
            log.scheduledAt === null
              ? 'Taken as needed'
              : `Due ${formatDate(log.date)} at ${formatTime(log.time)}`
          }
        />
      </Card>
      <DoseFields control={form.control} medication={medication} dose={log} />
      <ConfirmButton
        label="Delete this dose"
        title="Delete this dose?"
        message="It is removed from your dose history."
        confirmLabel="Delete"
        onConfirm={() => dispatch(deleteDose(log))}
      />
    </FormScreen>
  );
};

const DoseEditScreen: React.FC<AppScreenProps<'DoseEdit'>> = ({ route }) => {
  const log = useAppSelector(state => selectDoseLogById(state, route.params.doseLogId));
  const medication = useAppSelector(state => selectMedicationById(state, log?.medicationId));
  useCloseWhenMissing(!medication);
  return log && medication ? <DoseEditForm medication={medication} log={log} /> : null;
};

export default DoseEditScreen;
