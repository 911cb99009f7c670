import { test } from '../support/preview';

import { addAppointment } from './steps/appointmentSteps';
import { completeFirstLaunch, expectTexts, launchApp, saveForm } from './steps/appSteps';
import { fillMedicationForm, recordDose } from './steps/medicationSteps';

test('a pregnancy summary shows weekend amounts and TSH results', async ({ preview }) => {
  await completeFirstLaunch(preview, '2027-01-08T07:00:00Z');

  await test.step('record the pregnancy', async () => {
    await preview.openTab('Timeline');
    await preview.pressButton('Add an entry');
    await preview.pressButton(/^Life stage,/);
    await preview.pressRadio('Pregnancy');
    await preview.pressRadio('Exact day');
    await preview.pickValue(/^Date,/, '2026-11-23');
    await saveForm(preview);
  });

  await test.step('record the first TSH result', async () => {
    await preview.pressButton('Add an entry');
    await preview.pressButton(/^Measurement,/);
    await preview.pressRadio('Lab result');
    await preview.enterText('Test name', 'TSH');
    await preview.enterText('Result', '4.2');
    await preview.enterText('Unit', 'mU/L');
    await preview.pickValue(/^Date,/, '2027-01-05');
    await saveForm(preview);
  });

  await test.step('add levothyroxine with a weekend amount', async () => {
    await fillMedicationForm(preview, {
      name: 'Levothyroxine',
      amount: '100',
      unit: 'µg',
      time: '07:00',
    });
    await preview.pressButton('More options');
    await preview.pressButton('Amount by day or time');
    await preview.enterText('Different amount', '200');
    await preview.pressCheckbox('Only on: Saturday');
    await preview.pressCheckbox('Only on: Sunday');
    await saveForm(preview);
  });

  await test.step('take 100 µg on Friday and 200 µg on Saturday', async () => {
    await preview.openTab('Today');
    await recordDose(preview, 'Taken: Levothyroxine at 07:00');
    await expectTexts(preview, ['100 µg · taken 07:00']);
    await launchApp(preview, '2027-01-09T07:20:00Z');
    await recordDose(preview, 'Taken: Levothyroxine at 07:00');
    await expectTexts(preview, ['200 µg · taken 07:20']);
  });

  await test.step('add the next TSH result to the same history', async () => {
    await launchApp(preview, '2027-02-02T12:00:00Z');
    await preview.openTab('More');
    await preview.pressButton('Measurements');
    await preview.pressButton(/^TSH/);
    await preview.pressButton('Add a reading');
    await preview.enterText('Result', '2.1');
    await saveForm(preview);
    await expectTexts(preview, ['2 readings']);
    await preview.pressButton('Back');
    await preview.pressButton('Back');
  });

  await test.step('read the summary for the midwife', async () => {
    await addAppointment(preview, {
      clinician: 'Midwife',
      date: '2027-02-04',
      question: 'When is my next blood test?',
    });
    await preview.pressButton(/^Health summary/);
    await expectTexts(preview, [
      'since 23 Nov 2026',
      '100 µg, every day at 07:00; 200 µg on Saturday and Sunday',
      '2.1 mU/L on 2 Feb 2027',
      'Previously 4.2 mU/L on 5 Jan 2027',
    ]);
  });
});
