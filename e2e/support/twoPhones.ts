import { test as baseTest, type Page } from '@playwright/test';

/** `secondPage` has its own storage, like another phone. */
export const test = baseTest.extend<{ secondPage: Page }>({
  async secondPage({ browser }, providePage) {
    const context = await browser.newContext();
    await providePage(await context.newPage());
    await context.close();
  },
});
