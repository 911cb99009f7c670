import { expect } from '@playwright/test';

import { test, type Preview } from '../support/preview';

import { addAppointment } from './steps/appointmentSteps';
import { completeFirstLaunch, expectTexts, launchApp, saveForm } from './steps/appSteps';
import { fillMedicationForm, recordDose } from './steps/medicationSteps';
import { shareReport } from './steps/reportSteps';

async function recordHotFlushes(preview: Preview, severity: string): Promise<void> {
  await preview.pressButton('Full check-in');
  await preview.pressButton('More symptoms');
  await preview.page.getByRole('dialog').getByRole('checkbox', { name: 'Hot flushes' }).click();
  await preview.pressButton('Close');
  await preview.pressRadio(`Hot flushes: ${severity}`);
  await saveForm(preview);
}

test('the report for an HRT review shows both medications and the dose change', async ({
  preview,
}) => {
  await completeFirstLaunch(preview, '2027-01-04T07:30:00Z');

  await test.step('add a twice-weekly patch', async () => {
    await fillMedicationForm(preview, {
      name: 'Estradiol',
      unit: 'patch',
      schedule: 'On certain weekdays',
    });
    await preview.pressCheckbox('Days: Monday');
    await preview.pressCheckbox('Days: Thursday');
    await preview.pressButton('More options');
    await preview.enterText('Strength', '50 mcg');
    await saveForm(preview);
  });

  await test.step('add 14/14 progesterone', async () => {
    await fillMedicationForm(preview, {
      name: 'Progesterone',
      amount: '200',
      unit: 'mg',
      schedule: 'Days on, days off',
      time: '22:00',
    });
    await preview.pressRadio('14 days on, 14 off');
    await saveForm(preview);
  });

  await test.step('record the first patch and the symptoms', async () => {
    await preview.openTab('Today');
    await recordDose(preview, 'Taken: Estradiol at 08:00');
    await recordHotFlushes(preview, 'Severe');
    await expectTexts(preview, ['1 patch (50 mcg) · taken 07:30', '200 mg · day 1 of 14']);
  });

  await test.step('see the next doses on a day without one', async () => {
    await launchApp(preview, '2027-01-19T12:00:00Z');
    await expectTexts(preview, ['Next dose Thu 21 Jan', 'Break, day 2 of 14 Next dose Mon 1 Feb']);
  });

  await test.step('raise the dose after three months', async () => {
    await launchApp(preview, '2027-04-05T07:30:00+01:00');
    await recordHotFlushes(preview, 'Severe');
    await preview.openTab('Medications');
    await preview.pressButton(/^Estradiol,/);
    await preview.pressButton('Edit');
    await preview.enterText('Strength', '75 mcg');
    await saveForm(preview);
    await preview.pressButton('Back');
    await preview.openTab('Today');
    await recordDose(preview, 'Taken: Estradiol at 08:00');
    await expectTexts(preview, ['1 patch (75 mcg) · taken 07:30']);
  });

  await test.step('prepare the review and subscribe', async () => {
    await launchApp(preview, '2027-05-04T12:00:00+01:00');
    await recordHotFlushes(preview, 'Mild');
    await addAppointment(preview, {
      clinician: 'GP',
      date: '2027-05-05',
      question: 'Do I stay on 75?',
    });
    await preview.pressButton(/^Health summary/);
    await preview.pressButton('Share report with Pro');
    await preview.pressButton('Subscribe');
    await preview.pressButton('Continue');
  });

  await test.step('share the report', async () => {
    await preview.pressButton('Share report');
    const { text } = await shareReport(preview);

    expect(text).toContain('Do I stay on 75?');
    expect(text).toContain('1 patch (75 mcg), every Monday and Thursday at 08:00');
    expect(text).toContain('200 mg, 14 days on and 14 off at 22:00');
    expect(text).toContain('5 Apr 2027 Dose changed from 1 patch (50 mcg) to 1 patch (75 mcg)');
  });
});
