import { deduplicateNames } from '@/utils/text';

import { isDoseAnswered } from '../doses/doseLog';
import { createDoseLog } from '../doses/doseRecording';
import { iterateUnloggedDoses } from '../doses/upcomingDoses';
import { toInsert, type RecordChanges } from '../records/recordChanges';
import { doseLogsAdapter, type RecordCollections } from '../records/records';
import { addLocalDays, toLocalDate, type LocalDate } from '../time/localDate';

import type { DosingValues } from './forms/dosingForm';
import {
  buildMedicationRegimens,
  type EditTarget,
  type MedicationValues,
} from './forms/medicationForm';
import { buildEditedRegimens, type RegimenTarget } from './forms/regimenForm';
import type { StopValues } from './forms/stopForm';
import { createMedication, type Medication, type Regimen } from './medication';
import { planMedicationEvents } from './medicationEvents';
import { planMedicationUpdate, type MedicationContext } from './medicationUpdate';
import { removeRegimen, setEndDate } from './regimenOperations';
import { getLastRegimen, getRegimenOnDate, hasEndedBefore, hasSchedule } from './regimens';

/** A change applies from today, or from tomorrow once a dose of `today` is answered. */
export function getDefaultEffectiveDate(
  doseLogs: RecordCollections['doseLogs'],
  medication: Medication,
  today: LocalDate
): LocalDate {
  const tomorrow = addLocalDays(today, 1);
  const hasAnsweredDose = doseLogsAdapter
    .listOnDate(doseLogs, today)
    .some(log => log.medicationId === medication.id && isDoseAnswered(log));
  return hasAnsweredDose && getRegimenOnDate(medication, tomorrow) ? tomorrow : today;
}

/** Removing the end date, or moving it past today, withdraws a stop. */
function getRegimenFields(
  medication: Medication,
  regimens: Regimen[],
  now: Date
): Partial<Medication> {
  const lastRegimen = getLastRegimen({ ...medication, regimens });
  const isEndUnchanged = lastRegimen.endDate === getLastRegimen(medication).endDate;
  if (isEndUnchanged || hasEndedBefore(lastRegimen, addLocalDays(toLocalDate(now), 1))) {
    return { regimens };
  }
  const stopReason = lastRegimen.endDate === null ? '' : medication.stopReason;
  return { regimens, status: 'active', stopReason };
}

/** Inserts a medication from valid `values`, or applies them to `target`. */
export function planMedicationSave(
  records: RecordCollections,
  target: EditTarget | undefined,
  values: MedicationValues,
  context: MedicationContext
): RecordChanges {
  const regimens = buildMedicationRegimens(values, target);
  const details = {
    name: values.name,
    form: values.form,
    reason: values.reason,
    hasYearOnlyDates: values.hasYearOnlyDates,
    knownSideEffects: deduplicateNames(values.knownSideEffects),
    remindersOn: values.remindersOn && hasSchedule(regimens),
  };
  if (target) {
    const fields = { ...details, ...getRegimenFields(target.medication, regimens, context.now) };
    return planMedicationUpdate(records, target.medication, fields, context);
  }
  const medication = createMedication({ ...details, regimens }, context);
  return {
    medications: [toInsert(medication)],
    ...planMedicationEvents(records, null, medication, context),
  };
}

/**
 * A stop dated today withdrew today's remaining doses through `status`. A resume planned for a
 * later day resets `status`, so those doses are logged as skipped instead of becoming due again.
 */
function planWithdrawnDoses(
  records: RecordCollections,
  medication: Medication,
  resumeDate: LocalDate,
  context: MedicationContext
) {
  const today = toLocalDate(context.now);
  if (medication.status !== 'stopped' || resumeDate <= today) return [];
  const range = { fromDate: today, toDate: today };
  const doses = iterateUnloggedDoses({ ...medication, status: 'active' }, records.doseLogs, range);
  return [...doses].map(dose => toInsert(createDoseLog(dose, 'skipped', context)));
}

/** Corrects a regimen, plans a change or resumes, according to `target.mode`. */
export function planRegimenSave(
  records: RecordCollections,
  target: RegimenTarget,
  values: DosingValues,
  context: MedicationContext
): RecordChanges {
  const { medication, mode } = target;
  const regimens = buildEditedRegimens(values, target);
  const isScheduleAdded = hasSchedule(regimens) && !hasSchedule(medication.regimens);
  const fields = {
    ...getRegimenFields(medication, regimens, context.now),
    remindersOn: medication.remindersOn || isScheduleAdded,
  };
  if (mode !== 'resume') return planMedicationUpdate(records, medication, fields, context);

  const trackingStartedAt = context.now.toISOString();
  const resumedFields = { ...fields, status: 'active', stopReason: '', trackingStartedAt } as const;
  const changes = planMedicationUpdate(records, medication, resumedFields, context);
  const skippedLogs = planWithdrawnDoses(records, medication, values.startDate, context);
  return { ...changes, doseLogs: [...(changes.doseLogs ?? []), ...skippedLogs] };
}

export function planRegimenRemoval(
  records: RecordCollections,
  { medication, regimen }: EditTarget,
  context: MedicationContext
): RecordChanges {
  const regimens = removeRegimen(medication.regimens, medication.regimens.indexOf(regimen));
  const isEndUnchanged =
    getLastRegimen({ ...medication, regimens }).endDate === getLastRegimen(medication).endDate;
  const stopReason = isEndUnchanged ? medication.stopReason : '';
  return planMedicationUpdate(records, medication, { regimens, stopReason }, context);
}

/** A stop dated today or earlier also withdraws today's remaining doses; a later one is planned. */
export function planMedicationStop(
  records: RecordCollections,
  medication: Medication,
  { endDate, stopReason }: StopValues,
  context: MedicationContext
): RecordChanges {
  const regimens = setEndDate(medication.regimens, endDate);
  const status = endDate <= toLocalDate(context.now) ? 'stopped' : 'active';
  return planMedicationUpdate(records, medication, { regimens, status, stopReason }, context);
}
