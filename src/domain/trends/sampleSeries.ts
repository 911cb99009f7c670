import { groupBy } from '@/utils/collections';
import { formatDecimal, formatInteger, joinParts } from '@/utils/text';

import type { DailyValue } from '../charts/chartPoints';
import { toMeasurements } from '../measurements/measurement';
import { formatSeriesLabel, groupIntoSeries } from '../measurements/measurementSeries';
import {
  isManualSample,
  SIGNAL_TYPES,
  type HealthSample,
  type SignalType,
} from '../samples/healthSample';
import { formatDuration, SIGNAL_LABELS } from '../samples/sampleText';

import { toDailyValues, type TrendScale, type TrendSeries } from './trendSeries';

const MINUTES_PER_HOUR = 60;

const STEPS_SCALE: TrendScale = { description: 'steps a day', formatValue: formatInteger };
const SLEEP_SCALE: TrendScale = {
  description: 'hours a night',
  formatValue: hours => formatDuration(hours * MINUTES_PER_HOUR),
};

/** Keeps three significant digits of a small value, so that 0.012 does not print as 0. */
function formatQuantity(value: number): string {
  return Math.abs(value) < 10
    ? formatDecimal(Number(value.toPrecision(3)))
    : formatDecimal(value, 1);
}

function buildQuantitySeries(name: string, unit: string, values: DailyValue[]): TrendSeries {
  const label = formatSeriesLabel(name, unit);
  const formatValue = (value: number) => joinParts([formatQuantity(value), unit], ' ');
  return {
    key: label,
    label,
    summaryPrefix: `${name} averaged`,
    scale: { description: unit, formatValue },
    values,
  };
}

function buildSignalSeries(
  type: SignalType,
  unit: string,
  samples: readonly HealthSample[]
): TrendSeries {
  const label = SIGNAL_LABELS[type];
  const readings = samples.map(({ localDate, value }) => ({ date: localDate, value }));
  const series = buildQuantitySeries(
    label,
    unit,
    toDailyValues(readings, ({ value }) => value)
  );
  if (type === 'steps') return { ...series, label, scale: STEPS_SCALE };
  if (type === 'sleep_duration' && unit === 'min') {
    const values = series.values.map(({ date, value }) => ({
      date,
      value: value / MINUTES_PER_HOUR,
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
  return SIGNAL_TYPES.filter(type => type !== 'menstrual_flow').flatMap(type =>
    [...groupBy(samplesByType.get(type) ?? [], ({ unit }) => unit)].map(([unit, unitSamples]) =>
      buildSignalSeries(type, unit, unitSamples)
    )
  );
}

/** Builds one series per typed name and unit, and two for blood pressure. */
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
