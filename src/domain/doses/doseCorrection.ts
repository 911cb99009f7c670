import type { Medication } from '../medications/medication';
import { getNearestRegimen } from '../medications/regimens';
import type { ChangeContext } from '../records/changeContext';
import { toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import { combineDateAndTime, toLocalTime, type Instant, type LocalDate } from '../time/localDate';

import { getTakenAt, type DoseDraft, type DoseValues } from './doseForm';
import { isDoseAnswered, type DoseLog } from './doseLog';
import { requireDoseAmount } from './parseDoseAmount';
import { listDosesOnDate } from './schedule';
import { findDoseLog } from './unansweredDoses';

/** A scheduled dose keeps its `date` and `time`; an as-needed dose moves to the time taken. */
function getCorrectedFields(dose: DoseDraft, values: DoseValues, now: Date): Partial<DoseDraft> {
  const { status } = values;
  if (status !== 'taken') {
    return { status, actionAt: status === dose.status ? dose.actionAt : now.toISOString() };
  }
  return {
    status,
    amount: requireDoseAmount(values.amount),
    actionAt: getTakenAt(dose, values),
    ...(dose.scheduledAt === null && { date: values.takenDate, time: values.takenTime }),
  };
}

export function planDoseCorrection(log: DoseLog, values: DoseValues, now: Date): RecordChanges {
  return { doseLogs: [toUpdate(log, getCorrectedFields(log, values, now), now)] };
}

/** Adds a forgotten dose. A scheduled dose that already has a log is corrected instead. */
export function planDoseAddition(
  doseLogs: RecordCollections['doseLogs'],
  draft: DoseDraft,
  values: DoseValues,
  { now, createId }: ChangeContext
): RecordChanges {
  const existingLog = draft.scheduledAt === null ? undefined : findDoseLog(doseLogs, draft);
  if (existingLog) return planDoseCorrection(existingLog, values, now);
  const fields = { ...draft, ...getCorrectedFields(draft, values, now) };
  return { doseLogs: [toInsert({ ...fields, id: createId(), updatedAt: now.toISOString() })] };
}

/** Lists the unanswered scheduled doses of `date`, as taken on time or, if still ahead, `now`. */
function listScheduledDrafts(
  doseLogs: RecordCollections['doseLogs'],
  medication: Medication,
  date: LocalDate,
  now: Instant
): DoseDraft[] {
  return listDosesOnDate(medication, date)
    .filter(dose => !isDoseAnswered(findDoseLog(doseLogs, dose)))
    .map(dose => ({
      ...dose,
      status: 'taken',
      actionAt: dose.scheduledAt < now ? dose.scheduledAt : now,
    }));
}

/** Creates an unscheduled dose on `date` at the wall-clock time of `now`. */
function createAsNeededDraft(medication: Medication, date: LocalDate, now: Instant): DoseDraft {
  const time = toLocalTime(new Date(now));
  return {
    medicationId: medication.id,
    date,
    time,
    amount: getNearestRegimen(medication, date).doseAmount,
    scheduledAt: null,
    status: 'taken',
    actionAt: combineDateAndTime(date, time).toISOString(),
  };
}

/** Lists the doses that can be added on `date`: the unanswered ones, then an unscheduled one. */
export function listDoseDrafts(
  doseLogs: RecordCollections['doseLogs'],
  medication: Medication,
  date: LocalDate,
  now: Instant
): [DoseDraft, ...DoseDraft[]] {
  const drafts: [DoseDraft, ...DoseDraft[]] = [createAsNeededDraft(medication, date, now)];
  drafts.unshift(...listScheduledDrafts(doseLogs, medication, date, now));
  return drafts;
}
