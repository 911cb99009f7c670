import type { Appointment } from '@/domain/appointments/appointment';
import type { Flow } from '@/domain/checkIns/checkIn';
import {
  createCheckIn,
  createCheckInEvent,
  type CheckInFields,
} from '@/domain/checkIns/checkInChanges';
import type { LifeStageName } from '@/domain/lifeStages/lifeStages';
import type { DatePrecision } from '@/domain/time/dateFormatter';
import { combineDateAndTime, type LocalDate, type LocalTime } from '@/domain/time/localDate';
import { createTimelineEvent, type TimelineEvent } from '@/domain/timeline/timelineEvent';

import type { ScenarioDraft } from './scenarioDraft';

const PERIOD_FLOWS: readonly Flow[] = ['medium', 'heavy', 'medium', 'light', 'light'];

export function getPeriodFlow(cycleDayIndex: number): Flow {
  return PERIOD_FLOWS[cycleDayIndex] ?? 'none';
}

/** Lists the zero-based cycle day of each of `dayCount` consecutive days. */
export function listCycleDayIndexes(dayCount: number, drawCycleLength: () => number): number[] {
  const indexes: number[] = [];
  while (indexes.length < dayCount)
    indexes.push(...Array.from({ length: drawCycleLength() }, (_, index) => index));
  return indexes.slice(0, dayCount);
}

export function addCheckIn(draft: ScenarioDraft, fields: CheckInFields): void {
  const context = draft.getContext(fields.date, '21:15');
  const checkIn = createCheckIn(fields, context);
  draft.records.checkIns.push(checkIn);
  draft.records.events.push(createCheckInEvent(checkIn, context));
}

/** `dateText` is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, which sets the precision. */
export function addNote(
  draft: ScenarioDraft,
  dateText: string,
  title: string,
  fields: Partial<TimelineEvent> = {}
): TimelineEvent {
  const localDate = `${dateText}-01-01`.slice(0, 10);
  const precisions: DatePrecision[] = ['year', 'month', 'day'];
  const datePrecision = precisions[dateText.split('-').length - 1] ?? 'day';
  const event = createTimelineEvent(
    { kind: 'note', localDate, datePrecision, title, ...fields },
    draft.getContext(localDate)
  );
  draft.records.events.push(event);
  return event;
}

export function addLifeStage(
  draft: ScenarioDraft,
  dateText: string,
  lifeStage: LifeStageName
): void {
  addNote(draft, dateText, lifeStage, { lifeStage, startsLifeStage: true });
}

export function addAppointment(
  draft: ScenarioDraft,
  date: LocalDate,
  time: LocalTime,
  fields: Pick<Appointment, 'clinicianType'> & Partial<Appointment>
): void {
  const context = draft.getContext(date, time);
  const appointment: Appointment = {
    id: context.createId(),
    updatedAt: context.now.toISOString(),
    at: combineDateAndTime(date, time).toISOString(),
    location: '',
    questions: [],
    eventIds: [],
    outcome: '',
    status: date < draft.today ? 'done' : 'planned',
    reminderOn: date > draft.today,
    ...fields,
  };
  draft.records.appointments.push(appointment);
  draft.records.events.push(
    createTimelineEvent(
      {
        kind: 'appointment',
        localDate: date,
        date: appointment.at,
        title: appointment.clinicianType,
        refId: appointment.id,
      },
      context
    )
  );
}
