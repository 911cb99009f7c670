import { createApproximateDateSchema, getCoveredRange, type DateInput } from '../approximateDate';

const schema = createApproximateDateSchema('2027-01-08');

function buildInput(overrides: Partial<DateInput>): DateInput {
  return { precision: 'day', year: '1994', month: '05', day: '12', ...overrides };
}

describe('createApproximateDateSchema', () => {
  it.each([
    { precision: 'day', expectedDate: '1994-05-12' },
    { precision: 'month', expectedDate: '1994-05-01' },
    { precision: 'year', expectedDate: '1994-01-01' },
  ] as const)('stores a $precision as $expectedDate', ({ precision, expectedDate }) => {
    expect(schema.parse(buildInput({ precision }))).toEqual({
      localDate: expectedDate,
      datePrecision: precision,
    });
  });

  it.each(['1900', '2027', ' 1994 '])('accepts the year "%s"', year => {
    expect(schema.safeParse(buildInput({ precision: 'year', year })).success).toBe(true);
  });

  it.each(['', '94', '1899', '2028', '19945', '199x'])('rejects the year "%s"', year => {
    expect(schema.safeParse(buildInput({ precision: 'year', year })).error?.issues).toMatchObject([
      { message: 'Enter a four-digit year from 1900 to 2027.' },
    ]);
  });

  it('rejects a later month of the current year', () => {
    const input = buildInput({ precision: 'month', year: '2027', month: '02' });

    expect(schema.safeParse(input).error?.issues).toMatchObject([
      { message: 'Choose this month or an earlier one.' },
    ]);
  });

  it('rejects a day that the month does not have', () => {
    expect(schema.safeParse(buildInput({ month: '02', day: '30' })).success).toBe(false);
  });
});

describe('getCoveredRange', () => {
  it('ends a leap February on the 29th', () => {
    expect(getCoveredRange({ localDate: '1996-02-01', datePrecision: 'month' })).toEqual({
      fromDate: '1996-02-01',
      toDate: '1996-02-29',
    });
  });
});
