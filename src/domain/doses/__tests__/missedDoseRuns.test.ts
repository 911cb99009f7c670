import { buildCollections, buildDoseLog } from '@tests/support/builders';

import { addLocalDays } from '../../time/localDate';
import type { DoseLog, DoseStatus } from '../doseLog';
import { indexMissedDoseRuns, planMissedRunCorrection } from '../missedDoseRuns';

/** Builds one 08:00 log per status, backwards from 8 January 2027. Each id is the log's date. */
function buildLogs(...statuses: DoseStatus[]): DoseLog[] {
  return statuses.map((status, index) => {
    const date = addLocalDays('2027-01-08', -index);
    return buildDoseLog({ id: date, date, status, actionAt: '2027-01-08T21:00:00.000Z' });
  });
}

const RUN = {
  logs: buildLogs('missed', 'missed', 'missed'),
  fromDate: '2027-01-06',
  toDate: '2027-01-08',
};

function listCorrectedLogs(storedLogs: DoseLog[], now = '2027-01-09T09:00:00Z') {
  const { doseLogs } = buildCollections({ doseLogs: storedLogs });
  return planMissedRunCorrection(doseLogs, RUN, new Date(now)).doseLogs?.map(({ after }) => after);
}

describe('indexMissedDoseRuns', () => {
  it('indexes three consecutive missed logs by the newest', () => {
    const runs = indexMissedDoseRuns(buildLogs('missed', 'missed', 'missed', 'taken'));

    expect([...runs]).toEqual([['2027-01-08', RUN]]);
  });

  it('omits a run of two', () => {
    expect(indexMissedDoseRuns(buildLogs('missed', 'missed')).size).toBe(0);
  });

  it.each(['taken', 'skipped'] as const)('ends a run at a %s log', status => {
    const runs = indexMissedDoseRuns(buildLogs('missed', 'missed', 'missed', status, 'missed'));

    expect([...runs.values()]).toEqual([RUN]);
  });
});

describe('planMissedRunCorrection', () => {
  it('sets each log to taken at its scheduled time', () => {
    expect(listCorrectedLogs(RUN.logs)).toMatchObject([
      { status: 'taken', actionAt: '2027-01-08T08:00:00.000Z' },
      { status: 'taken', actionAt: '2027-01-07T08:00:00.000Z' },
      { status: 'taken', actionAt: '2027-01-06T08:00:00.000Z' },
    ]);
  });

  it('omits a log that was answered after the run was indexed', () => {
    expect(listCorrectedLogs(buildLogs('skipped', 'missed', 'missed'))).toMatchObject([
      { date: '2027-01-07' },
      { date: '2027-01-06' },
    ]);
  });

  it('limits actionAt to now', () => {
    const logs = listCorrectedLogs(RUN.logs, '2027-01-08T07:00:00Z');

    expect(logs?.[0]?.actionAt).toBe('2027-01-08T07:00:00.000Z');
  });
});
