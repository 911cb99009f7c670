import { expect } from '@playwright/test';

import { test, type Preview } from '../support/preview';

import { completeFirstLaunch, expectTexts } from './steps/appSteps';
import { addMedication } from './steps/medicationSteps';

/** The lower right of a button, which another control overlaps after the layout change. */
const TAP_POSITION = { x: 70, y: 30 };

/** Taps one position twice, with the layout change between the taps and the timers paused. */
async function doubleTapButton({ page, getControl }: Preview, name: string): Promise<void> {
  const button = getControl('button', name);
  await button.hover({ position: TAP_POSITION });
  await page.clock.pauseAt('2027-01-08T08:01:00Z');
  await page.mouse.down();
  await page.mouse.up();
  await expect(button).toBeHidden();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);
}

test.beforeEach(async ({ preview }) => {
  await completeFirstLaunch(preview, '2027-01-08T08:00:00Z');
  await addMedication(preview, { name: 'Iron' });
  await addMedication(preview, { name: 'Zinc' });
  await preview.openTab('Today');
});

test('a double tap on "Take all" misses the Undo that replaces it', async ({ preview }) => {
  await doubleTapButton(preview, 'Take all: 08:00');

  await expectTexts(preview, ['2 of 2']);
});

test('a double tap on Taken misses the row that moves up', async ({ preview }) => {
  await preview.pressButton('Skipped: Zinc at 08:00');

  await doubleTapButton(preview, 'Taken: Iron at 08:00');

  await expectTexts(preview, ['2 of 2']);
});
