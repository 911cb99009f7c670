import { minutesInHour } from 'date-fns/constants';

import { groupBy } from '@/utils/collections';
import { formatInteger } from '@/utils/text';

import type { DailyValue } from '../charts/chartPoints';
import { toMeasurements } from '../measurements/measurement';
import { formatSeriesLabel, groupIntoSeries } from '../measurements/measurementSeries';
import { getDailySourceId, isTotalType } from '../samples/dailySample';
import { isManualSample, SIGNAL_TYPES, type HealthSample } from '../samples/healthSample';
import { formatDuration, formatQuantity, getSampleLabel } from '../samples/sampleText';

import { toDailyValues, type TrendScale, type TrendSeries } from './trendSeries';

const STEPS_SCALE: TrendScale = { description: 'steps a day', formatValue: formatInteger };
const SLEEP_SCALE: TrendScale = {
  description: 'hours a night',
  formatValue: hours => formatDuration(hours * minutesInHour),
};

function buildQuantitySeries(name: string, unit: string, values: DailyValue[]): TrendSeries {
  const label = formatSeriesLabel(name, unit);
  const formatValue = (value: number) => formatQuantity(value, unit);
  return {
    key: label,
    label,
    summaryPrefix: `${name} averaged`,
    scale: { description: unit, formatValue },
    values,
  };
}

/** A restored file can hold several readings a day. An imported daily total already includes them. */
function listDailyTotals(samples: readonly HealthSample[]): DailyValue[] {
  return [...groupBy(samples, ({ localDate }) => localDate)].map(([date, daySamples]) => {
    const dailyTotal = daySamples.find(sample => sample.sourceId === getDailySourceId(sample));
    return {
      date,
      value: dailyTotal?.value ?? daySamples.reduce((sum, { value }) => sum + value, 0),
    };
  });
}

function listDailyMeans(samples: readonly HealthSample[]): DailyValue[] {
  const readings = samples.map(({ localDate, value }) => ({ date: localDate, value }));
  return toDailyValues(readings, ({ value }) => value);
}

function buildSignalSeries(
  type: string,
  unit: string,
  samples: readonly HealthSample[]
): TrendSeries {
  const label = getSampleLabel(type);
  const dailyValues = isTotalType(type) ? listDailyTotals(samples) : listDailyMeans(samples);
  const series = buildQuantitySeries(label, unit, dailyValues);
  if (type === 'steps') return { ...series, label, scale: STEPS_SCALE };
  if (type === 'sleep_duration' && unit === 'min') {
    const values = series.values.map(({ date, value }) => ({
      date,
      value: value / minutesInHour,
    }));
    return { ...series, label, scale: SLEEP_SCALE, values };
  }
  return series;
}

/** Builds one series per imported type and unit. Flow has none: it is drawn along the date axis. */
export function listSignalSeries(samples: readonly HealthSample[]): TrendSeries[] {
  const samplesByType = groupBy(
    samples.filter(sample => !isManualSample(sample)),
    ({ type }) => type
  );
  const types = new Set([...SIGNAL_TYPES, ...samplesByType.keys()]);
  return [...types]
    .filter(type => type !== 'menstrual_flow')
    .flatMap(type =>
      [...groupBy(samplesByType.get(type) ?? [], ({ unit }) => unit)].map(([unit, unitSamples]) =>
        buildSignalSeries(type, unit, unitSamples)
      )
    );
}

/** Builds one series per measurement name and unit, and two for blood pressure. */
export function listMeasurementSeries(samples: readonly HealthSample[]): TrendSeries[] {
  return groupIntoSeries(toMeasurements(samples)).flatMap(({ latest, measurements }) => {
    const readings = [...measurements].reverse();
    const values = toDailyValues(readings, reading => reading.value);
    if (latest.kind !== 'bloodPressure')
      return buildQuantitySeries(latest.name, latest.unit, values);
    const diastolicValues = toDailyValues(readings, reading => reading.diastolicValue);
    return [
      buildQuantitySeries('Systolic pressure', latest.unit, values),
      buildQuantitySeries('Diastolic pressure', latest.unit, diastolicValues),
    ];
  });
}
