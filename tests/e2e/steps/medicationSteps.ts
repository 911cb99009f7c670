import { expect } from '@playwright/test';

import type { Preview } from '../../support/preview';

import { saveForm, selectOption } from './appSteps';

interface MedicationFields {
  name: string;
  amount?: string;
  unit?: string;
  schedule?: string;
  time?: string;
}

/** Opens the new-medication form and fills it. Omitted fields keep their defaults. */
export async function fillMedicationForm(
  preview: Preview,
  { name, amount, unit, schedule, time }: MedicationFields
): Promise<void> {
  await preview.openTab('Medications');
  await preview.pressButton('Add medication');
  await preview.enterText('Name', name);
  if (amount) await preview.enterText('Amount', amount);
  if (unit) await selectOption(preview, 'Unit', unit);
  if (schedule) await selectOption(preview, 'How often', schedule);
  if (time) await preview.pickValue(/^Time,/, time);
}

export async function addMedication(preview: Preview, fields: MedicationFields): Promise<void> {
  await fillMedicationForm(preview, fields);
  await saveForm(preview);
}

/** Presses a dose button on Today and waits for the toast that confirms a durable write. */
export async function recordDose(preview: Preview, buttonName: string): Promise<void> {
  const toast = preview.getText(/^\d+ doses? (taken|skipped)$/);
  await expect(toast).toBeHidden();
  await preview.pressButton(buttonName);
  await expect(toast).toBeVisible();
}
