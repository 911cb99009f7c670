import type { Medication } from '@/domain/medications/medication';
import { buildMedication } from '@tests/support/builders';
import { openStore } from '@tests/support/openStore';
import { listPendingIds } from '@tests/support/reminders';
import { setTimeZone } from '@tests/support/timeZone';

import { markMissedDoses } from '../doseThunks';
import { reconcileReminders } from '../reconciliationThunks';

async function openScanner(medication: Medication = buildMedication(), now = '2027-01-08T07:00') {
  const { store, services, getRecords } = await openStore({
    now,
    records: { medications: [medication] },
  });

  /** Scans at `scanAt`, and returns the dates of all logs. */
  async function runScan(scanAt: string): Promise<string[]> {
    services.clock.setNow(scanAt);
    await store.dispatch(markMissedDoses());
    return getRecords().doseLogs.map(log => log.date);
  }
  return { store, services, runScan };
}

describe('markMissedDoses', () => {
  it.each([
    { scanAt: '2027-01-08T19:59', expectedDates: [] },
    { scanAt: '2027-01-08T20:00', expectedDates: ['2027-01-08'] },
    { scanAt: '2027-01-11T09:00', expectedDates: ['2027-01-08', '2027-01-09', '2027-01-10'] },
  ])('marks $expectedDates at $scanAt', async ({ scanAt, expectedDates }) => {
    const { runScan } = await openScanner();

    expect(await runScan(scanAt)).toEqual(expectedDates);
  });

  it('marks no dose from before the medication was entered', async () => {
    const { runScan } = await openScanner(
      buildMedication({
        trackingStartedAt: '2027-01-09T12:00:00.000Z',
        regimen: { startDate: '2008-03-01' },
      })
    );

    expect(await runScan('2027-01-11T09:00')).toEqual(['2027-01-10']);
  });
});

describe('markMissedDoses after eastward travel', () => {
  it('marks a dose that was under 12 hours old at the last scan', async () => {
    const { runScan } = await openScanner();
    await runScan('2027-01-08T19:00');

    setTimeZone('Asia/Dubai');

    expect(await runScan('2027-01-09T09:00')).toEqual(['2027-01-08']);
  });
});

describe('markMissedDoses after the clock was set ahead and back', () => {
  it('resumes marking doses', async () => {
    const { runScan } = await openScanner(buildMedication(), '2031-01-01T09:00');
    await runScan('2027-01-08T07:00');

    expect(await runScan('2027-01-08T21:00')).toEqual(['2027-01-08']);
  });

  it('deletes the missed logs of doses that are still ahead', async () => {
    const { runScan } = await openScanner();
    await runScan('2027-01-20T09:00');

    expect(await runScan('2027-01-08T21:00')).toEqual(['2027-01-08']);
  });

  it('restores the reminder of those doses', async () => {
    const { store, services, runScan } = await openScanner();
    await runScan('2027-01-20T09:00');

    await runScan('2027-01-08T21:00');
    await store.dispatch(reconcileReminders());

    expect(listPendingIds(services)).toEqual(['dose/08:00']);
  });
});
