import { expect } from '@playwright/test';

import { applyPhoneTextLayout, listLayoutFaults } from '../support/pageLayout';
import { test, type Preview } from '../support/preview';

test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

/** Presses the button after checking that it is wholly in view and that no word is broken. */
async function pressUnclippedButton(preview: Preview, name: string | RegExp): Promise<void> {
  const button = preview.getControl('button', name);
  await button.waitFor();
  await applyPhoneTextLayout(preview);
  await button.scrollIntoViewIfNeeded();

  await expect(button).toBeInViewport({ ratio: 1 });
  expect(await listLayoutFaults(preview)).toEqual([]);
  await button.click();
}

test.describe('at the largest text size on a 320 px screen', () => {
  test('"I understand" is reachable and unclipped', async ({ preview }) => {
    await preview.openApp();

    await pressUnclippedButton(preview, 'I understand');

    await expect(preview.getControl('heading', 'Today')).toBeVisible();
  });

  test('Save is reachable and unclipped', async ({ preview }) => {
    await preview.openApp({ scenario: 'empty' });
    await preview.pressButton('Full check-in');
    await preview.pressRadio(/^Mood 4/);

    await pressUnclippedButton(preview, 'Save');

    await expect(preview.getText('Checked in today')).toBeVisible();
  });

  test('Taken is reachable and unclipped', async ({ preview }) => {
    await preview.openApp({ scenario: 'hrt' });

    await pressUnclippedButton(preview, /^Taken: Progesterone/);

    await expect(preview.getText('1 dose taken')).toBeVisible();
  });
});

test.describe('listLayoutFaults', () => {
  for (const { width, expectedFault } of [
    { width: 400, expectedFault: 'overflows the viewport: Perennial' },
    { width: 40, expectedFault: 'breaks across lines: Perennial' },
  ]) {
    test(`reports a heading that is ${width} px wide`, async ({ preview }) => {
      await preview.openApp();

      await preview.page.addStyleTag({
        content: `h1 { width: ${width}px; max-width: none !important }`,
      });

      expect(await listLayoutFaults(preview)).toContain(expectedFault);
    });
  }
});
