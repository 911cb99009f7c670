import { test as baseTest, expect, type Page } from '@playwright/test';

export interface PreviewOptions {
  fontScale: number;
}

type Name = string | RegExp;

/** Drives the browser preview by the roles and labels that a screen reader would use. */
export function createPreview(page: Page, fontScale = 1) {
  const getControl = (role: Parameters<Page['getByRole']>[0], name: Name) =>
    page.getByRole(role, { name, exact: true });
  const pressButton = (name: Name) => getControl('button', name).click();

  return {
    page,
    fontScale,
    getControl,
    pressButton,
    /** Loads the app with `query`, such as `{ scenario: 'hrt' }`, with the clock running from `now`. */
    async openApp(query: Record<string, string> = {}, now = '2027-01-08T09:00:00Z') {
      await page.clock.setSystemTime(now);
      await page.goto(
        `/?${new URLSearchParams({ ...query, fontScale: String(fontScale) }).toString()}`
      );
      const readyElement =
        'scenario' in query ? getControl('tab', 'Today') : page.getByRole('heading').first();
      await readyElement.waitFor({ timeout: 120_000 });
    },
    /** Finds text on the focused screen. */
    getText: (text: Name) =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),
    openTab: (name: string) => getControl('tab', name).click(),
    pressRadio: (name: Name) => getControl('radio', name).click(),
    pressCheckbox: (name: Name) => getControl('checkbox', name).click(),
    pressSwitch: (name: Name) => getControl('switch', name).click(),
    enterText: (label: Name, text: string) =>
      getControl('textbox', label).or(getControl('searchbox', label)).fill(text),
    answerDialog: (label: string) =>
      page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click(),
    /** `value` is `YYYY-MM-DD` or `HH:mm`. */
    async pickValue(buttonName: Name, value: string) {
      await pressButton(buttonName);
      await page.getByLabel(/^Choose a (date|time)$/).fill(value);
      await getControl('button', 'Done').last().click();
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

/** Every browser test fails on an uncaught error and on any request that leaves localhost. */
export const test = baseTest.extend<PreviewOptions & { preview: Preview }>({
  fontScale: [1, { option: true }],
  async preview({ page, context, fontScale }, runTest) {
    const externalUrls: string[] = [];
    const pageErrors: string[] = [];
    const isExternalUrl = (url: URL) => url.hostname !== 'localhost';
    await context.route(isExternalUrl, route => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    await context.routeWebSocket(isExternalUrl, socket => {
      externalUrls.push(socket.url());
    });
    page.on('pageerror', error => pageErrors.push(error.message));

    await runTest(createPreview(page, fontScale));

    expect(externalUrls).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});
