import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DEMO_PASSWORD, REFRESH_TOKEN_KEY } from '../../dev/constants';
import { createAccount, createSession, type Locale, type SessionTokens } from '../../src/api';
import { createClient, type Client } from '../../src/api/client';
import { SESSION_KEY } from '../../src/services/storageKeys';
import { API_URL } from './environment';

export interface TestAccount extends SessionTokens {
  email: string;
  password: string;
  /** Pass to a generated function to call the API as this user: `getAccount({ client })`. */
  client: Client;
}

function createApiClient(accessToken?: string): Client {
  return createClient({ baseURL: API_URL, auth: accessToken, throwOnError: true, proxy: false });
}

export function createUniqueEmail(): string {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createTestAccount(locale: Locale = 'en'): Promise<TestAccount> {
  const credentials = { email: createUniqueEmail(), password: DEMO_PASSWORD };
  const body = { ...credentials, locale };
  const { data } = await createAccount({ client: createApiClient(), body });
  return { ...credentials, ...data, client: createApiClient(data.accessToken) };
}

/** Seeded accounts are shared by all tests, which therefore must not change them. */
export async function signInToSeededAccount(email: string): Promise<TestAccount> {
  const credentials = { email, password: DEMO_PASSWORD };
  const { data } = await createSession({ client: createApiClient(), body: credentials });
  return { ...credentials, ...data, client: createApiClient(data.accessToken) };
}

/** Writes the session into the app's storage once, so that a later sign-out survives a reload. */
export async function storeSession(page: Page, account: TestAccount): Promise<void> {
  const { email, accessToken, refreshToken } = account;
  await page.goto('/preview.css');
  await page.evaluate(entries => Object.assign(localStorage, entries), {
    [SESSION_KEY]: JSON.stringify({ email, accessToken }),
    [REFRESH_TOKEN_KEY]: refreshToken,
  });
}
