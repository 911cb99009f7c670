import { getDoseKey, indexScheduledLogs, type DoseLog } from '../doses/doseLog';
import { groupDosesByTime } from '../doses/dueDoses';
import { listAllScheduledDoses } from '../doses/schedule';
import type { Medication, Regimen } from '../medications/medication';
import { hasEndedBefore, isMedicationActive } from '../medications/regimens';
import {
  addLocalDays,
  combineDateAndTime,
  toLocalDate,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../time/localDate';

import {
  getLatestOccurrenceDate,
  getNextOccurrenceDate,
  isSkippedByDaylightSaving,
} from './occurrences';
import { MAX_PENDING_REMINDERS, sortByFireAt, type Reminder } from './reminder';

/** 54 weeks, which reaches the next dose of a yearly schedule. */
export const PLANNING_HORIZON_DAYS = 378;
const BATCH_DAYS = 14;

interface DoseReminderInput {
  medications: readonly Medication[];
  /** Must include every log dated from yesterday to the planning horizon. */
  doseLogs: readonly DoseLog[];
  now: Date;
}

interface DoseReminder {
  /** `dose/<time>` when it repeats daily, and `dose/<time>/<date>` otherwise. */
  id: string;
  fireAt: Instant;
  repeatsDaily: boolean;
  medicationIds: string[];
}

function listRemainingRegimens(medication: Medication, today: LocalDate): Regimen[] {
  return medication.regimens.filter(
    regimen => regimen.scheduleType !== 'prn' && !hasEndedBefore(regimen, today)
  );
}

/** Lists the clock times at which `medication` needs a reminder, on `today` or later. */
export function listReminderTimes(medication: Medication, today: LocalDate): LocalTime[] {
  if (!medication.remindersOn || !isMedicationActive(medication, today)) return [];
  return listRemainingRegimens(medication, today).flatMap(regimen => regimen.times);
}

function isDailyIndefinitely(medication: Medication, today: LocalDate): boolean {
  return listRemainingRegimens(medication, today).every(
    ({ scheduleType, startDate, endDate }) =>
      scheduleType === 'daily' && startDate <= today && endDate === null
  );
}

/** Returns null unless every future occurrence of `time` needs the same reminder. */
function planRepeatingReminder(time: LocalTime, input: DoseReminderInput): DoseReminder | null {
  const today = toLocalDate(input.now);
  const nextDate = getNextOccurrenceDate(time, input.now);
  const medications = input.medications.filter(medication =>
    listReminderTimes(medication, today).includes(time)
  );
  const medicationIds = medications.map(({ id }) => id);
  const isLoggedInAdvance = input.doseLogs.some(
    log =>
      log.scheduledAt !== null &&
      log.time === time &&
      log.date >= nextDate &&
      medicationIds.includes(log.medicationId)
  );
  if (isLoggedInAdvance || isSkippedByDaylightSaving(nextDate, time)) return null;
  if (!medications.every(medication => isDailyIndefinitely(medication, today))) return null;

  const fireAt = combineDateAndTime(nextDate, time).toISOString();
  return { id: `dose/${time}`, fireAt, repeatsDaily: true, medicationIds };
}

/** Expands the schedules in batches, until `limit` reminders exist or the horizon is reached. */
function planOneOffReminders(
  times: readonly LocalTime[],
  input: DoseReminderInput,
  limit: number
): DoseReminder[] {
  const today = toLocalDate(input.now);
  const now = input.now.toISOString();
  const logsByKey = indexScheduledLogs(input.doseLogs);
  const medications = input.medications.filter(medication =>
    listReminderTimes(medication, today).some(time => times.includes(time))
  );

  const reminders: DoseReminder[] = [];
  // Daylight saving can move a dose of yesterday past midnight.
  for (
    let dayOffset = -1;
    dayOffset + BATCH_DAYS < PLANNING_HORIZON_DAYS;
    dayOffset += BATCH_DAYS
  ) {
    if (medications.length === 0 || reminders.length >= limit) break;
    const fromDate = addLocalDays(today, dayOffset);
    const toDate = addLocalDays(fromDate, BATCH_DAYS - 1);
    const upcomingDoses = listAllScheduledDoses(medications, fromDate, toDate).filter(
      dose =>
        times.includes(dose.time) && dose.scheduledAt > now && !logsByKey.has(getDoseKey(dose))
    );
    for (const { date, time, doses } of groupDosesByTime(upcomingDoses)) {
      reminders.push({
        id: `dose/${time}/${date}`,
        fireAt: combineDateAndTime(date, time).toISOString(),
        repeatsDaily: false,
        medicationIds: doses.map(dose => dose.medicationId),
      });
    }
  }
  return reminders;
}

/** Plans one reminder per clock time for the unlogged doses after `now`, soonest first. */
export function planDoseReminders(
  input: DoseReminderInput,
  limit = MAX_PENDING_REMINDERS
): DoseReminder[] {
  const today = toLocalDate(input.now);
  const times = input.medications.flatMap(medication => listReminderTimes(medication, today));
  const repeatingReminders: DoseReminder[] = [];
  const oneOffTimes: LocalTime[] = [];
  for (const time of new Set(times)) {
    const reminder = planRepeatingReminder(time, input);
    if (reminder) {
      repeatingReminders.push(reminder);
    } else {
      oneOffTimes.push(time);
    }
  }
  const oneOffReminders = planOneOffReminders(oneOffTimes, input, limit);
  return sortByFireAt([...repeatingReminders, ...oneOffReminders]).slice(0, limit);
}

/** Reads the date and time from the id, because daylight saving can move `fireAt` off them. */
export function toReminder({ medicationIds, ...trigger }: DoseReminder): Reminder {
  const [, time, oneOffDate] = trigger.id.split('/');
  if (time === undefined) throw new Error(`dose reminder id ${trigger.id} has no time segment`);
  const date = oneOffDate ?? getLatestOccurrenceDate(time, new Date(trigger.fireAt));
  return { ...trigger, kind: 'dose', date, time, recordIds: medicationIds };
}
