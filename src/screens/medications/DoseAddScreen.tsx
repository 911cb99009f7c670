import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  AppText,
  Card,
  DateField,
  FieldFrame,
  FormScreen,
  SegmentedControl,
} from '@/components/common';
import { DoseFields } from '@/components/medications/form/DoseFields';
import type { MedicationProps } from '@/components/medications/MedicationRow';
import { listDoseDrafts } from '@/domain/doses/doseCorrection';
import {
  createDoseFormSchema,
  toDoseValues,
  type DoseDraft,
  type DoseValues,
} from '@/domain/doses/doseForm';
import { getNearestRegimen } from '@/domain/medications/regimens';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRouteMedication } from '@/hooks/useRouteMedication';
import type { AppScreenProps } from '@/navigation/types';
import { selectDoseLogs } from '@/store/selectors/recordSelectors';
import { selectNow, selectToday } from '@/store/selectors/sessionSelectors';
import { addPastDose } from '@/store/thunks/doseHistoryThunks';

interface DoseAddFormProps extends MedicationProps {
  /** Defaults to today. */
  initialDate?: LocalDate;
}

const DoseAddForm: React.FC<DoseAddFormProps> = ({ medication, initialDate }) => {
  const dispatch = useAppDispatch();
  const { formatTime } = useDateFormatter();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const doseLogs = useAppSelector(selectDoseLogs);
  const [drafts, setDrafts] = useState(() =>
    listDoseDrafts(doseLogs, medication, initialDate ?? today, now)
  );
  const [draft, setDraft] = useState(drafts[0]);
  const isScheduled = getNearestRegimen(medication, draft.date).scheduleType !== 'prn';
  const form = useForm<DoseValues>({
    resolver: zodResolver(createDoseFormSchema(draft, now)),
    // Choosing another dose replaces the suggested values, but keeps an entered time and amount.
    values: toDoseValues(draft),
    resetOptions: { keepDirtyValues: true },
  });

  const handleDraftChange = (selectedDraft: DoseDraft) => {
    setDraft(selectedDraft);
    form.resetField('status');
    form.resetField('takenDate');
  };
  const handleDateChange = (date: LocalDate) => {
    const dateDrafts = listDoseDrafts(doseLogs, medication, date, now);
    setDrafts(dateDrafts);
    handleDraftChange(dateDrafts[0]);
  };

  return (
    <FormScreen
      title="Add a dose"
      subtitle={medication.name}
      form={form}
      onSubmit={values => dispatch(addPastDose(draft, values))}
    >
      <Card>
        <DateField label="Day" value={draft.date} maximumDate={today} onChange={handleDateChange} />
        {drafts.length === 1 && isScheduled && (
          <AppText variant="caption">
            No scheduled dose is left on this day, so this is saved as an extra dose.
          </AppText>
        )}
        {drafts.length > 1 && (
          <FieldFrame label="Which dose">
            <SegmentedControl
              label="Which dose"
              options={drafts.map(value => ({
                value,
                label: value.scheduledAt === null ? 'Extra dose' : `Due ${formatTime(value.time)}`,
              }))}
              value={draft}
              onChange={handleDraftChange}
            />
          </FieldFrame>
        )}
      </Card>
      <DoseFields
        control={form.control}
        medication={medication}
        dose={draft}
        hasDateField={draft.scheduledAt !== null}
      />
    </FormScreen>
  );
};

const DoseAddScreen: React.FC<AppScreenProps<'DoseAdd'>> = ({ route }) => {
  const medication = useRouteMedication(route.params.medicationId);
  return medication ? (
    <DoseAddForm medication={medication} initialDate={route.params.date} />
  ) : null;
};

export default DoseAddScreen;
