import { listFlowDays, type FlowDay } from '../bleeding/flowDays';
import { getMonthRecords } from '../records/monthlyCollection';
import { eventsAdapter, type RecordCollections } from '../records/records';
import { getWeekday, listDates, type LocalDate, type MonthKey } from '../time/localDate';
import { getCoveredRange, getYear } from '../timeline/approximateDate';
import type { TimelineEvent } from '../timeline/timelineEvent';

export interface CalendarDay {
  date: LocalDate;
  flow: FlowDay['flow'] | null;
  hasCheckIn: boolean;
  hasSymptoms: boolean;
  hasEntry: boolean;
}

/** Check-ins have their own mark, and imported signals would mark nearly every day. */
function isMarkedEvent({ kind, datePrecision }: TimelineEvent): boolean {
  return datePrecision === 'day' && kind !== 'checkin' && kind !== 'imported';
}

/** Lists every day of `monthKey` with what was recorded on it. */
export function listCalendarDays(
  sources: Pick<RecordCollections, 'checkIns' | 'samples' | 'events'>,
  monthKey: MonthKey
): CalendarDay[] {
  const { fromDate, toDate } = getCoveredRange({
    localDate: `${monthKey}-01`,
    datePrecision: 'month',
  });
  const flowDays = listFlowDays(sources, { fromDate, toDate });
  const flowsByDate = new Map(flowDays.map(({ date, flow }) => [date, flow]));
  const checkIns = getMonthRecords(sources.checkIns, monthKey);
  const checkInDates = new Set(checkIns.map(({ date }) => date));
  const symptomDates = new Set(
    checkIns.filter(({ symptoms }) => symptoms.length > 0).map(({ date }) => date)
  );
  const events = getMonthRecords(sources.events, monthKey).filter(isMarkedEvent);
  const entryDates = new Set(events.map(({ localDate }) => localDate));

  return listDates(fromDate, toDate).map(date => ({
    date,
    flow: flowsByDate.get(date) ?? null,
    hasCheckIn: checkInDates.has(date),
    hasSymptoms: symptomDates.has(date),
    hasEntry: entryDates.has(date),
  }));
}

/** Lays consecutive `days` out in rows under `orderedWeekdays`, padded with null. */
export function groupIntoWeeks(
  days: readonly CalendarDay[],
  orderedWeekdays: readonly number[]
): (CalendarDay | null)[][] {
  const columnCount = orderedWeekdays.length;
  const offset = days[0] ? orderedWeekdays.indexOf(getWeekday(days[0].date)) : 0;
  return Array.from({ length: Math.ceil((offset + days.length) / columnCount) }, (_, rowIndex) =>
    orderedWeekdays.map(
      (_weekday, columnIndex) => days[rowIndex * columnCount + columnIndex - offset] ?? null
    )
  );
}

/** Lists the events dated only by `monthKey` or by its year, which belong to no day of the grid. */
export function listApproximateEvents(
  events: RecordCollections['events'],
  monthKey: MonthKey
): TimelineEvent[] {
  const monthEvents = eventsAdapter.listOnDate(events, `${monthKey}-01`);
  const yearEvents = eventsAdapter.listOnDate(events, `${getYear(monthKey)}-01-01`);
  return [
    ...monthEvents.filter(({ datePrecision }) => datePrecision === 'month'),
    ...yearEvents.filter(({ datePrecision }) => datePrecision === 'year'),
  ];
}
