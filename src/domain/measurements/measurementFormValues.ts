import { formatEditableDecimal } from '../numbers/parseDecimal';
import type { LocalDate } from '../time/localDate';

import type { Measurement, MeasurementKind } from './measurement';

/** The inputs of every kind, so that switching `kind` keeps the entered values. */
export interface MeasurementFormValues {
  kind: MeasurementKind;
  date: LocalDate;
  weight: string;
  weightUnit: string;
  systolic: string;
  diastolic: string;
  labName: string;
  labValue: string;
  labUnit: string;
}

function formatInputNumber(value: number | null): string {
  return value === null ? '' : formatEditableDecimal(value);
}

/** Returns an empty form. It takes the kind, name and unit of `template`, when given. */
export function createMeasurementFormValues(
  date: LocalDate,
  weightUnit: string,
  template?: Measurement
): MeasurementFormValues {
  return {
    kind: template?.kind ?? 'weight',
    date,
    weight: '',
    weightUnit: template?.kind === 'weight' ? template.unit : weightUnit,
    systolic: '',
    diastolic: '',
    labName: template?.kind === 'lab' ? template.name : '',
    labValue: '',
    labUnit: template?.kind === 'lab' ? template.unit : '',
  };
}

const VALUE_FIELDS = { weight: 'weight', bloodPressure: 'systolic', lab: 'labValue' } as const;

export function toMeasurementFormValues(measurement: Measurement): MeasurementFormValues {
  return {
    ...createMeasurementFormValues(measurement.date, measurement.unit, measurement),
    [VALUE_FIELDS[measurement.kind]]: formatInputNumber(measurement.value),
    diastolic: formatInputNumber(measurement.diastolicValue),
  };
}

/** Returns the unit of the latest weight in `measurements`, else the usual one in `regionCode`. */
export function getDefaultWeightUnit(
  measurements: readonly Measurement[],
  regionCode: string | null
): string {
  const latestWeight = measurements.filter(({ kind }) => kind === 'weight').pop();
  return latestWeight?.unit ?? (regionCode === 'US' ? 'lb' : 'kg');
}
