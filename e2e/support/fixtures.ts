import { test as baseTest, type Page } from '@playwright/test';

import { resolveLanguage } from '@/lib/i18n/translator';

import { AppDriver } from './AppDriver';

export { expect } from '@playwright/test';

interface Fixtures {
  app: AppDriver;
  /** A second phone, with its own storage. */
  otherDevice: AppDriver;
}

/** Provides a driver for `page`, and fails the test if the page threw an uncaught error. */
async function provideDriver(
  page: Page,
  locale: string | undefined,
  provide: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  await provide(new AppDriver(page, resolveLanguage([locale?.slice(0, 2) ?? null])));
  baseTest.expect(errors, 'uncaught errors in the page').toEqual([]);
}

/** The app is in Korean unless a file sets `test.use({ locale: 'en-US' })`. */
export const test = baseTest.extend<Fixtures>({
  app: ({ page, locale }, provide) => provideDriver(page, locale, provide),
  otherDevice: async ({ browser, locale }, provide) => {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), locale, provide);
    await context.close();
  },
});
