import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { followStores } from './support/followedStores';

function getFeedCard(page: Page, title: string) {
  return page.getByTestId('feed-card').filter({ hasText: title });
}

test('acceptance 07: a deal without lowest30 shows "Offer" and no percentage', async ({
  page,
  account,
  openApp,
}) => {
  await followStores(account, 'Kadr Foto');

  await openApp('/deals');

  const card = getFeedCard(page, 'Mechanical keyboard 65');
  await expect(card).toContainText(/329\szł.*379\szł/);
  await expect(card.getByRole('button', { name: 'Offer' })).toBeVisible();
  await expect(card).not.toContainText('%');
});

// The seed records this chair at 100 zł on more than 30 days; the store's catalog then says 75.
test('acceptance 08: 30 days at 100 and a deal at 75 show −25% with "our data"', async ({
  page,
  account,
  openApp,
}) => {
  await followStores(account, 'Domowo');
  await openApp('/deals');

  const card = getFeedCard(page, 'Kids’ chair Balon');
  await expect(card).toContainText(/75\szł.*100\szł/);
  await expect(card.getByText('−25%', { exact: true })).toBeVisible();
  await expect(card.getByText('our data', { exact: true })).toBeVisible();
  await card.getByRole('button', { name: '−25% · our data' }).click();

  await expect(page.getByText(/each of the 30 days .* the lowest was 100\szł/)).toBeVisible();
});

test('a store’s own 30-day price sets the percentage, not the crossed-out price', async ({
  page,
  account,
  openApp,
}) => {
  await followStores(account, 'Szlak');

  await openApp('/deals');

  await expect(getFeedCard(page, 'Two-person tent Bór')).toContainText(
    /449\szł.*599\szł.*30-day low: 549\szł.*−18%/,
  );
});

test('following a store brings picks, and hiding it removes them', async ({ page, openApp }) => {
  await openApp('/deals');
  await page.getByRole('button', { name: 'Choose stores' }).click();
  await page.getByRole('button', { name: 'Follow Mandry' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('pick-card').first()).toContainText('Mandry');

  await page.getByRole('button', { name: 'Stores' }).click();
  await page.getByRole('button', { name: 'Hide deals from Mandry' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Your stores are hidden')).toBeVisible();
});

test('a saved deal keeps its filled heart and is on the wishlist', async ({
  page,
  account,
  openApp,
}) => {
  await followStores(account, 'Szlak');
  await openApp('/deals');
  const card = getFeedCard(page, 'Two-person tent Bór');

  await card.getByRole('button', { name: 'Save Two-person tent Bór' }).click();
  await expect(card.getByRole('button', { name: 'Saved: Two-person tent Bór' })).toBeVisible();

  await page.getByRole('tab', { name: 'Wishlist' }).click();
  await expect(page.getByText('1/20')).toBeVisible();
});

test('a card opens the product in its store', async ({ page, account, openApp }) => {
  await followStores(account, 'Szlak');
  await openApp('/deals');

  const storePage = page.context().waitForEvent('page');
  await getFeedCard(page, 'Two-person tent Bór').getByRole('link').click();

  await expect(await storePage).toHaveURL(/szlak\.localhost:\d+\/products\/tent-bor$/);
});
