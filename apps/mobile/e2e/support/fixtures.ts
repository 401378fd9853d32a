import { expect, type Page, test as base } from '@playwright/test';
import { Phone } from './Phone';

/** Provides a Phone, and fails the test if the app throws an uncaught error. */
async function providePhone(page: Page, provide: (phone: Phone) => Promise<void>) {
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  await provide(new Phone(page));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(errorMessages).toEqual([]);
}

export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: ({ page }, provide) => providePhone(page, provide),
  async secondPhone({ browser }, provide) {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), provide);
    await context.close();
  },
});

export { expect };
