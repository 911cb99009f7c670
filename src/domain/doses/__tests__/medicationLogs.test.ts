import { buildCollections, buildDoseLog } from '@tests/support/builders';

import { listDayStatuses, listLatestLogs } from '../medicationLogs';

describe('listLatestLogs', () => {
  it('returns the newest logs of one medication up to the limit', () => {
    const { doseLogs } = buildCollections({
      doseLogs: [
        buildDoseLog({ id: 'evening', date: '2026-12-31', time: '20:00' }),
        buildDoseLog({ id: 'morning', date: '2026-12-31' }),
        buildDoseLog({ id: 'today' }),
        buildDoseLog({ medicationId: 'medication-2' }),
      ],
    });

    const logs = listLatestLogs(doseLogs, 'medication-1', '2027-01-08', 2);

    expect(logs.map(log => log.id)).toEqual(['today', 'evening']);
  });
});

describe('listDayStatuses', () => {
  it.each([
    [[], 'none'],
    [['taken', 'taken'], 'taken'],
    [['taken', 'missed'], 'partial'],
    [['skipped'], 'skipped'],
    [['skipped', 'missed'], 'missed'],
  ] as const)('reduces %j to %s', (statuses, expected) => {
    const logs = statuses.map(status => buildDoseLog({ status }));

    expect(listDayStatuses(logs, { fromDate: '2027-01-08', toDate: '2027-01-08' })).toEqual([
      { date: '2027-01-08', status: expected },
    ]);
  });
});
