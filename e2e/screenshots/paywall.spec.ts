import { DEMO_EMAILS } from '../../dev/constants';
import { signInToSeededAccount } from '../support/accounts';
import { configureAppStore } from '../support/billing';
import { describeVariants, expect, test } from '../support/screenshots';

describeVariants(() => {
  test('Paywall at the limit', async ({ page, context, openApp, t, capture }) => {
    await openApp('/paywall', await signInToSeededAccount(DEMO_EMAILS.full));
    await expect(page.getByRole('radio', { name: t('paywall:plans.yearly') })).toBeChecked();
    await capture('paywall');

    await page.getByRole('button', { name: t('paywall:restore') }).click();
    await expect(page.getByText(t('paywall:outcomes.nothingToRestore'))).toBeVisible();
    await capture('paywall-nothing-to-restore');

    // None of these outcomes changes the shared account.
    for (const [outcome, message] of [
      ['cancelled', t('paywall:outcomes.cancelled')],
      ['refused', t('paywall:errors.purchase_refused')],
      ['pending', t('paywall:outcomes.pending')],
    ] as const) {
      await configureAppStore(page, { outcome });
      await page.getByRole('button', { name: t('paywall:continue') }).click();
      await expect(page.getByText(message)).toBeVisible();
      await capture(`paywall-${outcome}`);
    }

    await context.setOffline(true);
    await expect(page.getByText(t('offline.banner')).last()).toBeVisible();
    await capture('paywall-offline');
  });

  test('Paywall from Profile', async ({ page, openApp, t, capture }) => {
    await openApp('/profile');
    const goProButton = page.getByRole('button', { name: t('profile:plan.upgrade') });
    await expect(goProButton).toBeVisible();

    await configureAppStore(page, { isAvailable: false });
    await goProButton.click();
    await expect(page.getByText(t('paywall:unavailable.title'))).toBeVisible();
    await capture('paywall-unavailable');

    await configureAppStore(page, { isAvailable: true });
    await page.getByRole('button', { name: t('actions.retry') }).click();
    await page.getByRole('button', { name: t('paywall:continue') }).click();
    await expect(page.getByText(t('paywall:success'))).toBeVisible();
    await capture('paywall-success');

    await page.goto('/paywall');
    await expect(page.getByText(t('paywall:alreadyPro.title'))).toBeVisible();
    await capture('paywall-already-pro');
  });

  test('Paywall loading', async ({ page, openApp, t, capture }) => {
    await openApp('/profile');
    const goProButton = page.getByRole('button', { name: t('profile:plan.upgrade') });
    await expect(goProButton).toBeVisible();
    await page.evaluate(() => {
      wishfallDev.billing.products = () => new Promise(() => {});
    });

    await goProButton.click();
    await expect(page.getByText(t('paywall:title'))).toBeVisible();
    await capture('paywall-loading');
  });
});
