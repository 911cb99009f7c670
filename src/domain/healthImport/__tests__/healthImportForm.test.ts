import { createHealthImportFormSchema } from '../healthImportForm';

function getErrorMessage(fromDate: string, toDate: string, types = ['steps']): string | undefined {
  const schema = createHealthImportFormSchema('2027-01-08');
  return schema.safeParse({ types, range: { fromDate, toDate } }).error?.issues[0]?.message;
}

describe('createHealthImportFormSchema', () => {
  it('accepts 365 days', () => {
    expect(getErrorMessage('2026-01-09', '2027-01-08')).toBeUndefined();
  });

  it.each([
    ['2026-01-08', '2027-01-08', 'Choose up to 365 days at a time.'],
    ['2027-01-05', '2027-01-04', 'The last day can’t be before the first.'],
    ['2027-01-05', '2027-01-09', 'Choose today or an earlier day.'],
  ])('rejects %s to %s with "%s"', (fromDate, toDate, expectedMessage) => {
    expect(getErrorMessage(fromDate, toDate)).toBe(expectedMessage);
  });

  it('requires a signal', () => {
    expect(getErrorMessage('2027-01-08', '2027-01-08', [])).toBe('Choose at least one signal.');
  });
});
