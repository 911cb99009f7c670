import { readImportFixture } from '@tests/support/importFiles';
import { setTimeZone } from '@tests/support/timeZone';

import { parseClue } from '../formats/clue';

const parsedFixture = parseClue(JSON.parse(readImportFixture('clue-measurements.json')));

function buildMeasurement(type: string, option: string) {
  return { type, date: '2026-12-02', value: { option } };
}

describe('parseClue', () => {
  it('joins the measurements of each date', () => {
    expect(parsedFixture?.days).toMatchObject([
      {
        date: '2026-12-02',
        flow: 'medium',
        symptomNames: ['Cramps', 'Back pain'],
        feelings: ['sad'],
      },
      { date: '2026-12-15', flow: 'spotting', notes: ['Tags: Café'] },
    ]);
  });

  it('reports the types that are not imported', () => {
    expect(parsedFixture?.omissions).toMatchObject([{ reason: 'unsupported_type', count: 1 }]);
  });

  it('reads a very heavy period as heavy, with a note', () => {
    expect(parseClue([buildMeasurement('period', 'very_heavy')])?.days).toMatchObject([
      { flow: 'heavy', notes: ['Very heavy flow'] },
    ]);
  });

  it('prefers a period to spotting on the same day', () => {
    const measurements = [buildMeasurement('period', 'light'), buildMeasurement('spotting', 'red')];

    expect(parseClue(measurements)?.days).toMatchObject([{ flow: 'light' }]);
  });

  it('omits a flow that it does not recognise', () => {
    expect(parseClue([buildMeasurement('period', 'constructor')])).toMatchObject({
      days: [{ flow: 'na' }],
      omissions: [{ reason: 'unrecognised_value', count: 1 }],
    });
  });

  it('does not read pain_free as a symptom', () => {
    expect(parseClue([buildMeasurement('pain', 'pain_free')])?.days).toMatchObject([
      { symptomNames: [] },
    ]);
  });

  it('reads a .cluedata day as written when the phone is west of UTC', () => {
    setTimeZone('America/Los_Angeles');
    const json = { data: [{ day: '2021-01-01T00:00:00Z', period: 'light', pain: ['cramps'] }] };

    expect(parseClue(json)?.days).toMatchObject([
      { date: '2021-01-01', flow: 'light', symptomNames: ['Cramps'] },
    ]);
  });
});
