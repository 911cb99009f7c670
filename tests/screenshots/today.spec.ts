import { captureScreen } from '../support/captureScreen';
import { test } from '../support/preview';

test('first launch', async ({ preview }) => {
  await preview.openApp();
  await captureScreen(preview, 'welcome');
  await preview.pressButton('I understand');
  await captureScreen(preview, 'today-empty');
  await preview.pressButton('Full check-in');
  await preview.pressButton('Save');
  await captureScreen(preview, 'daily-check-in-error');
});

test('Today and the check-ins', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await captureScreen(preview, 'today-full');
  await preview.pressButton('Full check-in');
  await preview.pressRadio(/^Mood 4/);
  await preview.pressRadio(/^Energy 3/);
  await preview.pressCheckbox('Night sweats');
  await captureScreen(preview, 'daily-check-in-full');
  await preview.pressButton('More symptoms');
  await captureScreen(preview, 'daily-check-in-symptoms');
  await preview.pressButton('Close');
  await preview.pressButton('Save');
  await preview.getText('Checked in today').waitFor();
  await captureScreen(preview, 'today-checked-in');
});
