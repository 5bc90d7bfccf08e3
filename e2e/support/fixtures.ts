import { test as baseTest, expect } from '@playwright/test';

import type { Locale } from '../../src/api';
import { createTestAccount, storeSession, type TestAccount } from './accounts';
import { collectPageProblems } from './pageProblems';

interface Fixtures {
  language: Locale;
  /** A new, empty account in `language`. */
  account: TestAccount;
  /** Opens a path of src/navigation/linking.ts, signed in as `account` or as `otherAccount`. */
  openApp(path?: string, otherAccount?: TestAccount): Promise<void>;
  /** Must be empty when the test ends. */
  pageProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  language: ['en', { option: true }],

  account: async ({ language }, use) => use(await createTestAccount(language)),

  openApp: async ({ page, account }, use) =>
    use(async (path = '/', otherAccount = account) => {
      await storeSession(page, otherAccount);
      await page.goto(path);
    }),

  pageProblems: [
    async ({ context }, use) => {
      const problems = collectPageProblems(context);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
