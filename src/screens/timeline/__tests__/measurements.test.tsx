import { screen } from '@testing-library/react-native';

import type { HealthSample } from '@/domain/samples/healthSample';
import { buildManualSample } from '@tests/support/historyBuilders';
import { enterText, openTab, pressButton, pressRadio } from '@tests/support/interactions';
import { openMoreScreen } from '@tests/support/screenOpeners';

const TSH_SAMPLE = buildManualSample({
  type: 'lab:TSH',
  value: 2.8,
  unit: 'mU/L',
  localDate: '2026-06-02',
});

function openMeasurements(samples: HealthSample[] = []) {
  return openMoreScreen('Measurements', { records: { samples } });
}

describe('MeasurementEditScreen', () => {
  it('saves a weight typed with a decimal comma', async () => {
    await openMeasurements();
    await pressButton('Add a measurement');

    await enterText('Your weight', '68,4');
    await pressButton('Save');

    expect(screen.getByLabelText('Weight, 68.4 kg · 8 Jan 2027')).toBeOnTheScreen();
  });

  it('adds a blood pressure reading to the timeline', async () => {
    await openMeasurements();
    await pressButton('Add a measurement');

    await pressRadio('Blood pressure');
    await enterText('Top number', '124');
    await enterText('Bottom number', '76');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Timeline');

    expect(screen.getByText('124/76 mmHg')).toBeOnTheScreen();
  });

  it('shows an error and saves nothing for a result that is not a number', async () => {
    const app = await openMeasurements();
    await pressButton('Add a measurement');

    await pressRadio('Lab result');
    await enterText('Test name', 'Ferritin');
    await enterText('Result', 'low');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, such as 2.5.');
    expect(app.getRecords().samples).toEqual([]);
  });

  it('fills in the name and unit of an earlier test', async () => {
    await openMeasurements([TSH_SAMPLE]);
    await pressButton('Add a measurement');
    await pressRadio('Lab result');

    await pressButton('TSH (mU/L)');

    expect(screen.getByLabelText('Test name')).toHaveDisplayValue('TSH');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('mU/L');
  });
});

describe('MeasurementHistoryScreen', () => {
  async function openHistory() {
    const app = await openMeasurements([TSH_SAMPLE]);
    await pressButton(/^TSH/);
    return app;
  }

  it('adds a reading to the same series', async () => {
    await openHistory();

    await pressButton('Add a reading');
    await enterText('Result', '2,1');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: '2 readings' })).toBeOnTheScreen();
  });

  it('edits a reading', async () => {
    const app = await openHistory();

    await pressButton('Edit 2.8 mU/L on 2 Jun 2026');
    await enterText('Result', '3.8');
    await pressButton('Save');

    expect(app.getRecords().samples).toMatchObject([{ id: TSH_SAMPLE.id, value: 3.8 }]);
  });

  it('closes after its last reading is deleted', async () => {
    const app = await openHistory();

    await pressButton('Delete 2.8 mU/L on 2 Jun 2026');
    await app.answerDialog('Delete');

    expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
  });
});
