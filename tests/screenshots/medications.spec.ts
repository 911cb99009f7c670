import { captureScreen } from '../support/captureScreen';
import { test, type Preview } from '../support/preview';

/** Opens the screen behind `buttonName`, captures it and goes back. */
async function captureChildScreen(preview: Preview, buttonName: string | RegExp, name: string) {
  await preview.getControl('button', buttonName).first().click();
  await captureScreen(preview, name);
  await preview.pressButton('Back');
}

test('a new medication', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('Medications');
  await captureScreen(preview, 'medications-empty');
  await preview.pressButton('Add medication');
  await captureScreen(preview, 'medication-form-short');
  await preview.enterText('Amount', '1,000');
  await preview.pressButton('Save');
  await captureScreen(preview, 'medication-form-error');
  await preview.enterText('Name', 'Combined pill');
  await preview.enterText('Amount', '1');
  await preview.pressButton(/^How often/);
  await preview.pressRadio('Days on, days off');
  await preview.enterText('Today I’m on day', '20');
  await preview.pressButton('More options');
  await preview.pressButton('Amount by day or time');
  await preview.enterText('Different amount', '2');
  await preview.pressCheckbox('Only on: Sunday');
  await captureScreen(preview, 'medication-form-full');
  await preview.pressButton('Save');
  await preview.pressButton(/^Combined pill,/);
  await captureScreen(preview, 'medication-detail-new');
  await captureChildScreen(preview, /^Dose history/, 'dose-history-empty');
});

test('a medication with history', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview.openTab('Medications');
  await captureScreen(preview, 'medications-full');
  await preview.pressButton(/^Estradiol gel,/);
  await captureScreen(preview, 'medication-detail-full');
  await captureChildScreen(preview, 'Plan a change', 'regimen-plan');
  await captureChildScreen(preview, /^3 pumps/, 'regimen-correct');
  await captureChildScreen(preview, /^See \d+ check-ins/, 'medication-check-ins');
  await captureChildScreen(preview, 'Stop', 'medication-stop');
  await preview.pressButton(/^Dose history/);
  await captureScreen(preview, 'dose-history-full');
  await captureChildScreen(preview, /Taken at/, 'dose-edit');
  await captureChildScreen(preview, 'Add a dose', 'dose-add');
  await preview.pressButton('Back');
  await preview.pressButton('Edit');
  await preview.enterText('Amount', '4');
  await captureScreen(preview, 'medication-form-change');
});

test('a run of missed doses', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview.openApp({}, '2027-01-22T21:00:00Z');
  await preview.openTab('Medications');
  await preview.pressButton(/^Estradiol gel,/);
  await preview.pressButton(/^Dose history/);
  await captureScreen(preview, 'dose-history-missed');
  await preview
    .getControl('button', /^Mark \d+ missed doses/)
    .first()
    .click();
  await preview.answerDialog('Mark as taken');
  await captureChildScreen(preview, 'Add a dose', 'dose-add-extra');
});

test('a low supply', async ({ preview }) => {
  await preview.openApp({ scenario: 'endometriosis' });
  await captureScreen(preview, 'today-low-supply');
  await captureChildScreen(preview, 'Refill', 'supply-refill');
  await preview.openTab('Medications');
  await preview.pressButton(/^Ferrous fumarate,/);
  await captureScreen(preview, 'medication-detail-supply');
});
