import { addMinutes } from 'date-fns/addMinutes';

import type { DoseStatus } from '@/domain/doses/doseLog';
import { createDoseLog } from '@/domain/doses/doseRecording';
import { listScheduledDoses } from '@/domain/doses/schedule';
import type { Medication, Regimen } from '@/domain/medications/medication';
import { getNearestRegimen } from '@/domain/medications/regimens';
import { formatDose } from '@/domain/medications/regimenText';
import { addLocalDays, type LocalDate, type LocalTime } from '@/domain/time/localDate';
import { createTimelineEvent } from '@/domain/timeline/timelineEvent';
import { joinParts } from '@/utils/text';

import type { Diary } from './diary';

/** Each step inherits the fields that it omits from the step before. */
type RegimenStep = Pick<Regimen, 'startDate'> & Partial<Regimen>;

export const DEFAULT_REGIMEN: Omit<Regimen, 'startDate' | 'anchorDate'> = {
  doseAmount: 1,
  doseUnit: 'tablet',
  strength: '',
  scheduleType: 'daily',
  times: ['08:00'],
  weekdays: [],
  intervalDays: null,
  activeDays: null,
  pauseDays: null,
  amountOverrides: [],
  endDate: null,
};

function buildRegimens(steps: readonly RegimenStep[]): Regimen[] {
  const regimens: Regimen[] = [];
  steps.forEach((step, index) => {
    const nextStep = steps[index + 1];
    const endDate = nextStep ? addLocalDays(nextStep.startDate, -1) : null;
    regimens.push({
      ...DEFAULT_REGIMEN,
      anchorDate: step.startDate,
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
  const context = diary.getContext(steps[0].startDate, '00:00');
  const regimens = buildRegimens(steps);
  const endDate = regimens[regimens.length - 1]?.endDate;
  const medication: Medication = {
    id: context.createId(),
    updatedAt: context.now.toISOString(),
    trackingStartedAt: context.now.toISOString(),
    form: 'Tablet',
    reason: '',
    knownSideEffects: [],
    remindersOn: steps[0].scheduleType !== 'prn',
    status: endDate ? 'stopped' : 'active',
    stopReason: '',
    supplyCount: null,
    regimens,
    ...fields,
  };

  const addEvent = (localDate: LocalDate, body: string) =>
    diary.records.events.push(
      createTimelineEvent(
        {
          kind: 'medication_change',
          localDate,
          title: medication.name,
          body,
          refId: medication.id,
        },
        diary.getContext(localDate)
      )
    );
  regimens.forEach((regimen, index) => {
    const previous = regimens[index - 1];
    addEvent(
      regimen.startDate,
      previous
        ? `Dose changed from ${formatDose(previous)} to ${formatDose(regimen)}`
        : `Started at ${formatDose(regimen)}`
    );
  });
  if (endDate) addEvent(endDate, joinParts(['Stopped', medication.stopReason], ': '));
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
