import type { Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../dev/constants';
import { createSession, getAccount, refreshSession } from '../src/api';
import { createUniqueEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

async function fillCredentials(page: Page, email: string, password: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

test('a new account stays signed in after a reload', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Create account' })).toBeVisible();
  await fillCredentials(page, createUniqueEmail(), DEMO_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Wishlist', exact: true })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Wishlist', exact: true })).toBeVisible();
});

test('a failed sign-in shows an inline error and a retry', async ({ page, account }) => {
  await page.goto('/');
  await fillCredentials(page, account.email, 'wrong password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('The email or password is incorrect.');

  await fillCredentials(page, account.email.toUpperCase(), account.password);
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Wishlist', exact: true })).toBeVisible();
});

test('an invalid access token is refreshed once', async ({ page, account, openApp }) => {
  const refreshUrls: string[] = [];
  page.on('requestfinished', request => {
    if (request.url().endsWith('/auth/refresh')) {
      refreshUrls.push(request.url());
    }
  });

  await openApp('/', { ...account, accessToken: 'expired' });

  await expect(page.getByText('0/20')).toBeVisible();
  expect(refreshUrls).toHaveLength(1);
});

test('signing out revokes the session and empties storage', async ({ page, account, openApp }) => {
  await openApp('/profile');
  await expect(page.getByText(account.email)).toBeVisible();
  const revocation = page.waitForResponse(/\/auth\/sign-out$/);

  await getButton(page, 'Sign out').click();

  await revocation;
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  const body = { refreshToken: account.refreshToken };
  await expect(refreshSession({ client: account.client, body })).rejects.toMatchObject({
    status: 401,
  });
});

test('a language switch applies at once and is stored', async ({ page, account, openApp }) => {
  await openApp('/profile');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Polski' }).click();

  await expect(getButton(page, 'Wyloguj się')).toBeVisible();
  await expect
    .poll(async () => (await getAccount({ client: account.client })).data.locale)
    .toBe('pl');
});

test('Export my data downloads the account as JSON', async ({ page, openApp }) => {
  await openApp('/profile');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  expect((await download).suggestedFilename()).toBe('wishfall.json');
});

test('a deleted account can no longer sign in', async ({ page, account, openApp }) => {
  const { client, email, password } = account;
  await openApp('/profile');

  await getButton(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, 'Delete permanently').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(createSession({ client, body: { email, password } })).rejects.toMatchObject({
    status: 401,
  });
});
