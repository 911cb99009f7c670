import { SAMPLE_FLOWS } from '@/domain/samples/healthSample';
import { buildCheckIn, buildCollections, buildSample } from '@tests/support/builders';
import { buildFlowCheckIns } from '@tests/support/historyBuilders';

import { listAllFlowDays, listFlowDays } from '../flowDays';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

function buildHeavySample(localDate = '2027-01-08') {
  return buildSample({ localDate, type: 'menstrual_flow', value: SAMPLE_FLOWS.indexOf('heavy') });
}

describe('listFlowDays', () => {
  it.each([
    ['light', ['light']],
    ['none', []],
    ['na', ['heavy']],
    ['unspecified', ['heavy']],
  ] as const)('resolves a %s check-in and a heavy sample to %j', (flow, expectedFlows) => {
    const sources = buildCollections({
      checkIns: [buildCheckIn({ flow })],
      samples: [buildHeavySample()],
    });

    expect(listFlowDays(sources, JANUARY).map(day => day.flow)).toEqual(expectedFlows);
  });

  it('ignores samples of other types', () => {
    const sources = buildCollections({ samples: [buildSample({ type: 'steps', value: 3 })] });

    expect(listFlowDays(sources, JANUARY)).toEqual([]);
  });
});

describe('listAllFlowDays', () => {
  it('orders months with only samples among months with only check-ins', () => {
    const sources = buildCollections({
      checkIns: buildFlowCheckIns(['2026-10-02', '2027-01-04']),
      samples: [buildHeavySample('2026-11-20')],
    });

    expect(listAllFlowDays(sources).map(day => day.date)).toEqual([
      '2026-10-02',
      '2026-11-20',
      '2027-01-04',
    ]);
  });

  it('recomputes a cached month when only its samples change', () => {
    const sources = buildCollections({ checkIns: buildFlowCheckIns(['2027-01-04']) });
    const { samples } = buildCollections({ samples: [buildHeavySample()] });
    listAllFlowDays(sources);

    expect(listAllFlowDays({ ...sources, samples })).toHaveLength(2);
  });
});
