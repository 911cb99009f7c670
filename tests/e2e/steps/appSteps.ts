import { expect } from '@playwright/test';

import type { Preview } from '../../support/preview';

/** Loads the app from storage. The time stays at `now`, so results never depend on test speed. */
export async function launchApp(preview: Preview, now: string): Promise<void> {
  await preview.openApp({}, now);
  await preview.page.clock.setFixedTime(now);
}

export async function completeFirstLaunch(preview: Preview, now: string): Promise<void> {
  await launchApp(preview, now);
  await preview.pressButton('I understand');
}

/** Resolves once the write is durable, which is when the form closes. */
export async function saveForm(preview: Preview): Promise<void> {
  await preview.pressButton('Save');
  await expect(preview.getControl('button', 'Save')).toBeHidden();
}

export async function selectOption(preview: Preview, label: string, option: string): Promise<void> {
  await preview.pressButton(new RegExp(`^${label},`));
  await preview.pressRadio(option);
}

/** Asserts that each of `texts` occurs once on the focused screen. */
export async function expectTexts(preview: Preview, texts: readonly string[]): Promise<void> {
  for (const text of texts) await expect(preview.getText(text)).toBeVisible();
}

/** Asserts that the focused screen has one button for each of `names`. */
export async function expectButtons(preview: Preview, names: readonly string[]): Promise<void> {
  for (const name of names) await expect(preview.getControl('button', name)).toBeVisible();
}
