import type { Route } from '@playwright/test';

import { DEMO_EMAILS } from '../../dev/constants';
import { signInToSeededAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { describeVariants, expect, test } from '../support/screenshots';

const isAlertListUrl = (url: URL) => url.origin === API_URL && url.pathname === '/alerts';

describeVariants(() => {
  test('Notifications', async ({ page, context, openApp, t, capture }) => {
    await openApp('/notifications', await signInToSeededAccount(DEMO_EMAILS.demo));
    await expect(page.getByText(t('notifications:kinds.discount'))).toBeVisible();
    await capture('notifications');

    await context.setOffline(true);
    await expect(page.getByText(t('offline.banner')).last()).toBeVisible();
    await capture('notifications-offline');
  });

  test('Notifications without data', async ({ page, context, openApp, t, capture }) => {
    const pendingRoute = new Promise<Route>(resolve => page.route(isAlertListUrl, resolve));
    await openApp('/notifications');
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await capture('notifications-loading');

    await page.route(isAlertListUrl, route => route.abort());
    await (await pendingRoute).abort();
    await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
    await capture('notifications-error');

    await context.setOffline(true);
    await expect(page.getByText(t('offline.message'))).toBeVisible();
    await capture('notifications-offline-uncached');

    await page.unroute(isAlertListUrl);
    await context.setOffline(false);
    await expect(page.getByText(t('notifications:empty.title'))).toBeVisible();
    await capture('notifications-empty');
  });
});
