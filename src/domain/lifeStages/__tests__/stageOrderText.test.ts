import { britishFormatter } from '@tests/support/builders';

import type { LifeStage } from '../lifeStages';
import { describeStageOrder } from '../stageOrderText';

const STAGES: LifeStage[] = [
  { eventId: 'stage-1', name: 'Pregnancy', startDate: '2009-03-01', datePrecision: 'month' },
];

function describeYear(year: number): string {
  const start = { localDate: `${year}-01-01`, datePrecision: 'year' } as const;
  return describeStageOrder(STAGES, start, britishFormatter);
}

describe('describeStageOrder', () => {
  it('names the previous stage', () => {
    expect(describeYear(2010)).toBe('It follows Pregnancy (Mar 2009).');
  });

  it('asks for a more exact date when another stage begins within the year', () => {
    expect(describeYear(2009)).toBe(
      'It comes before Pregnancy (Mar 2009). If it came afterwards, give a more exact date.'
    );
  });
});
