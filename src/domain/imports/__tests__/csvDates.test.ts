import { parseDateColumn } from '../csv/csvDates';

describe('parseDateColumn', () => {
  it.each([
    '2026-02-01',
    '2026/2/1',
    '20260201',
    '2026-02-01T23:30:00-08:00',
    '2026-02-01 00:00:00',
    '01.02.2026',
    '1 Feb 2026',
    '01-Feb-26',
    'February 1, 2026',
    'Sunday, 1st February 2026',
  ])('reads %s', text => {
    expect(parseDateColumn([text])).toEqual(['2026-02-01']);
  });

  it('puts the day first when another cell requires it', () => {
    expect(parseDateColumn(['01/02/2026', '25/02/2026'])).toEqual(['2026-02-01', '2026-02-25']);
  });

  it('puts the month first when another cell requires it', () => {
    expect(parseDateColumn(['1/2/26', '1/25/26'])).toEqual(['2026-01-02', '2026-01-25']);
  });

  it('gives null for a day that does not exist', () => {
    expect(parseDateColumn(['2026-02-28', '2026-02-30'])).toEqual(['2026-02-28', null]);
  });

  it.each([
    ['fit both orders', ['01/02/2026', '03/02/2026'], 'ambiguous_dates'],
    ['need both orders', ['25/02/2026', '02/26/2026'], 'ambiguous_dates'],
    ['are spreadsheet serial numbers', ['46054', '46055'], 'invalid_dates'],
  ])('rejects cells that %s', (_description, texts, code) => {
    expect(() => parseDateColumn(texts)).toThrow(
      expect.objectContaining({ code, excerpt: texts[0] }) as Error
    );
  });
});
