import type { FlowDay } from '../bleeding/flowDays';
import { MAXIMUM_SEVERITY } from '../trends/symptomHistories';

import type { ChartSeries, SummaryChart } from './summary';
import type { SummaryContext } from './summaryContext';

const MAX_SYMPTOM_SERIES = 4;

const FLOW_LEVELS: Record<FlowDay['flow'], number> = {
  spotting: 1,
  light: 2,
  unspecified: 2,
  medium: 3,
  heavy: 4,
};

function listSymptomSeries(context: SummaryContext): ChartSeries[] {
  return context.symptoms.slice(0, MAX_SYMPTOM_SERIES).map(({ name, days }) => ({
    kind: 'symptom',
    label: name,
    values: days.map(({ date, severity }) => ({ date, value: severity ?? 1 })),
    maximumValue: MAXIMUM_SEVERITY,
  }));
}

/** Returns null when the range has neither symptoms nor bleeding to draw. */
export function buildSummaryChart(context: SummaryContext): SummaryChart | null {
  const series = listSymptomSeries(context);
  if (context.flowDays.length > 0) {
    series.push({
      kind: 'bleeding',
      label: 'Bleeding',
      values: context.flowDays.map(({ date, flow }) => ({ date, value: FLOW_LEVELS[flow] })),
      maximumValue: FLOW_LEVELS.heavy,
    });
  }
  if (series.length === 0) return null;

  // Distinguishes a day without symptoms from a day without a check-in.
  series.push({
    kind: 'logged',
    label: 'Checked in',
    values: context.dailyCheckIns.map(({ date }) => ({ date, value: 1 })),
    maximumValue: 1,
  });
  return { series, markerDates: context.changes.map(({ date }) => date) };
}
