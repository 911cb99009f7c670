import { buildDoseLog, buildMedication } from '@tests/support/builders';

import { indexScheduledLogs } from '../doseLog';
import { filterDueDoses } from '../dueDoses';
import { listScheduledDoses } from '../schedule';

/** Lists the dates shown at 07:00 on 8 January, when the 21:00 dose of the 7th was answered. */
function listDueDates(answeredAt: string): string[] {
  const medication = buildMedication({ regimen: { times: ['21:00'] } });
  const log = buildDoseLog({ date: '2027-01-07', time: '21:00', updatedAt: answeredAt });
  return filterDueDoses(
    listScheduledDoses(medication, '2027-01-07', '2027-01-08'),
    indexScheduledLogs([log]),
    '2027-01-08',
    '2027-01-08T07:00:00.000Z'
  ).map(dose => dose.date);
}

describe('filterDueDoses', () => {
  it("keeps yesterday's dose that was answered today", () => {
    expect(listDueDates('2027-01-08T07:00:00.000Z')).toEqual(['2027-01-07', '2027-01-08']);
  });

  it("omits yesterday's dose that was answered yesterday", () => {
    expect(listDueDates('2027-01-07T21:05:00.000Z')).toEqual(['2027-01-08']);
  });
});
