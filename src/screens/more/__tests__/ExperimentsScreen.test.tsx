import { screen } from '@testing-library/react-native';

import type { RecordArrays } from '@/domain/records/records';
import { buildExperiment, buildMedication } from '@tests/support/builders';
import { buildSleepCheckIns } from '@tests/support/historyBuilders';
import { pressButton, pressRadio } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

const COMPLETE_EXPERIMENT_RECORDS = {
  experiments: [buildExperiment({ baselineStart: '2026-12-01' })],
  checkIns: [
    ...buildSleepCheckIns('2026-12-01', [2, 2, 3, 3, 2]),
    ...buildSleepCheckIns('2026-12-08', [3, 3, 3, 3, 3]),
  ],
};

function openExperiments(records: Partial<RecordArrays> = {}) {
  return openMoreScreen('Experiments', { entitlementMode: 'pro', records });
}

describe('starting an experiment', () => {
  it('is locked for a free user', async () => {
    await openMoreScreen('Experiments');

    expect(screen.getByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Does/ })).toBeNull();
  });

  it('saves the chosen template and periods', async () => {
    const app = await openExperiments();
    await pressButton(/^Does bedtime magnesium/);
    await pressButton(/^Trial/);
    await pressRadio('28 days');

    await pressButton('Start experiment');

    expect(app.getRecords().experiments).toMatchObject([
      {
        template: 'Does bedtime magnesium change sleep?',
        metric: 'sleep',
        baselineStart: '2027-01-08',
        baselineDays: 14,
        trialDays: 28,
        status: 'baseline',
      },
    ]);
  });

  it('requires a product for the benefit metric', async () => {
    await openExperiments();
    await pressButton(/^Does my rating/);

    await pressButton('Start experiment');

    expect(screen.getByText('Choose the product you want to rate.')).toBeOnTheScreen();
  });

  it('saves the chosen product', async () => {
    const app = await openExperiments({
      medications: [buildMedication({ id: 'gel', name: 'Gel' })],
    });
    await pressButton(/^Does my rating/);
    await pressButton(/^Product/);
    await pressRadio('Gel');

    await pressButton('Start experiment');

    expect(app.getRecords().experiments).toMatchObject([
      { metric: 'benefit', medicationId: 'gel' },
    ]);
  });
});

describe('a running experiment', () => {
  it('shows the entries so far', async () => {
    await openExperiments({
      experiments: [buildExperiment({ baselineStart: '2027-01-05' })],
      checkIns: buildSleepCheckIns('2027-01-05', [3, null, 4]),
    });

    await pressButton(/Baseline, day 4 of 7/);

    expect(screen.getByText('2 entries so far · 3 more needed')).toBeOnTheScreen();
  });

  it('opens with an unknown template', async () => {
    await openExperiments({ experiments: [buildExperiment({ template: 'Evening reading' })] });

    await pressButton(/^Evening reading/);

    expect(screen.getByRole('heading', { name: 'Evening reading' })).toBeOnTheScreen();
  });

  it('is abandoned after confirmation', async () => {
    const app = await openExperiments({ experiments: [buildExperiment()] });
    await pressButton(/Trial, day 1 of 7/);

    await pressButton('Abandon experiment');
    await app.answerDialog('Abandon');

    expect(app.getRecords().experiments).toMatchObject([{ status: 'abandoned' }]);
  });
});

describe('a complete experiment', () => {
  it('shows the mean difference with the disclaimer', async () => {
    await openExperiments(COMPLETE_EXPERIMENT_RECORDS);

    await pressButton(/Difference/);

    expect(screen.getByText('+0.6')).toBeOnTheScreen();
    expect(screen.getByText(/It does not diagnose/)).toBeOnTheScreen();
  });

  it('stays listed after Pro expires', async () => {
    const app = await openExperiments(COMPLETE_EXPERIMENT_RECORDS);
    app.services.entitlement.setMode('expired');

    await app.reopenApp();

    expect(screen.getByRole('button', { name: /Difference \+0.6/ })).toBeOnTheScreen();
  });

  it('is deleted without its check-ins', async () => {
    const app = await openExperiments(COMPLETE_EXPERIMENT_RECORDS);
    await pressButton(/Difference/);

    await pressButton('Delete experiment');
    await app.answerDialog('Delete');

    expect(app.getRecords()).toMatchObject({ ...COMPLETE_EXPERIMENT_RECORDS, experiments: [] });
  });
});
