import type { Appointment } from '@/domain/appointments/appointment';
import { selectAppointmentById } from '@/store/selectors/appointmentSelectors';

import { useAppSelector } from './storeHooks';
import { useCloseWhenMissing } from './useCloseWhenMissing';

/** Returns the appointment, and closes the screen when a given `appointmentId` matches none. */
export function useRouteAppointment(appointmentId: string | undefined): Appointment | undefined {
  const appointment = useAppSelector(state => selectAppointmentById(state, appointmentId));
  useCloseWhenMissing(appointmentId !== undefined && !appointment);
  return appointment;
}
