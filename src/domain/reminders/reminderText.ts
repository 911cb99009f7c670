import { joinParts } from '@/utils/text';

import type { BaseRecord } from '../records/baseRecord';
import type { RecordCollections } from '../records/records';
import type { DateFormatter } from '../time/dateFormatter';
import { addLocalDays, toLocalDate, type LocalDate } from '../time/localDate';

import type { Reminder, ReminderKind } from './reminder';

type NamedRecords = Pick<RecordCollections, 'medications' | 'appointments' | 'experiments'>;

export interface NotificationText {
  title: string;
  body: string;
}

export const UNSAVED_ANSWER_TEXT: NotificationText = {
  title: 'Your answer was not saved',
  body: 'Open Perennial to record it.',
};

const BODIES_WITHOUT_NAMES: Record<ReminderKind, string> = {
  dose: 'Open Perennial to see what is scheduled.',
  snooze: 'Open Perennial to see what is scheduled.',
  checkIn: 'How was your day?',
  appointment: 'Open Perennial to see the details.',
  experiment: 'Add today’s rating.',
  openApp: 'A reminder is due. Opening the app sets up the next ones.',
  test: 'Reminders can reach you on this phone.',
};

/** States the scheduled time and never "now", because a notification can arrive late. */
export function getReminderTitle(reminder: Reminder, formatter: DateFormatter): string {
  const time = formatter.formatTime(reminder.time);
  const doseNoun = reminder.recordIds.length === 1 ? 'dose' : 'doses';
  switch (reminder.kind) {
    case 'dose':
      return `Your ${time} ${doseNoun}`;
    case 'snooze':
      return `Snoozed: your ${time} ${doseNoun}`;
    case 'checkIn':
      return 'Your daily check-in';
    case 'appointment':
      return `Appointment on ${formatter.formatShortDay(reminder.date)} at ${time}`;
    case 'experiment':
      return 'Your experiment';
    case 'openApp':
      return 'Open Perennial to keep your reminders coming';
    case 'test':
      return 'Test reminder';
  }
}

/** Joins the medication, clinician or experiment names of `reminder`; empty when it has none. */
export function formatReminderNames(reminder: Reminder, records: NamedRecords): string {
  const joinNames = <Item extends BaseRecord>(
    items: readonly Item[],
    getName: (item: Item) => string
  ) => joinParts(items.filter(({ id }) => reminder.recordIds.includes(id)).map(getName), ', ');

  switch (reminder.kind) {
    case 'dose':
    case 'snooze':
      return joinNames(records.medications, medication => medication.name);
    case 'appointment':
      return joinNames(records.appointments, appointment => appointment.clinicianType);
    case 'experiment':
      return joinNames(records.experiments, experiment => experiment.template);
    default:
      return '';
  }
}

export function getNotificationText(
  reminder: Reminder,
  sources: NamedRecords & { showsNamesInReminders: boolean },
  formatter: DateFormatter
): NotificationText {
  const names = sources.showsNamesInReminders ? formatReminderNames(reminder, sources) : '';
  return {
    title: getReminderTitle(reminder, formatter),
    body: names || BODIES_WITHOUT_NAMES[reminder.kind],
  };
}

/** "Every day at 08:00", "Tomorrow at 21:00", "Mon 11 Jan at 08:00" or "Snoozed until 08:10". */
export function describeFireTime(
  reminder: Reminder,
  today: LocalDate,
  formatter: DateFormatter
): string {
  const date = toLocalDate(new Date(reminder.fireAt));
  const time = formatter.formatInstantTime(reminder.fireAt);
  if (reminder.kind === 'snooze') return `Snoozed until ${time}`;
  if (reminder.repeatsDaily) return `Every day at ${time}`;
  if (date === today) return `Today at ${time}`;
  if (date === addLocalDays(today, 1)) return `Tomorrow at ${time}`;
  return `${formatter.formatShortDay(date)} at ${time}`;
}
