import { DEMO_EMAILS } from '../../dev/constants';
import { createItem, listItems } from '../../src/api';
import { signInToSeededAccount } from '../support/accounts';
import { createDemoProduct, listDemoProducts } from '../support/demoStores';
import { API_URL } from '../support/environment';
import { describeVariants, expect, test } from '../support/screenshots';

const PREVIEWS_URL = `${API_URL}/previews`;

describeVariants(() => {
  test('Add item', async ({ page, context, openApp, t, capture }) => {
    const armchair = (await listDemoProducts()).find(({ slug }) => slug === 'armchair-fjord');
    await openApp('/add-item', await signInToSeededAccount(DEMO_EMAILS.demo));
    await expect(page.getByText(t('addItem:prompt.title'))).toBeVisible();
    await capture('add-item-empty');

    const previewRoute = new Promise<{ abort(): Promise<void> }>(resolve =>
      page.route(PREVIEWS_URL, resolve),
    );
    await page.getByLabel(t('addItem:link.label')).fill(armchair?.url ?? '');
    await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
    await capture('add-item-loading');

    await page.route(PREVIEWS_URL, route => route.abort());
    await (await previewRoute).abort();
    const retryButton = page.getByRole('button', { name: t('actions.retry') });
    await expect(retryButton).toBeVisible();
    await capture('add-item-error');

    await page.unroute(PREVIEWS_URL);
    await retryButton.click();
    await page.getByRole('checkbox').first().click();
    await expect(page.locator('img[src$="/detail.jpg"]')).toBeAttached();
    await capture('add-item');

    await context.setOffline(true);
    await expect(page.getByText(t('offline.banner')).last()).toBeVisible();
    await capture('add-item-offline');

    await page.getByRole('button', { name: t('actions.close') }).click();
    await expect(page.getByText(t('discard.title'))).toBeVisible();
    await capture('add-item-discard');
  });

  test('Add item without a readable page', async ({ page, openApp, t, capture }) => {
    const { url } = await createDemoProduct({ store: 'gigamarket' });
    await openApp('/add-item');
    const linkField = page.getByLabel(t('addItem:link.label'));
    await linkField.fill('armchair');
    await linkField.press('Enter');
    await expect(page.getByText(t('addItem:errors.invalid_url'))).toBeVisible();
    await capture('add-item-invalid-link');

    await linkField.fill(url);
    await expect(page.getByText(t('addItem:failure.blocked'))).toBeVisible();
    await capture('add-item-blocked');

    await page.getByLabel(t('addItem:fields.price'), { exact: true }).fill('4299');
    await page.getByRole('button', { name: t('addItem:save') }).click();
    await page.getByText(t('addItem:errors.currency_required')).scrollIntoViewIfNeeded();
    await capture('add-item-invalid');

    await page.getByRole('button', { name: t('addItem:fields.currency') }).click();
    await expect(page.getByRole('radio', { name: 'EUR' })).toBeVisible();
    await capture('add-item-currency');
  });

  test('Edit item', async ({ page, openApp, t, capture }) => {
    const demoAccount = await signInToSeededAccount(DEMO_EMAILS.demo);
    const [item] = (await listItems({ client: demoAccount.client })).data.items;
    await openApp(`/items/${item?.id}/edit`, demoAccount);
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await capture('edit-item');

    await page.getByLabel(t('addItem:fields.targetPrice')).fill('0');
    await page.getByRole('button', { name: t('actions.save'), exact: true }).click();
    await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
    await expect(page.getByText(t('addItem:validation.priceInvalid'))).toBeVisible();
    await capture('edit-item-invalid');
  });

  test('Edit item with a long title and no photo', async ({ page, account, openApp, capture }) => {
    const { url } = await createDemoProduct({ store: 'gigamarket' });
    const body = { url, title: 'Laptop'.repeat(50), savedPrice: '4299.99', currency: 'PLN' };
    const item = (await createItem({ client: account.client, body })).data;
    await openApp(`/items/${item.id}/edit`);
    await expect(page.getByRole('button', { name: ': PLN' })).toBeVisible();
    await capture('edit-item-link-only');
  });
});
