import { addMinutes } from 'date-fns/addMinutes';

import type { DoseStatus } from '@/domain/doses/doseLog';
import { createDoseLog } from '@/domain/doses/doseRecording';
import { listScheduledDoses } from '@/domain/doses/schedule';
import { createDefaultRegimen } from '@/domain/medications/dosing';
import { createMedication, type Medication, type Regimen } from '@/domain/medications/medication';
import { createMedicationEvent } from '@/domain/medications/medicationEvents';
import { listRegimenChanges } from '@/domain/medications/regimenChanges';
import { getNearestRegimen, hasSchedule } from '@/domain/medications/regimens';
import { createDateFormatter } from '@/domain/time/dateFormatter';
import { addLocalDays, type LocalDate, type LocalTime } from '@/domain/time/localDate';

import { BRITISH_PREFERENCES } from '../systemSettings.fake';

import type { Diary } from './diary';

/** Each step inherits the fields that it omits from the step before. */
type RegimenStep = Pick<Regimen, 'startDate'> & Partial<Regimen>;

const formatter = createDateFormatter(BRITISH_PREFERENCES);

function buildRegimens(steps: readonly RegimenStep[]): Regimen[] {
  const regimens: Regimen[] = [];
  steps.forEach((step, index) => {
    const nextStep = steps[index + 1];
    const endDate = nextStep ? addLocalDays(nextStep.startDate, -1) : null;
    regimens.push({
      ...createDefaultRegimen(step.startDate),
      ...regimens[index - 1],
      endDate,
      ...step,
    });
  });
  return regimens;
}

export function addMedication(
  diary: Diary,
  fields: Pick<Medication, 'name'> & Partial<Medication>,
  steps: readonly [RegimenStep, ...RegimenStep[]]
): Medication {
  const regimens = buildRegimens(steps);
  const medication = createMedication(
    {
      form: 'Tablet',
      remindersOn: hasSchedule(regimens),
      status: regimens[regimens.length - 1]?.endDate ? 'stopped' : 'active',
      regimens,
      ...fields,
    },
    diary.getContext(steps[0].startDate, '00:00')
  );
  for (const change of listRegimenChanges(medication, formatter)) {
    diary.records.events.push(
      createMedicationEvent(medication, change, diary.getContext(change.date))
    );
  }
  diary.records.medications.push(medication);
  return medication;
}

function drawDoseStatus({ random }: Diary): DoseStatus {
  if (random.drawBoolean(0.95)) return 'taken';
  return random.drawBoolean(0.5) ? 'skipped' : 'missed';
}

/** Logs every dose of `medication` from `fromDate` up to now, most of them as taken. */
export function addScheduledLogs(diary: Diary, medication: Medication, fromDate: LocalDate): void {
  for (const dose of listScheduledDoses(
    { ...medication, status: 'active' },
    fromDate,
    diary.today
  )) {
    const now = addMinutes(new Date(dose.scheduledAt), diary.random.drawInteger(1, 25));
    if (now > diary.now) return;
    const status = dose.date === diary.today ? 'taken' : drawDoseStatus(diary);
    diary.records.doseLogs.push(
      createDoseLog(dose, status, { now, createId: diary.random.drawUuid })
    );
  }
}

export function addAsNeededLog(
  diary: Diary,
  medication: Medication,
  date: LocalDate,
  time: LocalTime
): void {
  const amount = getNearestRegimen(medication, date).doseAmount;
  const dose = { medicationId: medication.id, date, time, amount, scheduledAt: null };
  diary.records.doseLogs.push(createDoseLog(dose, 'taken', diary.getContext(date, time)));
}
