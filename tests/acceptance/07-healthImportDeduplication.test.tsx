import { screen } from '@testing-library/react-native';

import { pressButton, pressCheckbox, pressRadio } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

async function importWeekOfSteps() {
  const app = await openMoreScreen('Health import');
  for (const label of ['Resting heart rate', 'Sleep duration', 'Weight', 'Menstrual flow']) {
    await pressCheckbox(label);
  }
  await pressRadio('7 days');
  await pressButton('Import');
  return app;
}

describe('acceptance check 7: health import de-duplication', () => {
  it('reports 7 days of steps as imported on the first run', async () => {
    await importWeekOfSteps();

    expect(screen.getByText('7 imported, 0 skipped')).toBeOnTheScreen();
  });

  it('reports every record as skipped on the second run', async () => {
    const app = await importWeekOfSteps();

    await pressButton('Import');

    expect(screen.getByText('0 imported, 7 skipped')).toBeOnTheScreen();
    expect(app.getRecords().samples).toHaveLength(7);
  });
});
