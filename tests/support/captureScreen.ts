import { test } from '@playwright/test';

import type { Preview } from './preview';

const MAX_EXTRA_HEIGHT = 1800;

/** Browsers have no system text size, so the text is scaled as a phone would scale it. */
function scaleText(fontScale: number): void {
  const maxHeaderScale = 1.15;
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
  for (const element of elements) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (
      element.dataset.scaledSize === fontSize ||
      fontFamily.includes('ionicons') ||
      element.closest('[role="tablist"]')
    )
      continue;
    const scale = element.closest('[role="banner"]')
      ? Math.min(fontScale, maxHeaderScale)
      : fontScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaledSize = element.style.fontSize;
  }
}

function measureHiddenHeight(): number {
  const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    element => getComputedStyle(element).overflowY === 'auto'
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
}

/** Writes `build/<project>/<name>.png`, with the window lengthened to show scrolled content. */
export async function captureScreen({ page, fontScale }: Preview, name: string): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('captureScreen requires a page with a fixed viewport');

  await page.evaluate(scaleText, fontScale);
  const extraHeight = Math.min(await page.evaluate(measureHiddenHeight), MAX_EXTRA_HEIGHT);
  await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
  await page.evaluate(scaleText, fontScale);
  await page.screenshot({ path: `build/${test.info().project.name}/${name}.png` });
  await page.setViewportSize(viewport);
}
