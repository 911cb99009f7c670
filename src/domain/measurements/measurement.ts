import { compareStrings, groupBy } from '@/utils/collections';
import { formatDecimal, joinParts } from '@/utils/text';

import { createMonthlyQuery } from '../records/monthlyQuery';
import { isManualSample, type HealthSample } from '../samples/healthSample';
import type { Instant, LocalDate } from '../time/localDate';

export const WEIGHT_TYPE = 'body_mass';
export const SYSTOLIC_TYPE = 'blood_pressure_systolic';
export const DIASTOLIC_TYPE = 'blood_pressure_diastolic';
export const LAB_TYPE_PREFIX = 'lab:';

export type MeasurementKind = 'weight' | 'bloodPressure' | 'lab';

/** One manually entered reading. */
export interface Measurement {
  /** The id that the timeline event refers to; for blood pressure, that of the systolic sample. */
  sampleId: string;
  kind: MeasurementKind;
  name: string;
  date: LocalDate;
  start: Instant;
  /** For blood pressure, the systolic value. */
  value: number;
  diastolicValue: number | null;
  unit: string;
  /** The stored samples; for blood pressure, systolic and then diastolic. */
  samples: HealthSample[];
}

export function parseSampleType(type: string): Pick<Measurement, 'kind' | 'name'> {
  if (type === WEIGHT_TYPE) return { kind: 'weight', name: 'Weight' };
  if (type === SYSTOLIC_TYPE) return { kind: 'bloodPressure', name: 'Blood pressure' };
  const name = type.startsWith(LAB_TYPE_PREFIX) ? type.slice(LAB_TYPE_PREFIX.length) : type;
  return { kind: 'lab', name };
}

/** Reads the manual measurements in `samples`, oldest first. Imported samples are ignored. */
export function toMeasurements(samples: readonly HealthSample[]): Measurement[] {
  const manualSamples = samples.filter(isManualSample);
  const diastolicSamplesByStart = groupBy(
    manualSamples.filter(({ type }) => type === DIASTOLIC_TYPE),
    ({ start }) => start
  );
  return manualSamples
    .filter(({ type }) => type !== DIASTOLIC_TYPE)
    .map(sample => {
      // Readings merged from two devices can share a `start`; they pair in stored order.
      const diastolicSample =
        sample.type === SYSTOLIC_TYPE
          ? diastolicSamplesByStart.get(sample.start)?.shift()
          : undefined;
      return {
        sampleId: sample.id,
        ...parseSampleType(sample.type),
        date: sample.localDate,
        start: sample.start,
        value: sample.value,
        diastolicValue: diastolicSample?.value ?? null,
        unit: sample.unit,
        samples: diastolicSample ? [sample, diastolicSample] : [sample],
      };
    })
    .sort((left, right) => compareStrings(left.date + left.start, right.date + right.start));
}

/** Lists every manual measurement, oldest first. */
export const listMeasurements = createMonthlyQuery(toMeasurements);

type Reading = Pick<Measurement, 'value' | 'diastolicValue' | 'unit'>;

/** "68.4" or "120/80" */
export function formatMeasurementValue({ value, diastolicValue }: Reading): string {
  return joinParts(
    [formatDecimal(value), diastolicValue !== null && formatDecimal(diastolicValue)],
    '/'
  );
}

/** "68.4 kg" or "120/80 mmHg" */
export function formatMeasurement(reading: Reading): string {
  return joinParts([formatMeasurementValue(reading), reading.unit], ' ');
}
