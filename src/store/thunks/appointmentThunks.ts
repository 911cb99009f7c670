import {
  planAppointmentCreation,
  planAppointmentDeletion,
  planAppointmentUpdate,
  type AppointmentUpdate,
  type NewAppointment,
} from '@/domain/appointments/appointmentChanges';
import { toggleItem } from '@/utils/collections';

import { selectAppointmentById } from '../selectors/appointmentSelectors';

import { getChangeContext } from './changeContext';
import { saveChanges, type SaveThunk } from './saveThunks';

export function createAppointment(fields: NewAppointment): SaveThunk {
  return (dispatch, _getState, services) => {
    const changes = planAppointmentCreation(fields, getChangeContext(services));
    return dispatch(saveChanges(changes, { message: 'Appointment added' }));
  };
}

/** With a `message`, a toast confirms the save and offers Undo. */
export function updateAppointment(
  appointmentId: string,
  fields: AppointmentUpdate,
  message?: string
): SaveThunk {
  return (dispatch, getState, { clock }) => {
    const appointment = selectAppointmentById(getState(), appointmentId);
    if (!appointment) return Promise.resolve(false);
    const changes = planAppointmentUpdate(getState(), appointment, fields, clock.getNow());
    return dispatch(saveChanges(changes, message ? { message, isUndoable: true } : undefined));
  };
}

export function saveAppointmentOutcome(appointmentId: string, outcome: string): SaveThunk {
  const message = outcome === '' ? 'Appointment marked as done' : 'Outcome notes saved';
  return updateAppointment(appointmentId, { outcome, status: 'done' }, message);
}

/** Adds `eventId` to the appointment's `eventIds`, or removes it when it is present. */
export function toggleAppointmentEvent(
  appointmentId: string,
  eventId: string,
  message?: string
): SaveThunk {
  return (dispatch, getState) => {
    const eventIds = selectAppointmentById(getState(), appointmentId)?.eventIds ?? [];
    return dispatch(
      updateAppointment(appointmentId, { eventIds: toggleItem(eventIds, eventId) }, message)
    );
  };
}

export function deleteAppointment(appointmentId: string): SaveThunk {
  return (dispatch, getState, { clock }) => {
    const appointment = selectAppointmentById(getState(), appointmentId);
    if (!appointment) return Promise.resolve(false);
    const changes = planAppointmentDeletion(getState(), appointment, clock.getNow());
    return dispatch(saveChanges(changes, { message: 'Appointment deleted', isUndoable: true }));
  };
}
