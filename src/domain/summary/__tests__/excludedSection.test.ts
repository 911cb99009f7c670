import { buildCheckIn, buildEvent, buildMedication, buildSample } from '@tests/support/builders';
import { buildManualSample } from '@tests/support/historyBuilders';

import { listRows, summarizeRecords, TEN_DAY_RECORDS } from './tenDayRecords';

describe('an excluded section', () => {
  const summarizeWithout = (...excludedSectionKeys: string[]) =>
    summarizeRecords(TEN_DAY_RECORDS, { excludedSectionKeys });

  it('removes bleeding from the chart and the pain figures too', () => {
    expect(JSON.stringify(summarizeWithout('bleeding'))).not.toMatch(/bleeding/i);
  });

  it('removes symptoms from the chart', () => {
    expect(summarizeWithout('symptoms').chart?.series).toMatchObject([
      { kind: 'bleeding' },
      { kind: 'logged' },
    ]);
  });

  it('removes medication changes from the chart', () => {
    expect(summarizeWithout('changes').chart?.markerDates).toEqual([]);
  });

  it('removes the chart when nothing remains to draw', () => {
    expect(summarizeWithout('symptoms', 'bleeding').chart).toBeNull();
  });

  it('removes the pregnancy from bleeding labels with the overview', () => {
    const records = {
      checkIns: [buildCheckIn({ flow: 'light' })],
      events: [
        buildEvent({ localDate: '2026-10-01', lifeStage: 'Pregnancy', startsLifeStage: true }),
      ],
    };

    const summary = summarizeRecords(records, { excludedSectionKeys: ['overview'] });

    expect(JSON.stringify(summary)).not.toMatch(/pregnancy/i);
  });
});

describe('flagged entries under an excluded section', () => {
  const symptoms = [{ name: 'Dryness', severity: 2 }];
  const dailyCheckIn = buildCheckIn({ mood: 1, flow: 'heavy', symptoms, note: 'Fainted' });
  const productCheckIn = buildCheckIn({ type: 'product', sideEffects: ['Low libido'] });
  const weight = buildManualSample();
  const records = {
    medications: [buildMedication()],
    checkIns: [dailyCheckIn, productCheckIn],
    samples: [
      weight,
      buildSample({ type: 'menstrual_flow', value: 3 }),
      buildSample({ type: 'body_mass', value: 70, unit: 'kg' }),
    ],
    events: [
      buildEvent({ kind: 'checkin', refId: dailyCheckIn.id }),
      buildEvent({ kind: 'checkin', refId: productCheckIn.id }),
      buildEvent({ kind: 'imported' }),
      buildEvent({ kind: 'medication_change', refId: 'medication-1', body: 'Dose changed' }),
      buildEvent({ refId: weight.id, title: 'Weight', body: '68.4 kg' }),
      buildEvent({ title: 'Perimenopause', lifeStage: 'Perimenopause', startsLifeStage: true }),
    ].map(event => ({ ...event, flagged: true })),
  };

  it.each([
    ['bleeding', 'Heavy flow'],
    ['symptoms', 'Dryness'],
    ['checkIns', 'Mood'],
    ['sideEffects', 'Low libido'],
    ['changes', 'Dose changed'],
    ['measurements', 'kg'],
    ['overview', 'Perimenopause'],
  ])('without %s do not contain "%s"', (sectionKey, text) => {
    const summary = summarizeRecords(records, { excludedSectionKeys: [sectionKey] });

    expect(JSON.stringify(summary)).not.toContain(text);
  });

  it('keep the answers that belong to no excluded section', () => {
    const summary = summarizeRecords(records, { excludedSectionKeys: ['bleeding', 'symptoms'] });

    expect(listRows(summary, 'flagged')).toContainEqual(['Note', '8 Jan 2027', 'Mood 1\nFainted']);
  });
});
