import { compareStrings } from '@/utils/collections';

import type { Instant, LocalDate } from '../time/localDate';

import { getAppointmentDate, type Appointment } from './appointment';

interface AppointmentLists {
  /** Soonest first. */
  upcoming: Appointment[];
  /** Latest first. */
  past: Appointment[];
}

function sortAppointmentsByTime(appointments: readonly Appointment[]): Appointment[] {
  return [...appointments].sort((left, right) => compareStrings(left.at, right.at));
}

export function isAppointmentUpcoming(appointment: Appointment, now: Instant): boolean {
  return appointment.at > now && appointment.status !== 'done';
}

export function partitionAppointments(
  appointments: readonly Appointment[],
  now: Instant
): AppointmentLists {
  const sortedAppointments = sortAppointmentsByTime(appointments);
  return {
    upcoming: sortedAppointments.filter(appointment => isAppointmentUpcoming(appointment, now)),
    past: sortedAppointments
      .filter(appointment => !isAppointmentUpcoming(appointment, now))
      .reverse(),
  };
}

export function findNextAppointment({ upcoming }: AppointmentLists): Appointment | undefined {
  return upcoming.find(({ status }) => status === 'planned');
}

/** Returns the latest past appointment that is still `planned` and has no `outcome`. */
export function findAppointmentAwaitingOutcome({
  past,
}: AppointmentLists): Appointment | undefined {
  return past.find(({ status, outcome }) => status === 'planned' && outcome === '');
}

/** Returns the latest appointment on a day before `date` that was not cancelled. */
export function findPreviousAppointment(
  appointments: readonly Appointment[],
  date: LocalDate
): Appointment | undefined {
  return sortAppointmentsByTime(appointments)
    .reverse()
    .find(
      appointment => appointment.status !== 'cancelled' && getAppointmentDate(appointment) < date
    );
}
