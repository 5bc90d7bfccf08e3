import type { Page } from '@playwright/test';
import { QUERY_CACHE_KEY } from '../src/services/storageKeys';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { saveDemoProduct } from './support/saving';

const BANNER = 'Offline · showing your saved lists';

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function waitUntilPersisted(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(key => localStorage.getItem(key), QUERY_CACHE_KEY))
    .toContain(text);
}

async function blockApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
}

/** A phone has its code installed, so only the API is cut off while Metro still serves the app. */
async function reloadOffline(page: Page): Promise<void> {
  await blockApi(page);
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

test('an opened item and the wishlist are readable offline after a reload', async ({
  page,
  account,
  openApp,
}) => {
  const { id: itemId } = await saveDemoProduct(account, { title: 'Pendant lamp' });
  await openApp(`/items/${itemId}`);
  await waitUntilPersisted(page, `"detail","${itemId}"`);
  await waitUntilPersisted(page, '"status":"bought"');

  await reloadOffline(page);

  await expect(page.getByRole('heading', { name: 'Pendant lamp' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark bought' })).toBeDisabled();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Add item' })).toBeDisabled();
  await expect(getVisibleText(page, BANNER)).toBeVisible();
  await expect(getVisibleText(page, 'Pendant lamp')).toBeVisible();
});

test('reconnecting refreshes the wishlist', async ({ page, context, account, openApp }) => {
  await openApp();
  await expect(page.getByText('0/20')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(BANNER)).toBeVisible();
  await saveDemoProduct(account, { title: 'Oak stool' });

  await context.setOffline(false);

  await expect(page.getByText('Oak stool')).toBeVisible();
  await expect(page.getByText(BANNER)).toBeHidden();
});

test('an unreachable server shows a retry and keeps the session', async ({ page, openApp }) => {
  await blockApi(page);
  await openApp();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await page.unrouteAll();

  await retryButton.click();

  await expect(page.getByText('Start your wishlist')).toBeVisible();
});
