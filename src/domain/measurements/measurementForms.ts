import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema, NAME_MAX_LENGTH } from '../forms/fieldSchemas';
import { createPastDateSchema } from '../forms/pastDate';
import {
  describeAmbiguousDecimal,
  isAmbiguousDecimal,
  parseDecimal,
} from '../numbers/parseDecimal';
import type { LocalDate } from '../time/localDate';

import { LAB_TYPE_PREFIX, SYSTOLIC_TYPE, WEIGHT_TYPE } from './measurement';
import type { MeasurementFields } from './measurementChanges';
import type { MeasurementFormValues } from './measurementFormValues';

const UNIT_MAX_LENGTH = 20;
const MAX_WEIGHT_OR_PRESSURE = 999;
const MAX_LAB_MAGNITUDE = 999_999_999;
const NEGATIVE_DECIMAL_PATTERN = /^[-−–](\d*[.,])?\d+$/;

function describeInvalidNumber(text: string, example: string): string {
  if (!isAmbiguousDecimal(text)) return `Enter a number, such as ${example}.`;
  return describeAmbiguousDecimal(text);
}

/** A negative result is a score near zero, so its separator is always a decimal separator. */
function parseSignedDecimal(text: string): number | null {
  if (!NEGATIVE_DECIMAL_PATTERN.test(text)) return parseDecimal(text);
  return -Number(text.slice(1).replace(',', '.'));
}

function createNumberSchema(example: string, maximumMagnitude: number) {
  return z
    .string()
    .trim()
    .refine(text => parseSignedDecimal(text) !== null, {
      abort: true,
      error: issue => describeInvalidNumber(String(issue.input), example),
    })
    .transform(parseSignedDecimal)
    .pipe(
      z.number().refine(value => Math.abs(value) <= maximumMagnitude, 'This number is too large.')
    );
}

function createPositiveNumberSchema(example: string) {
  return createNumberSchema(example, MAX_WEIGHT_OR_PRESSURE).pipe(
    z.number().positive('Enter a number above 0.')
  );
}

/** Validates only the inputs of the selected `kind`. */
export function createMeasurementFormSchema(maximumDate: LocalDate) {
  const date = createPastDateSchema(maximumDate);
  const inputsSchema = z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('weight'),
      date,
      weight: createPositiveNumberSchema('68.4'),
      weightUnit: z.string(),
    }),
    z
      .object({
        kind: z.literal('bloodPressure'),
        date,
        systolic: createPositiveNumberSchema('124'),
        diastolic: createPositiveNumberSchema('76'),
      })
      .refine(({ systolic, diastolic }) => diastolic < systolic, {
        path: ['diastolic'],
        error: 'The bottom number is the smaller of the two. Check their order.',
      }),
    z.object({
      kind: z.literal('lab'),
      date,
      labName: createRequiredTextSchema(NAME_MAX_LENGTH, 'Enter the name of the test.'),
      labValue: createNumberSchema('2.5', MAX_LAB_MAGNITUDE),
      labUnit: createTextSchema(UNIT_MAX_LENGTH),
    }),
  ]);

  return z
    .transform((values: MeasurementFormValues): z.input<typeof inputsSchema> => values)
    .pipe(inputsSchema)
    .transform((values): MeasurementFields => {
      const commonFields = { date: values.date, diastolicValue: null };
      switch (values.kind) {
        case 'weight':
          return {
            ...commonFields,
            type: WEIGHT_TYPE,
            value: values.weight,
            unit: values.weightUnit,
          };
        case 'bloodPressure':
          return {
            ...commonFields,
            type: SYSTOLIC_TYPE,
            value: values.systolic,
            diastolicValue: values.diastolic,
            unit: 'mmHg',
          };
        case 'lab':
          return {
            ...commonFields,
            type: LAB_TYPE_PREFIX + values.labName,
            value: values.labValue,
            unit: values.labUnit,
          };
      }
    });
}
