import { readImportFixture } from '@tests/support/importFiles';

import { parseDrip } from '../formats/drip';

const parsedFixture = parseDrip(readImportFixture('drip.csv'));

function findDay(date: string) {
  return parsedFixture?.days.find(day => day.date === date);
}

describe('parseDrip', () => {
  it.each([
    ['0', 'spotting'],
    ['1', 'light'],
    ['2', 'medium'],
    ['3', 'heavy'],
    ['', 'na'],
    ['4', 'na'],
  ])('reads bleeding "%s" as %s', (level, flow) => {
    expect(parseDrip(`date,bleeding.value\n2026-12-01,${level}`)?.days).toMatchObject([{ flow }]);
  });

  it('moves excluded bleeding from the flow to the note', () => {
    expect(findDay('2026-12-17')).toMatchObject({
      flow: 'na',
      notes: ['Bleeding marked as not a period: light'],
    });
  });

  it('names symptoms as the check-in does', () => {
    expect(findDay('2026-12-02')?.symptomNames).toEqual(['Cramps', 'Back pain', 'Tiredness']);
  });

  it('keeps a mood as a feeling without a rating', () => {
    expect(findDay('2026-12-03')).toMatchObject({ feelings: ['stressed'], moodLabels: [] });
  });

  it('keeps the note of the day and the note on pain', () => {
    expect(findDay('2026-12-02')?.notes).toEqual(['stayed in, café closed', 'Pain: left side']);
  });

  it.each([
    ['a ""quiet"" day', 'a "quiet" day'],
    ['""quiet"" day', '"quiet" day'],
    ['"a """"quiet"""" day"', 'a "quiet" day'],
    ['""quiet""', '"quiet"'],
    ['"she said,""rest"", twice"', 'she said,"rest", twice'],
  ])('unescapes the quotes in %s', (field, expectedNote) => {
    const csv = `date,note.value,bleeding.value\n2026-12-01,${field},1`;

    expect(parseDrip(csv)?.days).toMatchObject([{ notes: [expectedNote], flow: 'light' }]);
  });

  it('reports the columns that are not imported', () => {
    expect(parsedFixture?.omissions).toContainEqual({
      reason: 'unsupported_type',
      count: 2,
      examples: ['temperature'],
    });
  });
});
