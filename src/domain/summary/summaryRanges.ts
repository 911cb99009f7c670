import { getAppointmentDate, type Appointment } from '../appointments/appointment';
import { findPreviousAppointment } from '../appointments/appointmentLists';
import { getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';

export const SUMMARY_DAY_COUNTS = [30, 90, 180, 365];
export const DEFAULT_DAY_COUNT = 90;

/** A day count, or the days since the previous appointment. */
export type RangeChoice = number | 'sincePrevious';

interface RangeBounds {
  /** The date of a past appointment; otherwise today. */
  toDate: LocalDate;
  previousAppointmentDate: LocalDate | undefined;
}

export function getRangeBounds(
  appointments: readonly Appointment[],
  appointment: Appointment | undefined,
  today: LocalDate
): RangeBounds {
  const appointmentDate = appointment ? getAppointmentDate(appointment) : today;
  const toDate = appointmentDate < today ? appointmentDate : today;
  const previousAppointment = findPreviousAppointment(appointments, toDate);
  return {
    toDate,
    previousAppointmentDate: previousAppointment && getAppointmentDate(previousAppointment),
  };
}

/** Without a `previousAppointmentDate`, `sincePrevious` gives the default range. */
export function getSummaryRange(
  choice: RangeChoice,
  { toDate, previousAppointmentDate }: RangeBounds
): DateRange {
  if (choice !== 'sincePrevious') return getTrailingRange(toDate, choice);
  return previousAppointmentDate
    ? { fromDate: previousAppointmentDate, toDate }
    : getTrailingRange(toDate, DEFAULT_DAY_COUNT);
}
