import { buildDoseLog, buildMedication } from '@tests/support/builders';
import { openStore } from '@tests/support/openStore';
import { setTimeZone } from '@tests/support/timeZone';

import { recordDose, undoDose } from '../doseThunks';

const SLOT = { medicationIds: ['medication-1'], date: '2027-01-08', time: '08:00' };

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
