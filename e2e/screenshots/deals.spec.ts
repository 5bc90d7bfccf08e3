import type { PageDealCard } from '../../src/api';
import { DEMO_EMAILS } from '../../dev/constants';
import { signInToSeededAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { followStores } from '../support/followedStores';
import { describeVariants, expect, test } from '../support/screenshots';

const LONG_TITLE = 'Ergonomischer Schreibtischstuhl mit Kopfstütze, '.repeat(6);

describeVariants(() => {
  test('Deals', async ({ page, openApp, t, capture }) => {
    await openApp('/deals', await signInToSeededAccount(DEMO_EMAILS.demo));
    await expect(page.getByTestId('pick-card').first()).toBeVisible();
    // A photo beside the viewport loads only once it has been scrolled into view.
    for (const card of (await page.getByTestId('pick-card').all()).reverse()) {
      await card.evaluate(element =>
        element.scrollIntoView({ block: 'nearest', inline: 'center' }),
      );
    }
    await capture('deals');

    await page.getByTestId('pick-card').first().getByRole('button', { name: '%' }).click();
    const closeButton = page.getByRole('button', { name: t('deals:explanation.close') });
    await expect(closeButton).toBeVisible();
    await capture('deals-explanation');
    await closeButton.click();
    await expect(closeButton).toBeHidden();

    await page.getByTestId('feed-card').nth(4).scrollIntoViewIfNeeded();
    await capture('deals-feed');

    await page.context().setOffline(true);
    await expect(page.getByText(t('offline.banner'))).toBeVisible();
    await capture('deals-offline');
  });

  test('Deals without stores, and Stores', async ({ page, openApp, t, capture }) => {
    const pressButton = (name: string) => page.getByRole('button', { name }).click();
    await openApp('/deals');
    await expect(page.getByText(t('deals:empty.noStores.title'))).toBeVisible();
    await capture('deals-empty');

    await pressButton(t('deals:empty.noStores.action'));
    await pressButton(t('deals:stores.followStore', { store: 'Domowo' }));
    await pressButton(t('deals:stores.followStore', { store: 'Zelenyi Dim' }));
    await pressButton(t('deals:stores.hideStore', { store: 'Trampki' }));
    await capture('stores');

    await page.context().setOffline(true);
    await expect(page.getByText(t('offline.banner')).last()).toBeVisible();
    await capture('stores-offline');
  });

  test('Deals loading, failing and long', async ({ page, account, openApp, t, capture }) => {
    await followStores(account, 'Mandry');
    let failRequests = () => {};
    const failure = new Promise<void>(resolve => (failRequests = resolve));
    await page.route(`${API_URL}/deals{,/picks}`, async route => {
      await failure;
      await route.fulfill({ status: 500, json: { code: 'internal_error' } });
    });
    await openApp('/deals');
    await expect(page.getByRole('heading', { name: t('deals:title') })).toBeVisible();
    await capture('deals-loading');

    failRequests();
    const retryButton = page.getByRole('button', { name: t('actions.retry') });
    await expect(retryButton).toBeVisible();
    await capture('deals-error');

    await page.route(`${API_URL}/deals`, async route => {
      const response = await route.fetch();
      const feed: PageDealCard = await response.json();
      const items = feed.items.map(deal => ({ ...deal, title: LONG_TITLE, photo: null }));
      await route.fulfill({ response, json: { ...feed, items } });
    });
    await retryButton.click();
    await expect(page.getByTestId('feed-card').first()).toBeVisible();
    await capture('deals-long-text');
  });
});
