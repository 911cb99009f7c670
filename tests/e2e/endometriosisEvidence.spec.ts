import { test } from '../support/preview';

import { addAppointment } from './steps/appointmentSteps';
import { completeFirstLaunch, expectTexts, launchApp, saveForm } from './steps/appSteps';
import { addMedication, recordDose } from './steps/medicationSteps';

test('the summary for a specialist counts painkillers and a late check-in', async ({ preview }) => {
  await completeFirstLaunch(preview, '2027-01-11T08:00:00Z');

  await test.step('add two as-needed painkillers', async () => {
    await addMedication(preview, {
      name: 'Naproxen',
      amount: '500',
      unit: 'mg',
      schedule: 'As needed',
    });
    await addMedication(preview, { name: 'Co-codamol', amount: '2', schedule: 'As needed' });
  });

  await test.step('record the first day of a flare', async () => {
    await preview.openTab('Today');
    await recordDose(preview, 'Taken now: Naproxen');
    await preview.pressButton('Full check-in');
    await preview.pressCheckbox('Pelvic pain');
    await preview.pressRadio('Pelvic pain: Moderate');
    await preview.pressRadio(/Medium/);
    await preview.pressRadio('Pain 6 of 10');
    await saveForm(preview);
  });

  await test.step('record only painkillers on the worst day', async () => {
    await launchApp(preview, '2027-01-12T03:10:00Z');
    await recordDose(preview, 'Taken now: Naproxen');
    await recordDose(preview, 'Taken now: Co-codamol');
    await expectTexts(preview, ['Last taken today at 03:10 2 doses in 24 hours']);
  });

  await test.step('fill in that day two days late', async () => {
    await launchApp(preview, '2027-01-14T19:00:00Z');
    await preview.pressButton('Full check-in');
    await preview.pickValue('Choose another day', '2027-01-12');
    await expectTexts(preview, ['Tuesday 12 January 2027']);
    await preview.pressCheckbox('Pelvic pain');
    await preview.pressRadio('Pelvic pain: Severe');
    await preview.pressRadio(/Heavy/);
    await preview.pressRadio('Pain 9 of 10');
    await preview.pressSwitch('Limited my day');
    await preview.enterText('Note', 'Could not stand up. Missed work.');
    await saveForm(preview);
    await expectTexts(preview, ['How is your mood today?']);
  });

  await test.step('choose that day to bring up', async () => {
    await addAppointment(preview, {
      clinician: 'Gynaecologist',
      date: '2027-01-20',
      question: 'Could this be endometriosis?',
    });
    await preview.pressButton('Choose from timeline');
    await preview.pressCheckbox(/^Daily check-in, 12 Jan 2027/);
    await preview.pressButton('Done');
  });

  await test.step('read the summary', async () => {
    await preview.pressButton(/^Health summary/);
    await expectTexts(preview, [
      'Could this be endometriosis?',
      'Heavy flow · Pain 9 of 10 · Limited my day',
      'Could not stand up. Missed work.',
      '7.5 of 10',
      '2 of 2 days, 1 severe',
      'Used on 2 of 4 days Most in a day: 500 mg in 1 dose',
      'Used on 1 of 4 days Most in a day: 2 tablets in 1 dose',
    ]);
  });
});
