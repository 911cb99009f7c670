import { defineConfig } from '@playwright/test';

/** The release checks need neither a browser nor the preview server. */
export default defineConfig({
  outputDir: '../../build/test-results',
  reporter: 'list',
  workers: 1,
  timeout: 900_000,
});
