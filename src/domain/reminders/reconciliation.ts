import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';

import { listUnansweredDoses } from '../doses/unansweredDoses';
import type { Instant } from '../time/localDate';

import { getLatestOccurrence } from './occurrences';
import {
  getDoseSlot,
  hasDoseActions,
  MAX_DELIVERY_DELAY_HOURS,
  MAX_PENDING_REMINDERS,
  type Reminder,
} from './reminder';
import { planReminders, type ReminderSources } from './reminderPlan';

/** Re-creating a trigger this close to its time could pass a timestamp in the past. */
const IMMINENT_SECONDS = 5;

/** `reminder` is null when the notification's payload is not a valid reminder. */
export interface SystemNotification {
  id: string;
  reminder: Reminder | null;
}

interface SchedulerSnapshot {
  pending: readonly SystemNotification[];
  displayed: readonly SystemNotification[];
  deliveredAtById: Readonly<Record<string, Instant>>;
  followsWallClock: boolean;
}

interface Reconciliation {
  notificationsToCancel: SystemNotification[];
  notificationsToDismiss: SystemNotification[];
  remindersToSchedule: Reminder[];
}

function hasSameSubject(left: Reminder, right: Reminder): boolean {
  return (
    left.kind === right.kind &&
    left.date === right.date &&
    left.time === right.time &&
    (left.recordIds.length === 0 || left.recordIds.some(id => right.recordIds.includes(id)))
  );
}

/** Lists the triggers that are past their time, may still be delivered, and are still needed. */
function listDelayedIds(
  sources: ReminderSources,
  snapshot: SchedulerSnapshot,
  now: Date
): string[] {
  if (snapshot.followsWallClock) return [];
  const windowStart = subHours(now, MAX_DELIVERY_DELAY_HOURS);
  const [startAt, endAt] = [windowStart.toISOString(), now.toISOString()];
  const isInWindow = ({ fireAt }: Reminder) => fireAt > startAt && fireAt <= endAt;

  const undeliveredReminders = snapshot.pending
    .flatMap(({ reminder }) => (reminder ? getLatestOccurrence(reminder, now, false) : []))
    .filter(isInWindow)
    .filter(({ id, fireAt }) => (snapshot.deliveredAtById[id] ?? '') < fireAt);
  if (undeliveredReminders.length === 0) return [];

  const neededReminders = planReminders(sources, windowStart).filter(isInWindow);
  return undeliveredReminders
    .filter(reminder => neededReminders.some(needed => hasSameSubject(reminder, needed)))
    .map(({ id }) => id);
}

/**
 * Covers the next occurrence of a delayed repeating trigger without replacing it. The trigger is
 * also listed as pending after a force-stop has removed its alarm, and then never fires again.
 */
function toOneOffReminder(reminder: Reminder): Reminder {
  return { ...reminder, id: `${reminder.id}/${reminder.date}`, repeatsDaily: false };
}

/** Returns the operations that bring the scheduler from `snapshot` to the plan at `now`. */
export function planReconciliation(
  sources: ReminderSources,
  snapshot: SchedulerSnapshot,
  now: Date
): Reconciliation {
  const { pending, displayed, followsWallClock } = snapshot;
  const delayedIds = listDelayedIds(sources, snapshot, now);
  const plan = planReminders(sources, now, MAX_PENDING_REMINDERS - delayedIds.length).map(
    reminder => (delayedIds.includes(reminder.id) ? toOneOffReminder(reminder) : reminder)
  );
  const retainedIds = new Set([...delayedIds, ...plan.map(({ id }) => id)]);
  const imminentUntil = addSeconds(now, IMMINENT_SECONDS).toISOString();

  const isPendingAndImminent = (reminder: Reminder) =>
    reminder.fireAt <= imminentUntil && pending.some(({ id }) => id === reminder.id);
  const isAnswered = (reminder: Reminder) => {
    const slot = getDoseSlot(getLatestOccurrence(reminder, now, followsWallClock));
    return hasDoseActions(reminder) && listUnansweredDoses(slot, sources).length === 0;
  };

  return {
    notificationsToCancel: pending.filter(({ id }) => !retainedIds.has(id)),
    notificationsToDismiss: displayed.filter(
      ({ reminder }) => !sources.remindersEnabled || (reminder !== null && isAnswered(reminder))
    ),
    remindersToSchedule: plan.filter(reminder => !isPendingAndImminent(reminder)),
  };
}

/** Keeps the operations on snoozes, whose instants do not depend on the time zone. */
export function restrictToSnoozes(reconciliation: Reconciliation): Reconciliation {
  const { notificationsToCancel, remindersToSchedule } = reconciliation;
  return {
    notificationsToCancel: notificationsToCancel.filter(
      ({ reminder }) => reminder?.kind === 'snooze'
    ),
    notificationsToDismiss: [],
    remindersToSchedule: remindersToSchedule.filter(({ kind }) => kind === 'snooze'),
  };
}
