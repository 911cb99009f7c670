import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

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
    /** Presses the screen's file button and picks a file that holds `content`. */
    async chooseFile(content: string | Uint8Array) {
      const chooserPromise = page.waitForEvent('filechooser');
      await pressButton(/^Choose (a|another) file$/);
      const chooser = await chooserPromise;
      await chooser.setFiles({
        name: 'export',
        mimeType: 'text/plain',
        buffer: Buffer.from(content),
      });
    },
    /** `value` is `YYYY-MM-DD` or `HH:mm`. */
    async pickValue(buttonName: Name, value: string) {
      await pressButton(buttonName);
      await page.getByLabel(/^Choose a (date|time)$/).fill(value);
      await getControl('button', 'Done').last().click();
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

interface PreviewFixtures {
  /** Fails the test on an uncaught error in `context`, and on any request that leaves localhost. */
  guardContext: (context: BrowserContext) => Promise<void>;
  preview: Preview;
  /** Opens another browser context, which stands for another phone or time zone. */
  openContext: (options?: BrowserContextOptions) => Promise<Preview>;
}

const isExternalUrl = (url: URL) => url.hostname !== 'localhost';

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  fontScale: [1, { option: true }],
  guardContext: [
    async ({ context: defaultContext }, runTest) => {
      const externalUrls: string[] = [];
      const pageErrors: string[] = [];
      async function guardContext(context: BrowserContext): Promise<void> {
        await context.route(isExternalUrl, route => {
          externalUrls.push(route.request().url());
          return route.abort();
        });
        await context.routeWebSocket(isExternalUrl, socket => {
          externalUrls.push(socket.url());
        });
        context.on('weberror', webError => pageErrors.push(webError.error().message));
      }
      await guardContext(defaultContext);

      await runTest(guardContext);

      expect(externalUrls).toEqual([]);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
  preview: ({ page, fontScale }, runTest) => runTest(createPreview(page, fontScale)),
  async openContext({ browser, guardContext, fontScale }, runTest) {
    const contexts: BrowserContext[] = [];
    await runTest(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await guardContext(context);
      return createPreview(await context.newPage(), fontScale);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
