import { getAccount } from '../src/api';
import { configureAppStore } from './support/billing';
import { createDemoProduct } from './support/demoStores';
import { expect, test } from './support/fixtures';
import { buildSharePath, fillFreePlan, getSaveButton } from './support/saving';

const TITLE = 'Walnut side table';

test.describe('the 21st save', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await fillFreePlan(account);
    const product = await createDemoProduct({ title: TITLE });
    await openApp(buildSharePath(product.url));
    await getSaveButton(page).click();
    await expect(page.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  });

  test('continues after a purchase', async ({ page, account: { client } }) => {
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByRole('button', { name: new RegExp(TITLE) })).toBeVisible();
    expect((await getAccount({ client })).data).toMatchObject({ plan: 'pro', itemCount: 21 });
    expect(await page.evaluate(() => wishfallDev.billing.unfinishedPurchases)).toEqual([]);
  });

  test('stays blocked after a refused receipt', async ({ page, account: { client } }) => {
    await configureAppStore(page, { outcome: 'refused' });

    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByText(/your plan is still free/)).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByText(/Your free plan is full/)).toBeVisible();
    await expect(page.getByLabel('Title')).toHaveValue(TITLE);
    expect((await getAccount({ client })).data).toMatchObject({ plan: 'free', itemCount: 20 });
  });
});

test('Paywall opens the privacy policy from the server', async ({ page, context, openApp }) => {
  await openApp('/paywall');
  const popup = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Privacy' }).click();

  await expect((await popup).getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
});
