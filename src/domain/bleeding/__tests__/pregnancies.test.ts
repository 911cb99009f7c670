import type { LifeStage } from '@/domain/lifeStages/lifeStages';
import type { DatePrecision } from '@/domain/time/dateFormatter';

import { buildBleedingHistory } from '../bleedingHistory';
import type { FlowDay } from '../flowDays';

function buildStage(
  name: string,
  startDate: string,
  datePrecision: DatePrecision = 'day'
): LifeStage {
  return { eventId: name, name, startDate, datePrecision };
}

function buildHistory(dates: string[], stages: LifeStage[]) {
  return buildBleedingHistory(
    dates.map((date): FlowDay => ({ date, flow: 'medium' })),
    stages
  );
}

const AFTER_PREGNANCY = buildStage('After pregnancy', '2027-12-03');
const STAGES = [buildStage('Pregnancy', '2027-03-28'), AFTER_PREGNANCY];

describe('bleeding around a pregnancy', () => {
  it.each([
    ['a positive test', buildStage('Pregnancy', '2027-03-28')],
    ['the last period', buildStage('Pregnancy', '2027-02-26')],
    ['its month', buildStage('Pregnancy', '2027-02-01', 'month')],
  ])('excludes only the gap around a pregnancy dated by %s', (_description, pregnancy) => {
    const dates = ['2027-01-01', '2027-01-29', '2027-02-26', '2028-06-10'];

    const { episodes } = buildHistory(dates, [pregnancy, AFTER_PREGNANCY]);

    expect(episodes.map(({ cycle }) => cycle)).toEqual([
      { dayCount: 28, exclusion: null },
      { dayCount: 28, exclusion: null },
      { dayCount: 470, exclusion: 'pregnancy' },
      null,
    ]);
  });

  it('excludes the gap around a pregnancy whose start and end have the same year', () => {
    const stages = [
      buildStage('Pregnancy', '2027-01-01', 'year'),
      buildStage('After pregnancy', '2027-01-01', 'year'),
    ];

    expect(buildHistory(['2026-12-28', '2028-06-10'], stages).cycleFigures).toBeNull();
  });

  it.each([
    ['2027-06-01', 'pregnancy'],
    ['2027-12-03', 'postpartum'],
    ['2028-01-14', 'postpartum'],
    ['2028-01-15', null],
  ])('gives an episode on %s the exclusion %s', (date, exclusion) => {
    expect(buildHistory([date], STAGES).episodes).toMatchObject([{ exclusion }]);
  });

  it('counts no cycle from bleeding in the six weeks after a pregnancy', () => {
    const { cycleFigures } = buildHistory(['2027-12-04', '2028-03-01', '2028-03-31'], STAGES);

    expect(cycleFigures).toMatchObject({ cycleCount: 1, longestDays: 30 });
  });

  it('ends a pregnancy at the next stage, whatever its name', () => {
    const stages = [buildStage('Pregnancy', '2027-03-28'), buildStage('Periods', '2027-05-01')];

    expect(buildHistory(['2027-05-02'], stages).episodes).toMatchObject([
      { exclusion: 'postpartum' },
    ]);
  });
});
