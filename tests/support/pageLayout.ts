import type { Preview } from './preview';

// The functions passed to `page.evaluate` run in the browser and cannot use this module's scope.

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

function restyleText(fontScale: number): void {
  /** react-native-web drops both props, so they are read from the element's React ancestors. */
  function getMaximumScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    if (!fiberEntry) throw new Error(`element "${element.textContent}" has no React fiber`);
    for (let fiber = fiberEntry[1] as ReactFiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')) {
    // Yoga lets text shrink below its longest word, and CSS does not by default.
    element.style.minWidth = getComputedStyle(element).minWidth.replace('auto', '0');
    const { fontSize, lineHeight } = getComputedStyle(element);
    if (element.dataset.scaledSize === fontSize) continue;
    const scale = Math.min(fontScale, getMaximumScale(element));
    if (scale === 1) continue;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaledSize = element.style.fontSize;
  }
}

function listOverflowingElements(elements: Element[]): string[] {
  function isInHorizontalScrollView({ parentElement }: Element): boolean {
    if (!parentElement) return false;
    const { overflowX, overflowY } = getComputedStyle(parentElement);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalScrollView(parentElement)
    );
  }

  return elements
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScrollView(element);
    })
    .map(element => `overflows the viewport: ${element.textContent.slice(0, 40)}`);
}

function listBrokenWords(elements: Element[]): string[] {
  // A file name can be wider than any line, so its extension may break.
  const wordPattern = /(?<![.\p{L}\p{N}])[\p{L}\p{N}]+/gu;
  const range = document.createRange();
  return elements
    .flatMap(element => [...element.childNodes].filter(node => node instanceof Text))
    .flatMap(node =>
      [...node.data.matchAll(wordPattern)].filter(match => {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      })
    )
    .map(([word]) => `breaks across lines: ${word}`);
}

/** Browsers have no system text size, so the text is scaled and wrapped as on a phone. */
export async function applyPhoneTextLayout({ page, fontScale }: Preview): Promise<void> {
  await page.evaluate(restyleText, fontScale);
}

/** Describes each element of the focused screen that is too wide, and each word split in two. */
export async function listLayoutFaults({ page }: Preview): Promise<string[]> {
  const elements = page.locator('body :not([aria-hidden="true"], [aria-hidden="true"] *)');
  return [
    ...(await elements.evaluateAll(listOverflowingElements)),
    ...(await elements.evaluateAll(listBrokenWords)),
  ];
}
