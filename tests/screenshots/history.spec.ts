import { captureScreen } from '../support/captureScreen';
import { test } from '../support/preview';

test('calendar and bleeding history without records', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('Timeline');
  await preview.pressRadio('Calendar');
  await captureScreen(preview, 'calendar-empty');
  await preview.pressButton(/^Monday 4 January/);
  await captureScreen(preview, 'calendar-day-empty');
  await preview.pressButton('Back');
  await preview.pressButton('Bleeding history');
  await captureScreen(preview, 'bleeding-empty');
});

test('calendar and bleeding history with records', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview.openTab('Timeline');
  await preview.pressRadio('Calendar');
  await preview.pressButton('Previous month');
  await captureScreen(preview, 'calendar-full');
  await preview.pressButton(/choose a month$/);
  await captureScreen(preview, 'calendar-month-picker');
  await preview.pressButton('Close');
  await preview.pressButton(/^Sunday 27 December/);
  await captureScreen(preview, 'calendar-day-full');
  await preview.pressButton('Back');
  await preview.pressButton('Bleeding history');
  await captureScreen(preview, 'bleeding-full');
});

test('measurements without records', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('More');
  await preview.pressButton('Measurements');
  await captureScreen(preview, 'measurements-empty');
  await preview.pressButton('Add a measurement');
  await captureScreen(preview, 'measurement-form-weight');
  await preview.pressRadio('Blood pressure');
  await preview.pressButton('Save');
  await captureScreen(preview, 'measurement-form-error');
});

test('measurements with records', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview.openTab('More');
  await preview.pressButton('Measurements');
  await captureScreen(preview, 'measurements-full');
  await preview.pressButton(/^TSH/);
  await captureScreen(preview, 'measurement-history');
  await preview.pressButton('Add a reading');
  await captureScreen(preview, 'measurement-form-lab');
});
