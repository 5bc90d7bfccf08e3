import { createUniqueEmail } from '../support/accounts';
import { describeVariants, expect, test } from '../support/screenshots';

describeVariants(() => {
  test('Sign-in', async ({ page, t, capture }) => {
    await page.goto('/');
    const submitButton = page.getByRole('button', { name: t('auth:signIn.submit') });
    await expect(submitButton).toBeVisible();
    await capture('sign-in');

    await page.getByLabel(t('auth:fields.email')).fill(createUniqueEmail());
    await page.getByLabel(t('auth:fields.password'), { exact: true }).fill('wrong password');
    await submitButton.click();
    await page.getByRole('button', { name: t('actions.retry') }).scrollIntoViewIfNeeded();
    await capture('sign-in-error');
  });

  test('Create account', async ({ page, t, capture }) => {
    await page.goto('/create-account');
    const submitButton = page.getByRole('button', { name: t('auth:createAccount.title') });
    await expect(submitButton).toBeVisible();
    await capture('create-account');

    await submitButton.click();
    await expect(page.getByText(t('auth:validation.emailRequired'))).toBeVisible();
    await capture('create-account-invalid');
  });

  test('Forgot password', async ({ page, t, capture }) => {
    await page.goto('/forgot-password');
    await page.getByRole('textbox', { name: t('auth:fields.email') }).fill(createUniqueEmail());
    await capture('forgot-password');

    await page.getByRole('button', { name: t('auth:forgotPassword.submit') }).click();
    await expect(page.getByText(t('auth:forgotPassword.sentTitle'))).toBeVisible();
    await capture('forgot-password-sent');
  });
});
