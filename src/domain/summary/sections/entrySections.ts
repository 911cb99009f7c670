import { listBringUpEvents } from '../../appointments/bringUpEntries';
import { eventsAdapter } from '../../records/records';
import { getCoveredRange, getYear } from '../../timeline/approximateDate';
import { sortNewestFirst } from '../../timeline/eventOrder';
import type { TimelineEvent } from '../../timeline/timelineEvent';
import { listIncludedEntries } from '../entryExclusions';
import type { SectionContent, SummaryRow } from '../summary';
import type { SummaryContext } from '../summaryContext';

function buildEntryRows(events: readonly TimelineEvent[], context: SummaryContext): SummaryRow[] {
  return listIncludedEntries(events, context).map(({ event, title, lines }) => ({
    label: title,
    values: [context.formatter.formatDate(event.localDate, event.datePrecision), lines.join('\n')],
  }));
}

export function buildQuestionSection(context: SummaryContext): SectionContent {
  const rows = (context.appointment?.questions ?? [])
    .filter(question => !context.mentionsExcludedMedication(question))
    .map(question => ({ label: question, values: [] }));
  return { title: 'Questions', layout: 'numbered', rows };
}

/** The entries of `eventIds` are listed even when they lie outside the range. */
export function buildBringUpSection(context: SummaryContext): SectionContent {
  const events = listBringUpEvents(context.sources.events, context.appointment?.eventIds ?? []);
  return { title: 'To bring up', layout: 'table', rows: buildEntryRows(events, context) };
}

/** An entry dated by month or year is in the range when that month or year overlaps it. */
export function buildFlaggedSection(context: SummaryContext): SectionContent {
  const { sources, appointment, range } = context;
  const events = eventsAdapter
    .listInRange(sources.events, { ...range, fromDate: `${getYear(range.fromDate)}-01-01` })
    .filter(event => event.flagged && getCoveredRange(event).toDate >= range.fromDate)
    .filter(event => !appointment?.eventIds.includes(event.id));
  const rows = buildEntryRows(sortNewestFirst(events), context);
  return { title: 'Flagged entries', layout: 'table', rows };
}
