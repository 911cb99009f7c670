import { captureScreen } from '../support/captureScreen';
import { test } from '../support/preview';

test('appointments from an empty app', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('Appointments');
  await captureScreen(preview, 'appointments-empty');
  await preview.pressButton(/^Health summary/);
  await captureScreen(preview, 'summary-empty');
  await preview.pressButton('Back');
  await preview.pressButton('Add appointment');
  await preview.pressButton('Save');
  await captureScreen(preview, 'appointment-form-error');
  await preview.pressRadio('Gynaecologist');
  await preview.pickValue(/^Date/, '2027-01-08');
  await preview.pickValue(/^Time/, '08:00');
  await preview.pressButton('Save');
  await preview.getText('Add questions').waitFor();
  await captureScreen(preview, 'appointment-detail-empty');
  await preview.pressButton('Choose from timeline');
  await captureScreen(preview, 'bring-up-empty');
  await preview.pressButton('Done');
  await preview.pressButton('Back');
  await preview.openTab('Today');
  await captureScreen(preview, 'today-outcome-prompt');
  await preview.pressButton('Add notes on the outcome');
  await captureScreen(preview, 'appointment-outcome');
});

test('appointment preparation and the report', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt', entitlement: 'pro' });
  await preview.openTab('Appointments');
  await captureScreen(preview, 'appointments-full');
  await preview.pressButton(/^GP, in 6 days/);
  await captureScreen(preview, 'appointment-detail');
  await preview.pressButton('Edit questions');
  await captureScreen(preview, 'appointment-questions');
  await preview.pressButton('Back');
  await preview.pressButton('Choose from timeline');
  await captureScreen(preview, 'bring-up-full');
  await preview.pressButton('Done');
  await preview.pressButton(/^Health summary/);
  await captureScreen(preview, 'summary-full');
  await preview.pressButton('Share report');
  for (const sectionTitle of [
    'Overview',
    'Questions',
    'To bring up',
    'Check-in averages',
    'Active medications',
  ])
    await preview.pressSwitch(sectionTitle);
  await captureScreen(preview, 'share-report');
  await preview.pressRadio('Preview');
  await captureScreen(preview, 'share-report-preview');
});
