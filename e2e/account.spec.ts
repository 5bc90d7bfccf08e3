import { expect, test } from './support/fixtures';

test('the session survives a reload', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByRole('heading', { name: 'Wishlist' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Wishlist' })).toBeVisible();
});
