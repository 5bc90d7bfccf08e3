import type { BrowserContextOptions, Page } from '@playwright/test';
import type { EventDetail } from '../../src/api';
import { createDemoProduct } from './demoStores';
import { test as appTest } from './fixtures';
import { createPublishedEvent } from './guest';

interface GuestFixtures {
  /** A published event with two gifts. */
  event: EventDetail;
  /** Opens a page in a browser context of its own. */
  createBrowserPage(options?: BrowserContextOptions): Promise<Page>;
}

export const test = appTest.extend<GuestFixtures>({
  event: async ({ account }, provide) => {
    const products = await Promise.all([createDemoProduct(), createDemoProduct()]);
    const items = products.map(({ url }) => ({ url }));
    await provide(
      await createPublishedEvent(account, items, { title: `Party of ${account.email}` }),
    );
  },

  createBrowserPage: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async options => {
      const page = await browser.newPage(options);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

export { expect } from './fixtures';
