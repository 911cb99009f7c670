import { env } from 'node:process';

import which from 'which';

/** Without a match, Playwright uses the browser from `npx playwright install chromium`. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH }: NodeJS.Dict<string> = env;
  return (
    CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true }) ??
    undefined
  );
}
