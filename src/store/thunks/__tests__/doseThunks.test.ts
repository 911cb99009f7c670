import type { Medication } from '@/domain/medications/medication';
import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { openStore } from '@tests/support/openStore';
import { setTimeZone } from '@tests/support/timeZone';

import { markMissedDoses, recordDose, undoDose } from '../doseThunks';

const SLOT = { medicationIds: ['medication-1'], date: '2027-01-08', time: '08:00' };

/** Opens the store at 07:00 on 8 January, and returns the dates marked missed at `scanAt`. */
async function listMissedDates(scanAt: string, medication: Medication = buildMedication()) {
  const { store, services, getRecords } = await openStore({
    now: '2027-01-08T07:00',
    records: { medications: [medication] },
  });
  services.clock.setNow(scanAt);
  await store.dispatch(markMissedDoses());
  return getRecords().doseLogs.map(log => log.date);
}

describe('recordDose', () => {
  it('keeps the first answer when it is repeated or contradicted', async () => {
    const { store, getRecords } = await openStore({
      records: { medications: [buildMedication()] },
    });

    await Promise.all([
      store.dispatch(recordDose(SLOT, 'taken')),
      store.dispatch(recordDose(SLOT, 'skipped')),
    ]);

    expect(getRecords().doseLogs).toMatchObject([
      { status: 'taken', scheduledAt: '2027-01-08T08:00:00.000Z' },
    ]);
  });

  it.each([
    { condition: 'stopped', medications: [buildMedication({ status: 'stopped' })] },
    { condition: 'deleted', medications: [] },
  ])('records nothing for a $condition medication', async ({ medications }) => {
    const { store, getRecords } = await openStore({ records: { medications } });

    await store.dispatch(recordDose(SLOT, 'taken'));

    expect(getRecords().doseLogs).toEqual([]);
  });

  it('does not record the same dose again in another time zone', async () => {
    const { store, getRecords } = await openStore({
      records: { medications: [buildMedication()], doseLogs: [buildDoseLog()] },
    });

    setTimeZone('America/New_York');
    await store.dispatch(recordDose(SLOT, 'taken'));

    expect(getRecords().doseLogs).toHaveLength(1);
  });
});

describe('markMissedDoses', () => {
  it.each([
    { scanAt: '2027-01-08T19:59', expectedDates: [] },
    { scanAt: '2027-01-08T20:00', expectedDates: ['2027-01-08'] },
    { scanAt: '2027-01-11T09:00', expectedDates: ['2027-01-08', '2027-01-09', '2027-01-10'] },
  ])('marks $expectedDates at $scanAt', async ({ scanAt, expectedDates }) => {
    expect(await listMissedDates(scanAt)).toEqual(expectedDates);
  });

  it('marks no dose from before the medication was entered', async () => {
    const medication = buildMedication({
      trackingStartedAt: '2027-01-09T12:00:00.000Z',
      regimen: { startDate: '2008-03-01' },
    });

    expect(await listMissedDates('2027-01-11T09:00', medication)).toEqual(['2027-01-10']);
  });

  it('resumes after the clock was set far ahead and back', async () => {
    const { store, services, getRecords } = await openStore({
      now: '2031-01-01T09:00',
      records: { medications: [buildMedication()] },
    });
    services.clock.setNow('2027-01-08T07:00');
    await store.dispatch(markMissedDoses());

    services.clock.setNow('2027-01-08T21:00');
    await store.dispatch(markMissedDoses());

    expect(getRecords().doseLogs).toMatchObject([{ date: '2027-01-08', status: 'missed' }]);
  });
});

describe('undoDose', () => {
  it('returns a dose older than 12 hours to missed', async () => {
    const log = buildDoseLog();
    const { store, getRecords } = await openStore({
      now: '2027-01-08T22:00',
      records: { medications: [buildMedication()], doseLogs: [log] },
    });

    await store.dispatch(undoDose(log));

    expect(getRecords().doseLogs).toMatchObject([{ status: 'missed' }]);
  });
});
