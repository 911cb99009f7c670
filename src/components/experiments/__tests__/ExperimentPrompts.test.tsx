import { screen } from '@testing-library/react-native';

import type { Experiment } from '@/domain/experiments/experiment';
import type { EntitlementMode } from '@dev/entitlement.fake';
import { createFakeServices } from '@dev/services.fake';
import { buildExperiment } from '@tests/support/builders';
import { pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

function renderToday(overrides: Partial<Experiment> = {}, mode: EntitlementMode = 'pro') {
  const services = createFakeServices();
  services.entitlement.setMode(mode);
  return renderApp({ services, records: { experiments: [buildExperiment(overrides)] } });
}

describe('ExperimentPrompts', () => {
  it('saves the rating to the daily check-in', async () => {
    const app = await renderToday();

    await pressRadio(/^Sleep quality 4/);

    expect(app.getRecords().checkIns).toMatchObject([{ date: '2027-01-08', sleep: 4 }]);
  });

  it('removes the rating scale once today is rated', async () => {
    await renderToday();

    await pressRadio(/^Sleep quality 4/);

    expect(screen.queryByRole('radio', { name: /^Sleep quality 4/ })).toBeNull();
  });

  it('prompts again on the next day', async () => {
    const app = await renderToday();
    await pressRadio(/^Sleep quality 4/);

    await app.reopenApp('2027-01-09T08:00');

    expect(screen.getByRole('radio', { name: /^Sleep quality 4/ })).toBeOnTheScreen();
  });

  it.each<[string, Partial<Experiment>]>([
    ['has not started', { baselineStart: '2027-01-09' }],
    ['has ended', { baselineStart: '2026-12-25' }],
    ['is abandoned', { status: 'abandoned' }],
    ['rates a deleted medication', { metric: 'benefit', medicationId: 'deleted' }],
  ])('shows nothing for an experiment that %s', async (_description, overrides) => {
    await renderToday(overrides);

    expect(screen.queryByText(/magnesium/)).toBeNull();
  });

  it('shows nothing without Pro', async () => {
    await renderToday({}, 'expired');

    expect(screen.queryByText(/magnesium/)).toBeNull();
  });
});
