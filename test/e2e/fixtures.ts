import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';

/** One phone: a browser profile with storage of its own. */
export interface Device {
  context: BrowserContext;
  page: Page;
  /** The app's screens. */
  app: Locator;
  /** The dev tools beside them. */
  panel: Locator;
}

interface Fixtures extends Pick<Device, 'app' | 'panel'> {
  /** The test's first phone. Its page is blank until `page.goto('/')`. */
  device: Device;
  /** Gives another phone, also with a blank page. */
  openDevice: (options?: BrowserContextOptions) => Promise<Device>;
  /** Every phone's console errors and uncaught errors. Any that are left at the end fail the test. */
  browserErrors: string[];
}

function deviceOn(page: Page): Device {
  return {
    context: page.context(),
    page,
    app: page.locator('#phone'),
    panel: page.locator('#panel'),
  };
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', thrown =>
    errors.push(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    // Chromium logs every refused or offline request by itself, whether or not the app handles it.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    )
      errors.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser').toEqual([]);
  },
  context: async ({ context, browserErrors }, use) => {
    collectErrors(context, browserErrors);
    await use(context);
  },
  page: async ({ page }, use) => {
    await use(page);
    // A route handler that is still running would throw when the context closes.
    if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  device: ({ page }, use) => use(deviceOn(page)),
  app: ({ device }, use) => use(device.app),
  panel: ({ device }, use) => use(device.panel),
  openDevice: async ({ browser, browserErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, browserErrors);
      return deviceOn(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
