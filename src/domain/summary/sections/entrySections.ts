import { listBringUpEntries } from '../../appointments/bringUpEntries';
import { eventsAdapter } from '../../records/records';
import type { DatePrecision } from '../../time/dateFormatter';
import { getMonthKey, type LocalDate } from '../../time/localDate';
import { sortNewestFirst } from '../../timeline/eventOrder';
import { resolveTimelineEntry, type TimelineEntry } from '../../timeline/timelineEntry';
import type { SectionContent, SummaryRow } from '../summary';
import type { SummaryContext } from '../summaryContext';

function buildEntryRows(entries: readonly TimelineEntry[], context: SummaryContext): SummaryRow[] {
  const { excludedMedicationIds, mentionsExcludedMedication, formatter } = context;
  const isExcluded = ({ medicationId, title, lines, event }: TimelineEntry) => {
    const isSubjectExcluded =
      medicationId === null
        ? mentionsExcludedMedication(title)
        : excludedMedicationIds.includes(medicationId);
    return isSubjectExcluded || [...lines, ...event.tags].some(mentionsExcludedMedication);
  };

  return entries
    .filter(entry => !isExcluded(entry))
    .map(({ event, title, lines }) => ({
      label: title,
      values: [formatter.formatDate(event.localDate, event.datePrecision), lines.join('\n')],
    }));
}

export function buildQuestionSection(context: SummaryContext): SectionContent {
  const rows = (context.appointment?.questions ?? [])
    .filter(question => !context.mentionsExcludedMedication(question))
    .map(question => ({ label: question, values: [] }));
  return { title: 'Questions', layout: 'numbered', rows };
}

/** Her chosen entries are listed even when they lie outside the range. */
export function buildBringUpSection(context: SummaryContext): SectionContent {
  const { sources, appointment } = context;
  const entries = listBringUpEntries(sources.events, sources, appointment?.eventIds ?? []);
  return { title: 'To bring up', layout: 'table', rows: buildEntryRows(entries, context) };
}

/** An entry dated by month or year is in the range when that month or year overlaps it. */
export function buildFlaggedSection(context: SummaryContext): SectionContent {
  const { sources, appointment, range } = context;
  const earliestDates: Record<DatePrecision, LocalDate> = {
    day: range.fromDate,
    month: `${getMonthKey(range.fromDate)}-01`,
    year: `${range.fromDate.slice(0, 4)}-01-01`,
  };
  const events = eventsAdapter
    .listInRange(sources.events, { fromDate: earliestDates.year, toDate: range.toDate })
    .filter(event => event.flagged && event.localDate >= earliestDates[event.datePrecision])
    .filter(event => !appointment?.eventIds.includes(event.id));
  const entries = sortNewestFirst(events).map(event => resolveTimelineEntry(event, sources));
  return { title: 'Flagged entries', layout: 'table', rows: buildEntryRows(entries, context) };
}
