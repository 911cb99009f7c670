import { DISCLAIMER_TEXT } from '@/constants/disclaimer';

import type { SectionKey, Summary } from '../summary/summary';
import type { DateFormatter } from '../time/dateFormatter';
import type { LocalDate } from '../time/localDate';

import { markup, type Markup } from './markup';
import { renderChart } from './reportChart';
import { addMarkerLetters, renderSection } from './reportSection';
import { REPORT_STYLES } from './reportStyles';

interface ReportDetails {
  /** Empty for a report without a name. */
  personName: string;
  preparedDate: LocalDate;
}

const SELECTION_TEXT = 'This report is a selection: some records were left out before sharing.';

/** The sections that follow the chart, ordered so that the essentials fall on the first page. */
const DETAIL_SECTION_KEYS: readonly SectionKey[] = [
  'symptoms',
  'bleeding',
  'sideEffects',
  'stopped',
  'measurements',
];

function renderHeader(summary: Summary, details: ReportDetails, formatter: DateFormatter): Markup {
  const { rangeText, appointmentText, isSelection } = summary;
  return markup`
    <header>
      <div>
        <h1>Health summary</h1>
        ${details.personName && markup`<p class="name">${details.personName}</p>`}
        ${appointmentText && markup`<p>For: ${appointmentText}</p>`}
      </div>
      <div>
        <p><strong>${rangeText}</strong></p>
        <p>All figures are self-reported · prepared ${formatter.formatDate(details.preparedDate)}</p>
      </div>
    </header>
    ${isSelection && markup`<p class="selection">${SELECTION_TEXT}</p>`}`;
}

function renderBody({ sections, chart, range }: Summary, formatter: DateFormatter): Markup {
  const detailSections = DETAIL_SECTION_KEYS.flatMap(key =>
    sections.filter(section => section.key === key)
  );
  const mainSections = sections
    .filter(section => !detailSections.includes(section))
    .map(section => (chart && section.key === 'changes' ? addMarkerLetters(section) : section));
  return markup`
    ${mainSections.map(renderSection)}
    ${chart && renderChart(chart, range, formatter)}
    ${detailSections.map(renderSection)}`;
}

/** Renders a static document. Its content security policy forbids every script and request. */
export function renderReportHtml(
  summary: Summary,
  details: ReportDetails,
  formatter: DateFormatter
): string {
  return markup`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>Health summary, ${summary.rangeText}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        ${renderHeader(summary, details, formatter)}
        ${renderBody(summary, formatter)}
        <footer class="note">${DISCLAIMER_TEXT}</footer>
      </body>
    </html>`.source;
}

/** The name contains no user text, because other apps display and index file names. */
export function getReportFileName({ range }: Summary): string {
  return `Health-summary-${range.toDate}.pdf`;
}
