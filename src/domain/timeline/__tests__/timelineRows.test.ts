import type { LifeStage } from '@/domain/lifeStages/lifeStages';
import { buildCollections, buildEvent } from '@tests/support/builders';

import { resolveTimelineEntry } from '../timelineEntry';
import type { TimelineEvent } from '../timelineEvent';
import { buildTimelineRows } from '../timelineRows';

const STAGES: LifeStage[] = [
  { eventId: 'stage-1', name: 'Pregnancy', startDate: '2008-08-01', datePrecision: 'month' },
  { eventId: 'stage-2', name: 'After pregnancy', startDate: '2009-05-12', datePrecision: 'day' },
];

function buildRows(events: Partial<TimelineEvent>[]) {
  const entries = events.map(event => resolveTimelineEntry(buildEvent(event), buildCollections()));
  return buildTimelineRows(entries, STAGES);
}

describe('buildTimelineRows', () => {
  it('lists an entry dated by year under the year, not under January', () => {
    const rows = buildRows([
      { id: 'day', localDate: '1994-01-05' },
      { id: 'month', localDate: '1994-01-01', datePrecision: 'month' },
      { id: 'year', localDate: '1994-01-01', datePrecision: 'year' },
    ]);

    expect(rows.map(({ key }) => key)).toEqual(['1994-01', 'day', 'month', '1994', 'year']);
  });

  it('names the stage of an entry only when it differs from the heading', () => {
    const rows = buildRows([{ localDate: '2009-05-20' }, { localDate: '2009-05-02' }]);

    expect(rows.map(row => row.lifeStageName)).toEqual(['After pregnancy', undefined, 'Pregnancy']);
  });
});
