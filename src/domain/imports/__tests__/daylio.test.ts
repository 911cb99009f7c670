import { readImportFixture } from '@tests/support/importFiles';

import { parseDaylio } from '../formats/daylio';

function findDay(date: string) {
  return parseDaylio(readImportFixture('daylio.csv'))?.days.find(day => day.date === date);
}

describe('parseDaylio', () => {
  it('collects every mood of a day', () => {
    expect(findDay('2027-01-06')?.moodLabels).toEqual(['meh', 'rad']);
  });

  it('orders the notes of a day by time', () => {
    expect(findDay('2027-01-06')?.notes).toEqual([
      'Slow start',
      'Woke at 5\nDozed until 7',
      'Out late, worth it',
      'Activities: swim, café',
    ]);
  });

  it('keeps scales as text', () => {
    expect(findDay('2027-01-05')?.notes).toContain('Scales: Sleep Quality: 6/10 points');
  });

  it('ignores case and extra whitespace in a mood', () => {
    expect(parseDaylio('full_date,mood\n2027-01-05, Good ')?.days).toMatchObject([
      { moodLabels: ['good'] },
    ]);
  });
});
