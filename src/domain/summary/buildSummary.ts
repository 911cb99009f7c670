import { getAppointmentDate } from '../appointments/appointment';
import { getAppointmentTitle } from '../appointments/appointmentText';
import type { DateFormatter } from '../time/dateFormatter';

import { buildBleedingSection } from './sections/bleedingSection';
import { buildCheckInSection, buildOverviewSection } from './sections/checkInSections';
import {
  buildBringUpSection,
  buildFlaggedSection,
  buildQuestionSection,
} from './sections/entrySections';
import { buildMeasurementSection } from './sections/measurementSection';
import {
  buildActiveMedicationSection,
  buildChangeSection,
  buildStoppedMedicationSection,
} from './sections/medicationSections';
import { buildSideEffectSection } from './sections/sideEffectSection';
import { buildSymptomSection } from './sections/symptomSection';
import type { SectionContent, SectionKey, Summary, SummaryRequest } from './summary';
import { buildSummaryChart } from './summaryChart';
import { createSummaryContext, type SummaryContext, type SummarySources } from './summaryContext';

/** In display order. */
const SECTION_BUILDERS: [SectionKey, (context: SummaryContext) => SectionContent][] = [
  ['overview', buildOverviewSection],
  ['questions', buildQuestionSection],
  ['bringUp', buildBringUpSection],
  ['flagged', buildFlaggedSection],
  ['checkIns', buildCheckInSection],
  ['medications', buildActiveMedicationSection],
  ['changes', buildChangeSection],
  ['stopped', buildStoppedMedicationSection],
  ['symptoms', buildSymptomSection],
  ['bleeding', buildBleedingSection],
  ['sideEffects', buildSideEffectSection],
  ['measurements', buildMeasurementSection],
];

/** Builds every figure and sentence of the summary. The screen and the PDF only lay it out. */
export function buildSummary(
  sources: SummarySources,
  request: SummaryRequest,
  formatter: DateFormatter
): Summary {
  const { range, excludedSectionKeys = [], excludedMedicationIds = [] } = request;
  const { formatDate } = formatter;
  const context = createSummaryContext(sources, request, formatter);
  const { appointment } = context;
  return {
    range,
    rangeText: `${formatDate(range.fromDate)} – ${formatDate(range.toDate)}`,
    appointmentText: appointment
      ? `${getAppointmentTitle(appointment)}, ${formatDate(getAppointmentDate(appointment))}`
      : null,
    isSelection: excludedSectionKeys.length > 0 || excludedMedicationIds.length > 0,
    sections: SECTION_BUILDERS.filter(([key]) => context.isSectionIncluded(key))
      .map(([key, buildSection]) => ({ key, ...buildSection(context) }))
      .filter(({ rows }) => rows.length > 0),
    chart: buildSummaryChart(context),
  };
}
