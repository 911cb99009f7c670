import fc from 'fast-check';

import { buildManualSample } from '@tests/support/historyBuilders';

import { toMeasurements } from '../measurement';
import { createMeasurementFormSchema } from '../measurementForms';
import {
  createMeasurementFormValues,
  toMeasurementFormValues,
  type MeasurementFormValues,
} from '../measurementFormValues';

const TODAY = '2027-01-08';

function parseForm(overrides: Partial<MeasurementFormValues>) {
  return createMeasurementFormSchema(TODAY).safeParse({
    ...createMeasurementFormValues(TODAY, 'kg'),
    ...overrides,
  });
}

describe('createMeasurementFormSchema', () => {
  it.each([
    ['2,5', 2.5],
    [' 2.5 ', 2.5],
    ['0', 0],
    ['0,012', 0.012],
    ['-2,5', -2.5],
    ['-1.234', -1.234],
    ['1.2340', 1.234],
  ])('parses the lab result "%s" as %d', (labValue, expectedValue) => {
    expect(parseForm({ kind: 'lab', labName: 'TSH', labValue }).data?.value).toBe(expectedValue);
  });

  it.each<[Partial<MeasurementFormValues>, string, string]>([
    [{ weight: '' }, 'weight', 'Enter a number, such as 68.4.'],
    [{ weight: '0' }, 'weight', 'Enter a number above 0.'],
    [{ weight: '6840' }, 'weight', 'This number is too large.'],
    [{ weight: '68', date: '2027-01-09' }, 'date', 'Choose today or an earlier day.'],
    [{ kind: 'lab', labName: ' ', labValue: '2' }, 'labName', 'Enter the name of the test.'],
    [
      { kind: 'lab', labName: 'B12', labValue: '1,250' },
      'labValue',
      '“1,250” can be read two ways. Type 1250 or 1.25.',
    ],
    [
      { kind: 'bloodPressure', systolic: '', diastolic: '80' },
      'systolic',
      'Enter a number, such as 124.',
    ],
    [
      { kind: 'bloodPressure', systolic: '80', diastolic: '120' },
      'diastolic',
      'The bottom number is the smaller of the two. Check their order.',
    ],
  ])('rejects %j at %s', (values, fieldName, message) => {
    expect(parseForm(values).error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });

  it('ignores the inputs of other kinds', () => {
    expect(parseForm({ weight: '68', labValue: 'abc' }).success).toBe(true);
  });

  it('round-trips any saved result through the edit form', () => {
    fc.assert(
      fc.property(fc.integer({ min: -999_999, max: 999_999 }), thousandths => {
        const sample = buildManualSample({ type: 'lab:TSH', value: thousandths / 1000 });
        const results = toMeasurements([sample]).map(toMeasurementFormValues).map(parseForm);

        expect(results).toMatchObject([{ data: { type: 'lab:TSH', value: sample.value } }]);
      })
    );
  });
});
