import { expect, test } from '@playwright/test';

import { applyPhoneTextLayout, listLayoutFaults } from './pageLayout';
import type { Preview } from './preview';

const MAX_EXTRA_HEIGHT = 1800;

function measureHiddenHeight(): number {
  const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    element => getComputedStyle(element).overflowY === 'auto'
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
}

/**
 * Writes `build/<project>/<name>.png`, with the window lengthened to show scrolled content.
 * A layout fault fails the test without stopping it, so that its later screens are captured too.
 */
export async function captureScreen(preview: Preview, name: string): Promise<void> {
  const { page } = preview;
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('captureScreen requires a page with a fixed viewport');

  await applyPhoneTextLayout(preview);
  const extraHeight = Math.min(await page.evaluate(measureHiddenHeight), MAX_EXTRA_HEIGHT);
  await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
  await applyPhoneTextLayout(preview);
  await page.screenshot({ path: `build/${test.info().project.name}/${name}.png` });
  expect.soft(await listLayoutFaults(preview), `layout faults in ${name}`).toEqual([]);
  await page.setViewportSize(viewport);
}
