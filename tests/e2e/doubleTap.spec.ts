import { expect } from '@playwright/test';

import { test, type Preview } from '../support/preview';

import { completeFirstLaunch, expectTexts, launchApp } from './steps/appSteps';
import { addMedication } from './steps/medicationSteps';

/** Taps one position twice, with the layout change between the taps and the timers paused. */
async function doubleTapButton({ page, getControl }: Preview, name: string): Promise<void> {
  const button = getControl('button', name);
  await button.hover();
  await page.clock.pauseAt('2027-01-09T00:30:00Z');
  await page.mouse.down();
  await page.mouse.up();
  await expect(button).toBeHidden();
  await page.mouse.down();
  await page.mouse.up();
}

// Yesterday's doses leave the list once taken, so the next buttons move into their position.
test.beforeEach(async ({ preview }) => {
  await completeFirstLaunch(preview, '2027-01-08T20:00:00Z');
  await addMedication(preview, { name: 'Iron', time: '23:30' });
  await addMedication(preview, { name: 'Zinc', time: '23:30' });
  await launchApp(preview, '2027-01-09T00:20:00Z');
});

test('a double tap on Taken records one dose', async ({ preview }) => {
  await doubleTapButton(preview, 'Taken: Iron yesterday at 23:30');

  await expectTexts(preview, ['0 of 3']);
});

test('a double tap on "Take all" records one group', async ({ preview }) => {
  await doubleTapButton(preview, 'Take all: Yesterday, 23:30');

  await expectTexts(preview, ['0 of 2']);
});
