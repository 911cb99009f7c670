import { argv, env } from 'node:process';

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';
import type { PreviewOptions } from './tests/support/preview';

const { PREVIEW_PORT }: NodeJS.Dict<string> = env;
const port = Number(PREVIEW_PORT ?? 8082);

/** The benchmark needs a production bundle, and Playwright has one server for all projects. */
const bundleFlags = argv.some(argument => argument.endsWith('screen-timing'))
  ? '--no-dev --minify'
  : '';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<PreviewOptions>({
  outputDir: 'build/test-results',
  reporter: 'list',
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots-390', testDir: 'tests/screenshots' },
    { name: 'screenshots-320', testDir: 'tests/screenshots', use: { viewport: NARROW_VIEWPORT } },
    {
      name: 'screenshots-320-large-text',
      testDir: 'tests/screenshots',
      use: { viewport: NARROW_VIEWPORT, fontScale: 2 },
    },
    { name: 'screen-timing', testDir: 'benchmarks' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --localhost ${bundleFlags}`,
    url: `http://localhost:${port}/status`,
    env: { CI: 'true', EXPO_UNSTABLE_HEADLESS: '1' },
    timeout: 300_000,
  },
});
