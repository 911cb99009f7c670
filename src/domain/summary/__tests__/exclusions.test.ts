import { buildAppointment, buildCheckIn, buildEvent } from '@tests/support/builders';

import { createMentionTest } from '../medicationMentions';

import { listLabels, listRows, summarizeRecords, TEN_DAY_DIARY } from './tenDayDiary';

describe('an excluded medication', () => {
  const productCheckIn = buildCheckIn({ type: 'product', medicationId: 'patch', benefit: 2 });
  const events = [
    buildEvent({ id: 'change', kind: 'medication_change', refId: 'patch', body: 'Dose changed' }),
    buildEvent({ kind: 'checkin', refId: productCheckIn.id, flagged: true }),
    buildEvent({ title: 'Rash', body: 'Since the ESTRADIOL went up', flagged: true }),
    buildEvent({ title: 'Itching', tags: ['estradiol'], flagged: true }),
    buildEvent({ title: 'Fainted', flagged: true }),
  ];
  const summary = summarizeRecords(
    { ...TEN_DAY_DIARY, events, checkIns: [...TEN_DAY_DIARY.checkIns, productCheckIn] },
    {
      excludedMedicationIds: ['patch'],
      appointment: buildAppointment({ eventIds: ['change'], questions: ['More estradiol?'] }),
    }
  );

  it('is named nowhere in the summary', () => {
    expect(JSON.stringify(summary)).not.toMatch(/estradiol|patch|µg/i);
  });

  it('has no chart marker', () => {
    expect(summary.chart?.markerDates).toEqual([]);
  });

  it('does not split the symptom figures', () => {
    expect(listRows(summary, 'symptoms')).toEqual([['Night sweats', '3 of 5 days, 1 severe']]);
  });

  it.each(['sideEffects', 'bringUp'] as const)('has no row in the %s section', sectionKey => {
    expect(listRows(summary, sectionKey)).toEqual([]);
  });

  it('leaves only the flagged entries that are not about it', () => {
    expect(listLabels(summary, 'flagged')).toEqual(['Fainted']);
  });

  it('makes the medication list a labelled selection', () => {
    expect(summary.sections.find(({ key }) => key === 'medications')).toMatchObject({
      title: 'Active medications (a selection)',
      rows: [{ label: 'Naproxen' }],
    });
  });
});

describe('an excluded section', () => {
  const summarizeWithout = (...excludedSectionKeys: string[]) =>
    summarizeRecords(TEN_DAY_DIARY, { excludedSectionKeys });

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
});

describe('createMentionTest', () => {
  it.each([
    { name: 'Sertraline 50 mg', text: 'Tired on sertraline.', expected: true },
    { name: 'Co-codamol', text: 'Took co codamol', expected: true },
    { name: 'Lévothyrox', text: 'levothyrox', expected: true },
    { name: 'C++ [forte]', text: 'Started c++ [forte] today', expected: true },
    { name: 'Iron', text: 'A noisy environment', expected: false },
    { name: 'Estradiol', text: 'The estradiol gel stings', expected: false },
    { name: 'Estradiol', text: 'Estradiol gel instead of estradiol', expected: true },
  ])('returns $expected for "$name" in "$text"', ({ name, text, expected }) => {
    expect(createMentionTest([name], ['Estradiol gel'])(text)).toBe(expected);
  });
});
