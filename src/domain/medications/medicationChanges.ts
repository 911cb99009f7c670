import { deduplicateNames } from '@/utils/text';

import { getDoseKey, isDoseAnswered } from '../doses/doseLog';
import { listScheduledDoses } from '../doses/schedule';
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
import { planLogReconciliation } from './logReconciliation';
import { createMedication, type Medication, type Regimen } from './medication';
import { planMedicationEvents, type MedicationContext } from './medicationEvents';
import { removeRegimen, setEndDate } from './regimenOperations';
import { getLastRegimen, getRegimenOnDate, hasEndedBefore } from './regimens';

/** The missed-dose scan runs at least daily, so it has already passed any older dose. */
const UNSCANNED_DAY_COUNT = 2;

/** A change applies from today, or from tomorrow once she has answered one of today's doses. */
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

/** Whether `after` schedules a recent dose that `before` did not, which must not become missed. */
function isRescheduled(before: Medication, after: Medication, today: LocalDate): boolean {
  const fromDate = addLocalDays(today, -UNSCANNED_DAY_COUNT);
  const oldKeys = listScheduledDoses(before, fromDate, today).map(getDoseKey);
  return listScheduledDoses(after, fromDate, today).some(
    dose => !oldKeys.includes(getDoseKey(dose))
  );
}

/** Applies `fields` to `before`, with the matching changes to its events and dose logs. */
function planMedicationUpdate(
  records: RecordCollections,
  before: Medication,
  fields: Partial<Medication>,
  context: MedicationContext
): RecordChanges {
  const { now } = context;
  const updated = { ...before, ...fields, updatedAt: now.toISOString() };
  const after = isRescheduled(before, updated, toLocalDate(now))
    ? { ...updated, trackingStartedAt: now.toISOString() }
    : updated;
  return {
    medications: [{ before, after }],
    doseLogs: planLogReconciliation(records.doseLogs, before, after, now),
    ...planMedicationEvents(records, before, after, context),
  };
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
    knownSideEffects: deduplicateNames(values.knownSideEffects),
    remindersOn: values.remindersOn && regimens.some(regimen => regimen.scheduleType !== 'prn'),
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

/** Corrects a regimen, plans a change or resumes, according to `target.mode`. */
export function planRegimenSave(
  records: RecordCollections,
  target: RegimenTarget,
  values: DosingValues,
  context: MedicationContext
): RecordChanges {
  const { medication, mode } = target;
  const regimens = buildEditedRegimens(values, target);
  const fields: Partial<Medication> =
    mode === 'resume'
      ? { regimens, status: 'active', stopReason: '', trackingStartedAt: context.now.toISOString() }
      : getRegimenFields(medication, regimens, context.now);
  return planMedicationUpdate(records, medication, fields, context);
}

export function planRegimenRemoval(
  records: RecordCollections,
  { medication, regimen }: EditTarget,
  context: MedicationContext
): RecordChanges {
  const regimens = removeRegimen(medication.regimens, medication.regimens.indexOf(regimen));
  const keepsFinalStop =
    getLastRegimen({ ...medication, regimens }).endDate === getLastRegimen(medication).endDate;
  const stopReason = keepsFinalStop ? medication.stopReason : '';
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
