import {
  formatMeasurement,
  listMeasurements,
  type Measurement,
} from '../../measurements/measurement';
import { groupIntoSeries } from '../../measurements/measurementSeries';
import { samplesAdapter } from '../../records/records';
import { listSignalSeries } from '../../trends/sampleSeries';
import { summarizeTrend } from '../../trends/trendSummary';
import type { SectionContent, SummaryRow } from '../summary';
import type { SummaryContext } from '../summaryContext';

function buildSignalRows({ sources, range }: SummaryContext): SummaryRow[] {
  return listSignalSeries(samplesAdapter.listInRange(sources.samples, range)).map(series => {
    const { meanText, coverageText } = summarizeTrend(series, range);
    return { label: `${series.label}, imported`, values: [`${meanText} on average`, coverageText] };
  });
}

/** Lists the two latest readings of each measurement up to the end of the range, however old. */
export function buildMeasurementSection(context: SummaryContext): SectionContent {
  const { sources, range, formatter, mentionsExcludedMedication } = context;
  const describeReading = (measurement: Measurement) =>
    `${formatMeasurement(measurement)} on ${formatter.formatDate(measurement.date)}`;

  const readings = listMeasurements(sources.samples).filter(({ date }) => date <= range.toDate);
  const rows = groupIntoSeries(readings)
    .filter(({ latest }) => !mentionsExcludedMedication(latest.name))
    .map(({ latest, measurements: [, previous] }) => ({
      label: latest.name,
      values: [describeReading(latest), previous ? `Previously ${describeReading(previous)}` : ''],
    }));
  return {
    title: 'Latest measurements',
    layout: 'table',
    rows: [...rows, ...buildSignalRows(context)],
  };
}
