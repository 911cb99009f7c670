import { test } from '../support/preview';

import {
  completeFirstLaunch,
  expectButtons,
  expectTexts,
  launchApp,
  saveForm,
  selectOption,
} from './steps/appSteps';
import { recordDose } from './steps/medicationSteps';

const TIMELINE_ROWS = [
  'Daily check-in, 8 Jan 2027, Mood 4 · Energy 3, Walked to work',
  'Metformin, 8 Jan 2027, Started at 500 mg',
];

test('a medication, its doses and a check-in survive a restart', async ({ preview }) => {
  await completeFirstLaunch(preview, '2027-01-08T08:05:00Z');

  await test.step('add a medication', async () => {
    await preview.pressButton('No medications yet — add one');
    await preview.enterText('Name', 'Metformin');
    await preview.enterText('Amount', '500');
    await selectOption(preview, 'Unit', 'mg');
    await preview.pressButton('Add a time');
    await saveForm(preview);
  });

  await test.step('record the doses', async () => {
    await recordDose(preview, 'Taken: Metformin at 08:00');
    await recordDose(preview, 'Skipped: Metformin at 20:00');
  });

  await test.step('check in', async () => {
    await preview.pressRadio(/^Mood 4/);
    await preview.pressButton('Edit check-in');
    await preview.pressRadio(/^Energy 3/);
    await preview.enterText('Note', 'Walked to work');
    await saveForm(preview);
  });

  await test.step('read the timeline', async () => {
    await preview.openTab('Timeline');
    await expectButtons(preview, TIMELINE_ROWS);
  });

  await test.step('find everything after a restart', async () => {
    await launchApp(preview, '2027-01-08T21:00:00Z');
    await expectTexts(preview, ['Mood 4 · Energy 3', '500 mg · taken 08:05', '500 mg · skipped']);
    await preview.openTab('Timeline');
    await expectButtons(preview, TIMELINE_ROWS);
  });
});
