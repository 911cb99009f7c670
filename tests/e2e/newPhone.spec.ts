import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test, type Preview } from '../support/preview';

import {
  completeFirstLaunch,
  expectButtons,
  expectTexts,
  launchApp,
  saveForm,
  selectOption,
} from './steps/appSteps';
import { addMedication, fillMedicationForm, recordDose } from './steps/medicationSteps';

const MEDICATIONS = [
  { name: 'Amlodipine', amount: '5', unit: 'mg' },
  { name: 'Ramipril', amount: '2.5', unit: 'mg' },
  { name: 'Levothyroxine', amount: '75', unit: 'µg' },
  { name: 'Vitamin D', amount: '800', unit: 'IU' },
  { name: 'Atorvastatin', amount: '20', unit: 'mg', time: '21:00' },
  { name: 'Calcium', time: '21:00' },
];
const LIFE_VIEW_ROWS = ['Appendix removed, 1987', 'Microgynon, 1997 – 2007, Medication'];

async function saveEntryWithYear(preview: Preview, year: string): Promise<void> {
  await preview.pressRadio('Year only');
  await preview.enterText('Year', year);
  await saveForm(preview);
}

test('six medications and 40 years of history move to a new phone', async ({
  preview: oldPhone,
  openContext,
}) => {
  await completeFirstLaunch(oldPhone, '2027-01-08T08:00:00Z');

  await test.step('add six medications and take the morning doses', async () => {
    for (const medication of MEDICATIONS) await addMedication(oldPhone, medication);
    await oldPhone.openTab('Today');
    await recordDose(oldPhone, 'Take all: 08:00');
  });

  await test.step('add a past course by its years', async () => {
    await fillMedicationForm(oldPhone, { name: 'Microgynon' });
    await oldPhone.pressButton('More options');
    await oldPhone.pressSwitch('I only know the years');
    await selectOption(oldPhone, 'Start year', '1997');
    await selectOption(oldPhone, 'End year', '2007');
    await saveForm(oldPhone);
    await expectTexts(oldPhone, ['Stopped 2007']);
  });

  await test.step('add an operation and a life stage by year', async () => {
    await oldPhone.openTab('Timeline');
    await oldPhone.pressButton('Add an entry');
    await oldPhone.pressButton(/^Note,/);
    await oldPhone.enterText('Title', 'Appendix removed');
    await saveEntryWithYear(oldPhone, '1987');
    await oldPhone.pressButton('Back');
    await oldPhone.pressButton('Add an entry');
    await oldPhone.pressButton(/^Life stage,/);
    await oldPhone.pressRadio('Menopause');
    await saveEntryWithYear(oldPhone, '2016');
    await expectButtons(oldPhone, LIFE_VIEW_ROWS);
  });

  const backupPath = await test.step('download a backup', async () => {
    await oldPhone.openTab('More');
    await oldPhone.pressButton(/^Backup and restore/);
    const downloadPromise = oldPhone.page.waitForEvent('download');
    await oldPhone.pressButton('Export backup');
    const download = await downloadPromise;
    const path = test.info().outputPath(download.suggestedFilename());
    await download.saveAs(path);
    return path;
  });

  const newPhone = await openContext();

  await test.step('restore it on the new phone', async () => {
    await completeFirstLaunch(newPhone, '2027-01-08T15:00:00Z');
    await newPhone.pressButton('Restore a backup');
    await newPhone.chooseFile(readFileSync(backupPath));
    await expectTexts(newPhone, ['21 records in this backup']);
    await newPhone.pressButton('Replace all');
    await expect(newPhone.getControl('tab', 'Today')).toBeVisible();
  });

  await test.step('find the doses and the history after a restart', async () => {
    await launchApp(newPhone, '2027-01-08T16:00:00Z');
    await expectTexts(newPhone, ['4 of 6', '2.5 mg · taken 08:00']);
    await expectButtons(newPhone, ['Take all: 21:00']);
    await newPhone.openTab('Timeline');
    await newPhone.pressRadio('Life');
    await expectButtons(newPhone, LIFE_VIEW_ROWS);
  });

  await test.step('find the reminders scheduled', async () => {
    await newPhone.openTab('More');
    await newPhone.pressButton('Reminders');
    await expectTexts(newPhone, ['Every day at 08:00', 'Every day at 21:00']);
  });
});
