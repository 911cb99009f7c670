import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { BACKGROUND_GRADIENT, COLORS } from '../src/theme/colors';

import { findChromium } from './findChromium';

const GRADIENT = `linear-gradient(160deg, ${BACKGROUND_GRADIENT.colors.join(', ')})`;

/** `markScale` is the mark's share of the side. Launchers crop adaptive icons to the middle 61%. */
const VARIANTS = [
  { name: 'icon', size: 1024, markScale: 0.72, color: COLORS.accent, background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, markScale: 0.52, color: COLORS.accent, background: 'none' },
  { name: 'monochrome-icon', size: 1024, markScale: 0.52, color: COLORS.text, background: 'none' },
  { name: 'notification-icon', size: 96, markScale: 0.96, color: COLORS.text, background: 'none' },
  { name: 'splash-icon', size: 1024, markScale: 1, color: COLORS.accent, background: 'none' },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, markScale, color, background } of VARIANTS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; color: ${color}; background: ${background} }
        svg { width: ${size * markScale}px }
      </style>
      ${svg}`);
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void renderIcons();
