import { getAppointmentDate, type Appointment } from '../appointments/appointment';
import { addLocalDays, combineDateAndTime, toLocalTime, type Instant } from '../time/localDate';

import type { Reminder } from './reminder';

const APPOINTMENT_REMINDER_TIME = '18:00';

export function needsAppointmentReminder(appointment: Appointment, now: Instant): boolean {
  return appointment.reminderOn && appointment.status === 'planned' && appointment.at > now;
}

/** Plans a reminder on the day before each upcoming appointment with `reminderOn`. */
export function planAppointmentReminders(
  appointments: readonly Appointment[],
  now: Instant
): Reminder[] {
  return appointments
    .filter(appointment => needsAppointmentReminder(appointment, now))
    .map(({ id, at }) => {
      const date = getAppointmentDate({ at });
      return {
        id: `appointment/${id}`,
        kind: 'appointment',
        fireAt: combineDateAndTime(addLocalDays(date, -1), APPOINTMENT_REMINDER_TIME).toISOString(),
        repeatsDaily: false,
        date,
        time: toLocalTime(new Date(at)),
        recordIds: [id],
      };
    });
}
