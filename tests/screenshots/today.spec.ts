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

test('as-needed doses and the product check-in', async ({ preview }) => {
  await preview.openApp({ scenario: 'endometriosis' });
  await captureScreen(preview, 'today-as-needed');
  await preview.pressButton('Product check-in');
  await preview.pressButton('Save');
  await captureScreen(preview, 'product-check-in-error');
  await preview.pressButton(/^Medication or product/);
  await captureScreen(preview, 'product-check-in-options');
  await preview.pressRadio('Naproxen');
  await preview.pressRadio('Benefit 6 of 10');
  await preview.pressCheckbox('Heartburn');
  await captureScreen(preview, 'product-check-in-full');
});
