import type { Route } from '@playwright/test';

import { DEMO_EMAILS } from '../../dev/constants';
import { getAccount } from '../../src/api';
import { signInToSeededAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { describeVariants, expect, test } from '../support/screenshots';

describeVariants(() => {
  test('Profile', async ({ page, context, openApp, t, capture }) => {
    await openApp('/profile', await signInToSeededAccount(DEMO_EMAILS.demo));
    await expect(page.getByText(DEMO_EMAILS.demo)).toBeVisible();
    await capture('profile');

    await page.getByRole('button', { name: t('profile:language') }).click();
    await capture('profile-language');
    await page.getByRole('button', { name: t('actions.close') }).click();

    await page.getByRole('button', { name: t('profile:deletion.open') }).click();
    await page.getByLabel(t('auth:fields.password'), { exact: true }).click();
    await page.getByRole('button', { name: t('profile:deletion.confirm') }).click();
    await expect(page.getByText(t('auth:validation.passwordRequired'))).toBeVisible();
    await capture('profile-deletion');
    await page.getByRole('button', { name: t('actions.close') }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await context.setOffline(true);
    await expect(page.getByText(t('offline.banner')).last()).toBeVisible();
    await capture('profile-offline');
  });

  test('Profile on Pro with notifications denied', async ({
    page,
    account,
    openApp,
    t,
    capture,
  }) => {
    const { data } = await getAccount({ client: account.client });
    const proAccount = {
      ...data,
      email: 'aleksandra.wisniewska-kowalczyk@example.com',
      plan: 'pro',
      proExpiresAt: '2099-03-01T12:00:00Z',
      itemCount: 48,
      itemLimit: null,
    };
    await page.route(`${API_URL}/account`, route => route.fulfill({ json: proAccount }));
    await openApp();
    const profileButton = page.getByRole('button', { name: t('profile:title') });
    await expect(profileButton).toBeVisible();
    await page.evaluate(() => (wishfallDev.pushGateway.permission = 'denied'));

    await profileButton.click();
    await page.getByText(t('profile:notifications.denied.action')).scrollIntoViewIfNeeded();
    await capture('profile-pro');
  });

  test('Profile loading and error', async ({ page, openApp, t, capture }) => {
    const heldRoute = new Promise<Route>(resolve => page.route(`${API_URL}/account`, resolve));
    await openApp('/profile');
    await expect(page.getByRole('button', { name: t('profile:signOut') })).toBeVisible();
    await capture('profile-loading');

    await (await heldRoute).fulfill({ status: 500, json: {} });
    await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
    await capture('profile-error');
  });
});
