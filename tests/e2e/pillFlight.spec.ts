import { expect } from '@playwright/test';

import { test } from '../support/preview';

import {
  completeFirstLaunch,
  expectButtons,
  expectTexts,
  launchApp,
  saveForm,
} from './steps/appSteps';
import { fillMedicationForm, recordDose } from './steps/medicationSteps';

test('the 21/7 pill keeps one dose a day from London to Sydney', async ({
  preview: london,
  openContext,
}) => {
  await completeFirstLaunch(london, '2027-01-08T21:00:00Z');

  await test.step('take pill 19 before the flight', async () => {
    await fillMedicationForm(london, {
      name: 'Rigevidon',
      schedule: 'Days on, days off',
      time: '21:00',
    });
    await london.pressRadio('21 days on, 7 off');
    await london.enterText('Today I’m on day', '19');
    await saveForm(london);
    await london.openTab('Today');
    await recordDose(london, 'Taken: Rigevidon at 21:00');
    await expectTexts(london, ['1 tablet · taken 21:00 · day 19 of 21']);
  });

  // A browser context has a fixed time zone, so the storage moves to a new context.
  const storageState = await london.page.context().storageState({ indexedDB: true });
  const sydney = await openContext({ timezoneId: 'Australia/Sydney', storageState });

  await test.step('see the last pill in local time after landing', async () => {
    await launchApp(sydney, '2027-01-10T07:00:00+11:00');
    await expectTexts(sydney, [
      'Your time zone has changed',
      'Last taken yesterday at 08:00, 23 hours ago',
    ]);
    await sydney.pressButton('Got it');
  });

  await test.step('take pill 20, which fell due in the air', async () => {
    await recordDose(sydney, 'Taken: Rigevidon yesterday at 21:00');
    await expectTexts(sydney, ['1 tablet · taken 07:00 · day 20 of 21']);
  });

  await test.step('take pill 21 at 21:00 local time', async () => {
    await launchApp(sydney, '2027-01-10T21:00:00+11:00');
    await recordDose(sydney, 'Taken: Rigevidon at 21:00');
    await expectTexts(sydney, ['1 tablet · taken 21:00 · day 21 of 21']);
  });

  await test.step('begin the break', async () => {
    await launchApp(sydney, '2027-01-11T21:00:00+11:00');
    await expectTexts(sydney, ['Break, day 1 of 7 Next dose Mon 18 Jan']);
    await expect(sydney.getControl('button', /^Taken:/)).toBeHidden();
  });

  await test.step('find no missed or duplicate dose', async () => {
    await sydney.pressButton(/^Rigevidon,/);
    await expectTexts(sydney, ['3 taken · 0 skipped · 0 missed']);
    await sydney.pressButton(/^Dose history/);
    await expectButtons(sydney, [
      'Sun 10 Jan, 21:00, Taken at 21:00 · 1 tablet',
      'Sat 9 Jan, 21:00, Taken 10 Jan at 07:00 · 1 tablet',
      'Fri 8 Jan, 21:00, Taken 9 Jan at 08:00 · 1 tablet',
    ]);
  });
});
