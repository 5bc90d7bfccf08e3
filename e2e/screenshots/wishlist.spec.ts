import { DEMO_EMAILS } from '../../dev/constants';
import { createCollection, createItem, markItemBought } from '../../src/api';
import { signInToSeededAccount } from '../support/accounts';
import { createDemoProduct } from '../support/demoStores';
import { API_URL } from '../support/environment';
import { describeVariants, expect, test } from '../support/screenshots';

const LONG_TITLE =
  'Höhenverstellbarerschreibtischaufsatz mit Tastaturablage und Kabelführung, Eiche massiv';
const LONG_COLLECTION_NAME = 'Everything for the new flat that we still have to agree on';

describeVariants(() => {
  test('Wishlist, Collections and Bought', async ({ page, context, openApp, t, capture }) => {
    const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
    const firstPrice = page.getByText(/zł/).first();
    const closeSheet = async () => {
      await pressButton(t('actions.close'));
      await expect(page.getByRole('dialog')).toBeHidden();
    };

    await openApp('/', await signInToSeededAccount(DEMO_EMAILS.demo));
    await expect(firstPrice).toBeVisible();
    await expect(page.getByRole('meter')).toBeVisible();
    await capture('wishlist');

    await pressButton(t('wishlist:sort.title'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture('wishlist-sort');
    await closeSheet();

    await page.getByRole('searchbox').fill('grand piano');
    await expect(page.getByText(t('wishlist:noMatches.title'))).toBeVisible();
    await capture('wishlist-no-matches');
    await pressButton(t('wishlist:showAll'));

    await context.setOffline(true);
    await expect(firstPrice).toBeVisible();
    await expect(page.getByText(t('offline.banner'))).toBeVisible();
    await capture('wishlist-offline');
    await context.setOffline(false);

    await pressButton(t('collections:title'));
    const menuButton = page.getByRole('button', {
      name: t('collections:actionsFor', { name: 'Home' }),
    });
    await expect(menuButton).toBeEnabled();
    await capture('collections');

    await menuButton.click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture('collections-menu');
    await pressButton(t('actions.delete'));
    await expect(page.getByText(t('collections:delete.message'))).toBeVisible();
    await capture('collections-delete');
    await pressButton(t('actions.cancel'));

    await pressButton(t('collections:new'));
    await pressButton(t('actions.create'));
    await expect(page.getByText(t('collections:name.required'))).toBeVisible();
    await capture('collections-new-invalid');
    await closeSheet();

    await pressButton(t('wishlist:bought.title'));
    await expect(page.getByText(t('wishlist:bought.limitNote', { limit: 20 }))).toBeVisible();
    await capture('bought');
  });

  test('Empty Wishlist, Collections and Bought', async ({ page, openApp, t, capture }) => {
    await openApp();
    await expect(page.getByText(t('wishlist:empty.title'))).toBeVisible();
    await expect(page.getByText('0/20')).toBeVisible();
    await capture('wishlist-empty');

    await page.goto('/collections');
    await expect(page.getByText(t('collections:empty.title'))).toBeVisible();
    await capture('collections-empty');

    await page.getByRole('button', { name: t('wishlist:bought.title') }).click();
    await expect(page.getByText(t('wishlist:bought.empty.title'))).toBeVisible();
    await capture('bought-empty');
  });

  test('Wishlist while loading and after a failure', async ({ page, openApp, t, capture }) => {
    let failRequests = () => {};
    const failureSignal = new Promise<void>(resolve => (failRequests = resolve));
    await page.route(`${API_URL}/items?*`, route => failureSignal.then(() => route.abort()));
    await openApp('/', await signInToSeededAccount(DEMO_EMAILS.demo));
    await expect(page.getByRole('meter')).toBeVisible();
    await capture('wishlist-loading');

    failRequests();
    await expect(page.getByText(t('loadError.title'))).toBeVisible();
    await capture('wishlist-error');
  });

  test('Long text and missing photos', async ({ page, account, openApp, t, capture }) => {
    const { client } = account;
    const saveItem = async (url: string) =>
      (await createItem({ client, body: { url, title: LONG_TITLE } })).data;
    await createCollection({ client, body: { name: LONG_COLLECTION_NAME } });
    await saveItem((await createDemoProduct({ price: 1234567.89 })).url);
    await saveItem((await createDemoProduct({ hasPhoto: false, inStock: false })).url);
    for (const hasPhoto of [true, false]) {
      const { id } = await saveItem((await createDemoProduct({ hasPhoto })).url);
      await markItemBought({ client, path: { item_id: id } });
    }

    await openApp();
    await expect(page.getByText(LONG_TITLE)).toHaveCount(2);
    await capture('wishlist-long-text');

    await page.getByRole('button', { name: t('collections:title') }).click();
    await expect(page.getByText(t('collections:itemCount', { count: 0 }))).toBeVisible();
    await capture('collections-long-text');

    await page.getByRole('button', { name: t('wishlist:bought.title') }).click();
    await page
      .getByLabel(t('wishlist:bought.restoreItem', { title: LONG_TITLE }))
      .first()
      .click();
    await expect(page.getByText(t('wishlist:bought.restored'))).toBeVisible();
    await capture('bought-restored');
  });
});
