import { doseLogsAdapter, type RecordCollections } from '../records/records';
import type { Settings } from '../settings/settings';
import { addLocalDays, toLocalDate, type Instant } from '../time/localDate';

import { needsAppointmentReminder, planAppointmentReminders } from './appointmentReminders';
import { planCheckInReminders } from './checkInReminders';
import {
  listReminderTimes,
  planDoseReminders,
  PLANNING_HORIZON_DAYS,
  toReminder,
} from './doseReminders';
import { listPromptedExperiments, planExperimentReminders } from './experimentReminders';
import {
  createStandaloneReminder,
  MAX_PENDING_REMINDERS,
  sortByFireAt,
  type Reminder,
} from './reminder';
import { planSnoozeReminders, type Snooze } from './snoozes';

/** Everything that the reminders and their text depend on, apart from the time. */
export interface ReminderSources
  extends
    Omit<RecordCollections, 'events' | 'samples'>,
    Pick<Settings, 'remindersEnabled' | 'showsNamesInReminders' | 'checkInReminderTime'> {
  snoozes: readonly Snooze[];
  testReminderAt: Instant | null;
  isPro: boolean;
}

/** Whether any reminder after `now` is enabled. Cheaper than `planReminders`. */
export function hasRemindersOn(sources: ReminderSources, now: Instant): boolean {
  if (!sources.remindersEnabled) return false;
  const today = toLocalDate(new Date(now));
  return (
    sources.checkInReminderTime !== null ||
    sources.medications.some(medication => listReminderTimes(medication, today).length > 0) ||
    sources.snoozes.some(snooze => snooze.fireAt > now) ||
    sources.appointments.some(appointment => needsAppointmentReminder(appointment, now)) ||
    (sources.isPro && listPromptedExperiments(sources, today).length > 0)
  );
}

function listCandidates(sources: ReminderSources, now: Date): Reminder[] {
  const { medications, checkIns, testReminderAt } = sources;
  const today = toLocalDate(now);
  const nowInstant = now.toISOString();
  const doseLogs = doseLogsAdapter.listInRange(sources.doseLogs, {
    fromDate: addLocalDays(today, -1),
    toDate: addLocalDays(today, PLANNING_HORIZON_DAYS),
  });
  return [
    // One reminder beyond the limit shows that the plan is truncated.
    ...planDoseReminders({ medications, doseLogs, now }, MAX_PENDING_REMINDERS + 1).map(toReminder),
    ...planSnoozeReminders(sources.snoozes, sources),
    ...planCheckInReminders(sources.checkInReminderTime, checkIns, now),
    ...planAppointmentReminders(sources.appointments, nowInstant),
    ...(sources.isPro ? planExperimentReminders(sources, today) : []),
    ...(testReminderAt === null ? [] : [createStandaloneReminder('test', testReminderAt)]),
  ].filter(reminder => reminder.fireAt > nowInstant);
}

/**
 * Plans at most `limit` reminders of all kinds, soonest first. When more are due, the last one asks
 * the user to open the app, at the time of the first reminder that was left out.
 */
export function planReminders(
  sources: ReminderSources,
  now: Date,
  limit = MAX_PENDING_REMINDERS
): Reminder[] {
  if (!sources.remindersEnabled) return [];
  const candidates = sortByFireAt(listCandidates(sources, now));
  const isTruncated = candidates.length > limit;
  return candidates
    .slice(0, limit)
    .map((reminder, index) =>
      isTruncated && index === limit - 1
        ? createStandaloneReminder('openApp', reminder.fireAt)
        : reminder
    );
}
