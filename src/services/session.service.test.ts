import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { unencryptedTokenStorage as tokenStorage } from '../../dev/services/tokenStorage';
import { InMemoryServer } from '../../test/server';
import { countUsage, getAccount } from '../api';
import { configureHttpClient } from './http.service';
import { SessionService } from './session.service';
import { SESSION_KEY } from './storageKeys';

const EMAIL = 'owner@example.com';
const CREDENTIALS = { email: EMAIL, password: 'correct horse' };
const SIGNED_IN = { status: 'signedIn', email: EMAIL };
const EXPIRED = { status: 'signedOut', expiredEmail: EMAIL };

let server: InMemoryServer;
let session: SessionService;

async function restoreSession(): Promise<SessionService> {
  const restoredSession = new SessionService(tokenStorage);
  configureHttpClient('https://api.test', restoredSession);
  await restoredSession.restore();
  return restoredSession;
}

function countRefreshes(): number {
  return server.getRequests('POST', '/auth/refresh').length;
}

beforeEach(async () => {
  server = new InMemoryServer();
  axios.defaults.adapter = server.adapter;
  session = await restoreSession();
  await session.signIn(CREDENTIALS);
});

describe('requests', () => {
  test('time out after 15 seconds', async () => {
    expect((await getAccount()).config.timeout).toBe(15_000);
  });

  test('to a route without authentication carry no access token', async () => {
    await countUsage({ body: { counter: 'app_opened' } });

    expect(server.getRequests('POST', '/statistics')[0]).toHaveProperty('authorization', undefined);
  });

  test("reject with the server's error code and status", async () => {
    server.fail('GET', '/account', { status: 429, code: 'rate_limited' });

    await expect(getAccount()).rejects.toMatchObject({ code: 'rate_limited', status: 429 });
  });
});

describe('with an expired access token', () => {
  beforeEach(() => {
    server.state.accessToken = null;
  });

  test('concurrent requests share one refresh', async () => {
    const responses = await Promise.all([getAccount(), getAccount(), getAccount()]);

    expect(responses.map(({ data }) => data.email)).toEqual([EMAIL, EMAIL, EMAIL]);
    expect(countRefreshes()).toBe(1);
  });

  test('a 401 that arrives after the refresh reuses its token', async () => {
    const expiredToken = session.getAccessToken() ?? '';
    await getAccount();

    expect(await session.renewAccessToken(expiredToken)).toBe(server.state.accessToken);
    expect(countRefreshes()).toBe(1);
  });

  test('the rotated refresh token is stored', async () => {
    await getAccount();

    expect(await tokenStorage.read()).toBe(server.state.refreshTokens[0]);
  });

  test('a rejected refresh token ends the session', async () => {
    server.state.refreshTokens = [];

    await expect(getAccount()).rejects.toMatchObject({ code: 'session_expired' });

    expect(session.getState()).toEqual(EXPIRED);
  });

  test('a second 401 ends the session without another refresh', async () => {
    server.fail('GET', '/account', { status: 401, code: 'unauthorized' });

    await expect(getAccount()).rejects.toMatchObject({ status: 401 });

    expect(session.getState()).toEqual(EXPIRED);
    expect(countRefreshes()).toBe(1);
  });

  test.each([
    ['network_error', 'network_error'],
    ['timeout', 'timeout'],
    ['lost_response', 'network_error'],
    [{ status: 503, code: 'service_unavailable' }, 'service_unavailable'],
  ] as const)('the session survives a refresh that fails with %j', async (failure, code) => {
    const recover = server.fail('POST', '/auth/refresh', failure);
    await expect(getAccount()).rejects.toMatchObject({ code });
    recover();

    expect((await getAccount()).data.email).toBe(EMAIL);
    expect(session.getState()).toEqual(SIGNED_IN);
  });

  test('a refresh that finishes after sign-out stores no token', async () => {
    const resume = server.delay('POST', '/auth/refresh');
    server.fail('POST', '/auth/sign-out', 'network_error');
    const request = getAccount();
    await waitFor(() => expect(countRefreshes()).toBe(1));

    await session.signOut();
    resume();

    await expect(request).rejects.toMatchObject({ code: 'session_expired' });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

test("a previous session's request is not repeated in the next session", async () => {
  const resume = server.delay('GET', '/account');
  const request = getAccount();
  await session.signOut();
  await session.signIn(CREDENTIALS);

  resume();

  await expect(request).rejects.toMatchObject({ code: 'session_expired' });
  expect(session.getState()).toEqual(SIGNED_IN);
});

describe('signOut', () => {
  test('revokes the refresh token', async () => {
    await session.signOut();

    expect(server.state.refreshTokens).toEqual([]);
  });

  test('deletes both tokens when the server is unreachable', async () => {
    server.fail('POST', '/auth/sign-out', 'network_error');

    await session.signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('restore', () => {
  test('signs in without a request', async () => {
    server.requests.length = 0;

    expect((await restoreSession()).getState()).toEqual(SIGNED_IN);
    expect(server.requests).toEqual([]);
  });

  test('ignores a refresh token that outlived an uninstall', async () => {
    await AsyncStorage.removeItem(SESSION_KEY);

    expect((await restoreSession()).getState()).toEqual({ status: 'signedOut' });
  });

  test('treats corrupt storage as signed out', async () => {
    await AsyncStorage.setItem(SESSION_KEY, '{');

    expect((await restoreSession()).getState()).toEqual({ status: 'signedOut' });
  });
});
