import { buildCheckIn, buildEvent } from '@tests/support/builders';
import { buildFlowCheckIns } from '@tests/support/historyBuilders';

import { listLabels, listRows, summarizeRecords } from './tenDayRecords';

const buildStageStart = (localDate: string, lifeStage: string) =>
  buildEvent({ localDate, lifeStage, startsLifeStage: true });

describe('bleeding section', () => {
  it('reports the shortest and longest cycle', () => {
    const checkIns = buildFlowCheckIns(['2026-11-01', '2026-11-27', '2027-01-01']);
    const range = { fromDate: '2026-10-13', toDate: '2027-01-10' };

    expect(listRows(summarizeRecords({ checkIns }, { range }), 'bleeding')).toContainEqual([
      'Cycle length',
      '26 to 35 days',
      '2 cycles',
    ]);
  });

  it('reports a last period that precedes the range', () => {
    const checkIns = buildFlowCheckIns(['2026-05-01', '2026-06-30', '2026-07-01']);

    expect(listRows(summarizeRecords({ checkIns }), 'bleeding')).toEqual([
      ['Last recorded period', '30 Jun – 1 Jul 2026', '2 days recorded'],
    ]);
  });

  it('does not report bleeding in pregnancy as the last period', () => {
    const checkIns = buildFlowCheckIns(['2026-10-01', '2026-10-02', '2027-01-04']);
    const events = [buildStageStart('2026-10-01', 'Pregnancy')];

    expect(listRows(summarizeRecords({ checkIns, events }), 'bleeding').slice(0, 2)).toEqual([
      ['Last recorded period', '1 Oct – 2 Oct 2026', '2 days recorded'],
      ['Bleeding in pregnancy', '4 Jan 2027', '1 day recorded'],
    ]);
  });

  it('does not call bleeding after menopause a period', () => {
    const checkIns = buildFlowCheckIns(['2027-01-04']);
    const events = [buildStageStart('2020-01-01', 'After menopause')];

    expect(listLabels(summarizeRecords({ checkIns, events }), 'bleeding')[0]).toBe(
      'Last recorded bleeding'
    );
  });

  it('has no heavy-flow figure when no day has an amount', () => {
    const checkIns = buildFlowCheckIns(['2027-01-04', '2027-01-05'], 'unspecified');

    expect(listLabels(summarizeRecords({ checkIns }), 'bleeding')).toEqual([
      'Last recorded period',
    ]);
  });

  it('counts heavy days out of the days that have an amount', () => {
    const checkIns = [
      buildCheckIn({ date: '2027-01-04', flow: 'heavy' }),
      buildCheckIn({ date: '2027-01-05', flow: 'unspecified' }),
    ];

    expect(listRows(summarizeRecords({ checkIns }), 'bleeding')).toContainEqual([
      'Heavy flow',
      '1 day',
      'of 1 bleeding day with a known flow',
    ]);
  });
});
