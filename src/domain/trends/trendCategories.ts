import {
  checkInsAdapter,
  doseLogsAdapter,
  samplesAdapter,
  type RecordCollections,
} from '../records/records';
import { addLocalDays, type DateRange } from '../time/localDate';

import { buildScoreSeries, listSymptomSeries } from './checkInSeries';
import { listAdherenceSeries, listBenefitSeries } from './medicationSeries';
import { listMeasurementSeries, listSignalSeries } from './sampleSeries';
import { COMPARISON_DAYS } from './trendMarkers';
import type { TrendSeries } from './trendSeries';

export const TREND_CATEGORIES = [
  { value: 'mood', label: 'Mood' },
  { value: 'energy', label: 'Energy' },
  { value: 'sleep', label: 'Sleep' },
  { value: 'painScore', label: 'Pain' },
  { value: 'symptoms', label: 'Symptoms' },
  { value: 'benefit', label: 'Benefit' },
  { value: 'adherence', label: 'Adherence' },
  { value: 'signals', label: 'Imported signals' },
  { value: 'measurements', label: 'Measurements' },
] as const;

export type TrendCategory = (typeof TREND_CATEGORIES)[number]['value'];

export type TrendSources = Pick<
  RecordCollections,
  'checkIns' | 'doseLogs' | 'medications' | 'samples'
>;

function listCategorySeries(
  sources: TrendSources,
  category: TrendCategory,
  range: DateRange
): TrendSeries[] {
  const listCheckIns = (type: 'daily' | 'product') =>
    checkInsAdapter.listInRange(sources.checkIns, range).filter(checkIn => checkIn.type === type);

  switch (category) {
    case 'symptoms':
      return listSymptomSeries(listCheckIns('daily'));
    case 'benefit':
      return listBenefitSeries(sources.medications, listCheckIns('product'));
    case 'adherence':
      return listAdherenceSeries(
        sources.medications,
        doseLogsAdapter.listInRange(sources.doseLogs, range)
      );
    case 'signals':
      return listSignalSeries(samplesAdapter.listInRange(sources.samples, range));
    case 'measurements':
      return listMeasurementSeries(samplesAdapter.listInRange(sources.samples, range));
    default:
      return [buildScoreSeries(listCheckIns('daily'), category)];
  }
}

/**
 * Lists the series of `category` that have a value in `range`. Their values begin
 * `COMPARISON_DAYS` before `range`, so that an early marker has its whole "before" window.
 */
export function listTrendSeries(
  sources: TrendSources,
  category: TrendCategory,
  range: DateRange
): TrendSeries[] {
  const extendedRange = { ...range, fromDate: addLocalDays(range.fromDate, -COMPARISON_DAYS) };
  return listCategorySeries(sources, category, extendedRange).filter(({ values }) =>
    values.some(({ date }) => date >= range.fromDate)
  );
}
