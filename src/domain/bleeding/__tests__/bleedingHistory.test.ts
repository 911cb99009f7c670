import fc from 'fast-check';

import { addLocalDays, countDaysBetween, listDates } from '@/domain/time/localDate';
import { buildCollections } from '@tests/support/builders';
import { buildFlowCheckIns } from '@tests/support/historyBuilders';

import { buildBleedingHistory, buildBleedingHistoryInRange } from '../bleedingHistory';
import { isBleedingDay, type FlowDay } from '../flowDays';

function buildFlowDays(...dates: string[]): FlowDay[] {
  return dates.map(date => ({ date, flow: 'medium' }));
}

describe('buildBleedingHistory', () => {
  it('keeps one episode across two unlogged days', () => {
    const flowDays = buildFlowDays('2027-01-04', '2027-01-05', '2027-01-08');

    expect(buildBleedingHistory(flowDays, []).episodes).toMatchObject([
      { startDate: '2027-01-04', endDate: '2027-01-08', recordedDayCount: 3 },
    ]);
  });

  it('starts a new episode after three days without flow', () => {
    const flowDays = buildFlowDays('2027-01-04', '2027-01-08');

    expect(buildBleedingHistory(flowDays, []).episodes).toHaveLength(2);
  });

  it('counts heavy days', () => {
    const flowDays: FlowDay[] = [
      { date: '2027-01-04', flow: 'heavy' },
      { date: '2027-01-05', flow: 'unspecified' },
    ];

    expect(buildBleedingHistory(flowDays, []).episodes).toMatchObject([
      { recordedDayCount: 2, heavyDayCount: 1 },
    ]);
  });

  it('lists spotting apart from the episode that follows it', () => {
    const flowDays: FlowDay[] = [
      { date: '2027-01-03', flow: 'spotting' },
      { date: '2027-01-04', flow: 'light' },
    ];

    expect(buildBleedingHistory(flowDays, [])).toMatchObject({
      episodes: [{ startDate: '2027-01-04' }],
      spottingEpisodes: [{ startDate: '2027-01-03' }],
    });
  });

  it('has no figures for a single episode', () => {
    expect(buildBleedingHistory(buildFlowDays('2027-01-04'), []).cycleFigures).toBeNull();
  });

  it('summarises cycles of 26, 41, 28 and 29 days', () => {
    const flowDays = buildFlowDays(
      '2027-01-01',
      '2027-01-27',
      '2027-03-09',
      '2027-04-06',
      '2027-05-05'
    );

    expect(buildBleedingHistory(flowDays, []).cycleFigures).toEqual({
      cycleCount: 4,
      shortestDays: 26,
      longestDays: 41,
      medianDays: 28.5,
    });
  });

  it('excludes a gap of over a year from the figures', () => {
    const flowDays = buildFlowDays('2019-03-01', '2027-01-01', '2027-01-29');

    expect(buildBleedingHistory(flowDays, []).cycleFigures).toMatchObject({
      cycleCount: 1,
      longestDays: 28,
    });
  });
});

describe('buildBleedingHistory properties', () => {
  const flowDaysArbitrary = fc
    .array(fc.constantFrom(null, null, null, 'spotting', 'light', 'heavy'), {
      maxLength: 120,
      size: 'max',
    })
    .map(flows =>
      flows.flatMap((flow, index) =>
        flow ? { date: addLocalDays('2027-02-01', index), flow } : []
      )
    );

  function assertForAll(assertProperty: (flowDays: FlowDay[]) => void): void {
    fc.assert(fc.property(flowDaysArbitrary, assertProperty));
  }

  it('counts every bleeding day once', () => {
    assertForAll(flowDays => {
      const { episodes } = buildBleedingHistory(flowDays, []);
      const dayCount = episodes.reduce((sum, episode) => sum + episode.recordedDayCount, 0);

      expect(dayCount).toBe(flowDays.filter(isBleedingDay).length);
    });
  });

  it('starts an episode exactly where the three preceding days have no bleeding', () => {
    assertForAll(flowDays => {
      const dates = flowDays.filter(isBleedingDay).map(day => day.date);
      const expectedDates = dates.filter(date =>
        [1, 2, 3].every(offset => !dates.includes(addLocalDays(date, -offset)))
      );

      expect(buildBleedingHistory(flowDays, []).episodes.map(episode => episode.startDate)).toEqual(
        expectedDates
      );
    });
  });

  it('has cycles that sum to the days between the first and the last start', () => {
    assertForAll(flowDays => {
      const { episodes } = buildBleedingHistory(flowDays, []);
      const [first, last] = [episodes.at(0), episodes.at(-1)];
      const dayCount = episodes.reduce((sum, { cycle }) => sum + (cycle?.dayCount ?? 0), 0);

      expect(dayCount).toBe(first && last ? countDaysBetween(first.startDate, last.startDate) : 0);
    });
  });

  it('has the same episodes and cycles without the spotting', () => {
    assertForAll(flowDays => {
      expect(buildBleedingHistory(flowDays, []).episodes).toEqual(
        buildBleedingHistory(flowDays.filter(isBleedingDay), []).episodes
      );
    });
  });
});

describe('buildBleedingHistoryInRange', () => {
  const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

  it('measures a cycle from the real start of an episode that began before the range', () => {
    const checkIns = buildFlowCheckIns([...listDates('2026-12-24', '2027-01-02'), '2027-01-21']);

    const { episodes } = buildBleedingHistoryInRange(buildCollections({ checkIns }), [], JANUARY);

    expect(episodes[0]).toMatchObject({ startDate: '2026-12-24', cycle: { dayCount: 28 } });
  });

  it('omits an episode that ended before the range', () => {
    const checkIns = buildFlowCheckIns(['2026-12-31', '2027-01-21']);

    const { episodes } = buildBleedingHistoryInRange(buildCollections({ checkIns }), [], JANUARY);

    expect(episodes).toMatchObject([{ startDate: '2027-01-21' }]);
  });
});
