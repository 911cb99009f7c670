import { buildImportedDay, buildParsedImport } from '@tests/support/importFiles';

import { calculateDayMood, listCustomMoods } from '../moodRatings';

describe('listCustomMoods', () => {
  it('lists the moods without a default rating, most used first', () => {
    const day = buildImportedDay({ moodLabels: ['constructor', 'good', 'foggy', 'foggy'] });

    expect(listCustomMoods(buildParsedImport({ days: [day] }))).toEqual([
      { label: 'foggy', entryCount: 2 },
      { label: 'constructor', entryCount: 1 },
    ]);
  });
});

describe('calculateDayMood', () => {
  it('averages the moods of a day', () => {
    expect(calculateDayMood(['meh', 'rad'], new Map())).toBe(4);
  });

  it('uses the assigned rating of a custom mood', () => {
    expect(calculateDayMood(['foggy'], new Map([['foggy', 2]]))).toBe(2);
  });

  it('gives no rating to an unmapped custom mood', () => {
    expect(calculateDayMood(['foggy'], new Map())).toBeNull();
  });
});
