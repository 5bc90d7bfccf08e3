import type { Page } from '@playwright/test';
import type { FakeBilling } from '../../test/fakeBilling';

/** Decides how the app store answers from now on. Call it after the app has loaded. */
export async function configureAppStore(
  page: Page,
  settings: Partial<Pick<FakeBilling, 'outcome' | 'isAvailable'>>,
): Promise<void> {
  await page.evaluate(values => {
    Object.assign(wishfallDev.billing, values);
  }, settings);
}
