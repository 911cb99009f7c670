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

import type { ScenarioDraft } from './scenarioDraft';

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
  draft: ScenarioDraft,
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
    draft.getContext(steps[0].startDate, '00:00')
  );
  for (const change of listRegimenChanges(medication, formatter)) {
    draft.records.events.push(
      createMedicationEvent(medication, change, draft.getContext(change.date))
    );
  }
  draft.records.medications.push(medication);
  return medication;
}

function drawDoseStatus({ random }: ScenarioDraft): DoseStatus {
  if (random.drawBoolean(0.95)) return 'taken';
  return random.drawBoolean(0.5) ? 'skipped' : 'missed';
}

/** Logs every dose of `medication` from `fromDate` up to now, most of them as taken. */
export function addScheduledLogs(
  draft: ScenarioDraft,
  medication: Medication,
  fromDate: LocalDate
): void {
  for (const dose of listScheduledDoses(
    { ...medication, status: 'active' },
    fromDate,
    draft.today
  )) {
    const now = addMinutes(new Date(dose.scheduledAt), draft.random.drawInteger(1, 25));
    if (now > draft.now) return;
    const status = dose.date === draft.today ? 'taken' : drawDoseStatus(draft);
    draft.records.doseLogs.push(
      createDoseLog(dose, status, { now, createId: draft.random.drawUuid })
    );
  }
}

export function addAsNeededLog(
  draft: ScenarioDraft,
  medication: Medication,
  date: LocalDate,
  time: LocalTime
): void {
  const amount = getNearestRegimen(medication, date).doseAmount;
  const dose = { medicationId: medication.id, date, time, amount, scheduledAt: null };
  draft.records.doseLogs.push(createDoseLog(dose, 'taken', draft.getContext(date, time)));
}
