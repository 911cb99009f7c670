import type { ChangeContext } from '../records/changeContext';
import { toDelete, toInsert, toUpdate, type RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import { toLocalDate } from '../time/localDate';
import { planEventDeletion } from '../timeline/eventDeletion';
import { listAppointmentEvents } from '../timeline/eventQueries';
import { createTimelineEvent, type TimelineEvent } from '../timeline/timelineEvent';

import { getAppointmentDate, type Appointment } from './appointment';

export type AppointmentDetails = Pick<
  Appointment,
  'at' | 'clinicianType' | 'location' | 'questions' | 'reminderOn'
>;
export type NewAppointment = AppointmentDetails & Pick<Appointment, 'id' | 'eventIds'>;
export type AppointmentUpdate = Partial<Omit<Appointment, 'id' | 'updatedAt'>>;

function getEventDates(appointment: Appointment): Pick<TimelineEvent, 'date' | 'localDate'> {
  return { date: appointment.at, localDate: getAppointmentDate(appointment) };
}

/** An appointment dated before today is created with the status `done`. */
export function planAppointmentCreation(
  fields: NewAppointment,
  context: ChangeContext
): RecordChanges {
  const appointment: Appointment = {
    ...fields,
    updatedAt: context.now.toISOString(),
    outcome: '',
    status: getAppointmentDate(fields) < toLocalDate(context.now) ? 'done' : 'planned',
  };
  const event = createTimelineEvent(
    {
      kind: 'appointment',
      title: appointment.clinicianType,
      refId: appointment.id,
      ...getEventDates(appointment),
    },
    context
  );
  return { appointments: [toInsert(appointment)], events: [toInsert(event)] };
}

/**
 * Applies `fields` and synchronises the title and date of the appointment's event. Moving `at`
 * to the future makes the appointment `planned` again.
 */
export function planAppointmentUpdate(
  records: RecordCollections,
  appointment: Appointment,
  fields: AppointmentUpdate,
  now: Date
): RecordChanges {
  const updated = { ...appointment, ...fields };
  const isMoved = updated.at !== appointment.at;
  const isRenamed = updated.clinicianType !== appointment.clinicianType;
  const status = isMoved && updated.at > now.toISOString() ? 'planned' : updated.status;

  const staleEvents =
    isMoved || isRenamed ? listAppointmentEvents(records.events, appointment.id) : [];
  const eventFields = { title: updated.clinicianType, ...(isMoved && getEventDates(updated)) };
  return {
    appointments: [toUpdate(appointment, { ...fields, status }, now)],
    events: staleEvents.map(event => toUpdate(event, eventFields, now)),
  };
}

export function planAppointmentDeletion(
  records: RecordCollections,
  appointment: Appointment,
  now: Date
): RecordChanges {
  const { events, appointments } = planEventDeletion(
    listAppointmentEvents(records.events, appointment.id),
    records.appointments.filter(({ id }) => id !== appointment.id),
    now
  );
  return { events, appointments: [...appointments, toDelete(appointment)] };
}
