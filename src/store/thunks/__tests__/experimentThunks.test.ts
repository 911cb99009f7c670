import { buildExperiment } from '@tests/support/builders';
import { buildSleepCheckIns } from '@tests/support/historyBuilders';
import { openStore } from '@tests/support/openStore';

import { saveDailyCheckIn } from '../checkInThunks';
import { handleAppOpen } from '../lifecycleThunks';

async function openAfterTrial(experiment = buildExperiment()) {
  const checkIns = [
    ...buildSleepCheckIns('2027-01-01', [2, 2, 2, 2, 2]),
    ...buildSleepCheckIns('2027-01-08', [3, 3, 3, 3, 3]),
  ];
  const app = await openStore({
    now: '2027-03-01T09:00',
    records: { experiments: [experiment], checkIns },
  });
  await app.store.dispatch(handleAppOpen());
  return app;
}

describe('the stored status and result', () => {
  it('are updated at the first open after the trial', async () => {
    const { getRecords } = await openAfterTrial();

    expect(getRecords().experiments).toMatchObject([{ status: 'complete', resultDiff: 1 }]);
  });

  it('follow a later edit to a check-in', async () => {
    const { store, getRecords } = await openAfterTrial();

    await store.dispatch(saveDailyCheckIn({ date: '2027-01-08', sleep: 5 }));

    expect(getRecords().experiments[0]?.resultDiff).toBeCloseTo(1.4);
  });

  it('do not change updatedAt', async () => {
    const updatedAt = '2027-01-01T08:00:00.000Z';

    const { getRecords } = await openAfterTrial(buildExperiment({ updatedAt }));

    expect(getRecords().experiments).toMatchObject([{ updatedAt }]);
  });

  it('are kept after the rated medication is deleted', async () => {
    const experiment = buildExperiment({
      metric: 'benefit',
      medicationId: 'deleted',
      status: 'complete',
      resultDiff: 2,
    });

    const { getRecords } = await openAfterTrial(experiment);

    expect(getRecords().experiments).toEqual([experiment]);
  });
});
