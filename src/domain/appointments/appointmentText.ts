import { formatCount, joinParts } from '@/utils/text';

import type { DateFormatter } from '../time/dateFormatter';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import { getYear } from '../timeline/approximateDate';

import { getAppointmentDate, type Appointment } from './appointment';

export const STATUS_LABELS: Record<Appointment['status'], string> = {
  planned: 'Planned',
  done: 'Done',
  cancelled: 'Cancelled',
};

/** A restored appointment can have an empty `clinicianType`. */
export function getAppointmentTitle({ clinicianType }: Appointment): string {
  return clinicianType || 'Appointment';
}

/** "GP, today", "GP, tomorrow", "GP, in 6 days" */
export function describeCountdown(appointment: Appointment, today: LocalDate): string {
  const dayCount = countDaysBetween(today, getAppointmentDate(appointment));
  const countdown = ['today', 'tomorrow'][dayCount] ?? `in ${formatCount(dayCount, 'day')}`;
  return `${getAppointmentTitle(appointment)}, ${countdown}`;
}

/** "Thu 14 Jan, 10:20", or "14 Jan 2025, 10:20" outside the year of `today`. */
export function formatAppointmentTime(
  appointment: Appointment,
  today: LocalDate,
  formatter: DateFormatter
): string {
  const date = getAppointmentDate(appointment);
  const isCurrentYear = getYear(date) === getYear(today);
  const dateText = isCurrentYear ? formatter.formatShortDay(date) : formatter.formatDate(date);
  return `${dateText}, ${formatter.formatInstantTime(appointment.at)}`;
}

/** "Thu 14 Jan, 10:20 · 3 questions" while planned; otherwise the status replaces the count. */
export function describeAppointment(
  appointment: Appointment,
  today: LocalDate,
  formatter: DateFormatter
): string {
  const { status, questions } = appointment;
  const questionCount = questions.length > 0 && formatCount(questions.length, 'question');
  return joinParts([
    formatAppointmentTime(appointment, today, formatter),
    status === 'planned' ? questionCount : STATUS_LABELS[status],
  ]);
}
