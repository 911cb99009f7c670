import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

async function refuseImport() {
  const app = await openMoreScreen('Health import');
  app.services.health.setMode('denied');
  await pressButton('Import');
  return app;
}

describe('acceptance check 6: health permission refused', () => {
  it('does not request access before Import is pressed', async () => {
    const { services } = await openMoreScreen('Health import');

    expect(services.health.promptCount).toBe(0);
  });

  it('shows the refusal message', async () => {
    await refuseImport();

    expect(
      screen.getByText('No access granted; you can change this in Settings')
    ).toBeOnTheScreen();
  });

  it('stores no samples', async () => {
    const app = await refuseImport();

    expect(app.getRecords()).toMatchObject({ samples: [], events: [] });
  });
});
