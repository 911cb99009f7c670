import { buildMedication, buildRegimen } from '@tests/support/builders';

import {
  createMedicationFormSchema,
  createMedicationValues,
  toMedicationValues,
  type EditTarget,
  type MedicationValues,
} from '../forms/medicationForm';

const TODAY = '2027-01-08';
const SUNDAY_OVERRIDE = { amount: '2', weekdays: [0], time: null };

function listMessages(fields: Partial<MedicationValues>, target?: EditTarget): string[] {
  const defaults = target
    ? toMedicationValues(target, TODAY, TODAY)
    : createMedicationValues(TODAY);
  const { error } = createMedicationFormSchema(target).safeParse({
    ...defaults,
    name: 'Iron',
    ...fields,
  });
  return error?.issues.map(issue => issue.message) ?? [];
}

describe('createMedicationFormSchema', () => {
  it.each<[string, Partial<MedicationValues>]>([
    ['Enter a name.', { name: '  ' }],
    ['Use 80 characters or fewer.', { name: 'a'.repeat(81) }],
    ['Enter a number, such as 1 or 0.5.', { doseAmount: 'two' }],
    ['“1.125” can be read two ways. Type 1125 or 1.1250.', { doseAmount: '1.125' }],
    ['Each time can appear only once.', { times: ['08:00', '08:00'] }],
    ['Choose at least one day.', { scheduleType: 'weekly' }],
    ['Enter a whole number from 1 to 3660.', { scheduleType: 'interval', intervalDays: '0' }],
    ['Enter a whole number from 1 to 28.', { scheduleType: 'cyclic', cycleDay: '29' }],
    [
      'Choose when you take this amount.',
      { amountOverrides: [{ ...SUNDAY_OVERRIDE, weekdays: [] }] },
    ],
    [
      'Another amount already covers this day and time.',
      { amountOverrides: [SUNDAY_OVERRIDE, SUNDAY_OVERRIDE] },
    ],
  ])('reports "%s"', (expected, fields) => {
    expect(listMessages(fields)).toEqual([expected]);
  });

  it('accepts a restored reason that exceeds the limit', () => {
    const medication = buildMedication({ reason: 'a'.repeat(600) });

    expect(listMessages({}, { medication, regimen: buildRegimen() })).toEqual([]);
  });

  it('ignores the fields that the schedule type hides', () => {
    expect(listMessages({ scheduleType: 'prn', times: [], intervalDays: 'x' })).toEqual([]);
  });

  it('rejects an effective date in a gap between regimens', () => {
    const regimen = buildRegimen({ startDate: '2027-01-06' });
    const medication = buildMedication({
      regimens: [buildRegimen({ endDate: '2027-01-02' }), regimen],
    });

    expect(
      listMessages({ doseAmount: '2', effectiveDate: '2027-01-04' }, { medication, regimen })
    ).toEqual(['Choose a day while you take this medication.']);
  });
});
