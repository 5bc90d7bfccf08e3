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

  account: async ({ language }, provide) => provide(await createTestAccount(language)),

  openApp: async ({ page, account }, provide) =>
    provide(async (path = '/', otherAccount = account) => {
      await storeSession(page, otherAccount);
      await page.goto(path);
    }),

  pageProblems: [
    async ({ context }, provide) => {
      const problems = collectPageProblems(context);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
