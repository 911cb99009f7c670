import { readImportFixture } from '@tests/support/importFiles';

import { parseFlo } from '../formats/flo';

const parsedFixture = parseFlo(JSON.parse(readImportFixture('flo.json')));

function findDay(date: string) {
  return parsedFixture?.days.find(day => day.date === date);
}

function parsePeriod(startDate: string, endDate: string | null) {
  return parseFlo({
    operationalData: { cycles: [{ period_start_date: startDate, period_end_date: endDate }] },
  });
}

describe('parseFlo', () => {
  it('marks every day of a period with the flow unspecified', () => {
    expect(parsedFixture?.days).toMatchObject([
      { date: '2026-12-13', flow: 'unspecified' },
      { date: '2026-12-14', flow: 'unspecified' },
      { date: '2026-12-15', flow: 'unspecified' },
    ]);
  });

  it('marks only the first day of a period without an end', () => {
    expect(parsePeriod('2026-12-13', null)?.days).toMatchObject([{ date: '2026-12-13' }]);
  });

  it.each(['2026-01-12', '2026-10-01'])('omits a period from 2026-01-13 to %s', endDate => {
    expect(parsePeriod('2026-01-13', endDate)).toMatchObject({
      days: [],
      omissions: [{ reason: 'invalid_date', count: 1 }],
    });
  });

  it('dates a symptom by its local date', () => {
    expect(findDay('2026-12-13')?.symptomNames).toEqual(['Tender breasts']);
  });

  it('ignores a deleted symptom', () => {
    expect(findDay('2026-12-14')?.symptomNames).toEqual([]);
  });

  it('keeps a mood as a feeling', () => {
    expect(findDay('2026-12-14')?.feelings).toEqual(['happy']);
  });

  it('keeps a note', () => {
    expect(findDay('2026-12-15')?.notes).toEqual(['Back at the café']);
  });

  it('finds events under pointEventsManualData', () => {
    const event = { date: '2026-12-01', category: 'Symptom', subcategory: 'Backache' };
    const json = {
      operationalData: {},
      pointEventsManualData: { point_events_manual_v2: [event] },
    };

    expect(parseFlo(json)?.days).toMatchObject([{ symptomNames: ['Back pain'] }]);
  });
});
