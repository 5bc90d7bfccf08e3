import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../test/appState';
import { buildAccount } from '../test/factories';
import { buildItem } from '../test/itemFactories';
import { setOffline } from '../test/network';
import { renderApp } from '../test/renderApp';
import { InMemoryServer } from '../test/server';
import { QUERY_CACHE_KEY } from './services/storageKeys';

function createServerWithItem(title: string): InMemoryServer {
  const server = new InMemoryServer();
  server.state.items = [buildItem({ title })];
  return server;
}

async function waitUntilPersisted(text: string): Promise<void> {
  await waitFor(async () => expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toContain(text));
}

/** Runs the app until `text` is in the offline cache, and then closes it. */
async function runAppUntilPersisted(server: InMemoryServer, text: string): Promise<void> {
  await renderApp({ server });
  await waitUntilPersisted(text);
  screen.unmount();
}

describe('offline', () => {
  test('a cold start shows the cached wishlist under the banner', async () => {
    const server = createServerWithItem('Pendant lamp');
    await runAppUntilPersisted(server, 'Pendant lamp');
    server.fail('GET', '/items', 'network_error');
    await setOffline(true);

    await renderApp({ server, signIn: false });

    expect(await screen.findByText('Pendant lamp')).toBeOnTheScreen();
    expect(screen.getByText('Offline · showing your saved lists')).toBeOnTheScreen();
  });

  test('a list that was never opened is readable', async () => {
    const server = new InMemoryServer();
    server.state.items = [buildItem({ title: 'Red orchid', status: 'bought' })];
    await runAppUntilPersisted(server, 'Red orchid');
    await setOffline(true);

    await renderApp({ server, signIn: false, path: 'bought' });

    expect(await screen.findByText('Red orchid')).toBeOnTheScreen();
  });

  test('cached data outlasts repeated launches with an unreachable server', async () => {
    const server = createServerWithItem('Pendant lamp');
    await runAppUntilPersisted(server, 'Pendant lamp');
    server.fail('GET', '/items', 'timeout');
    await runAppUntilPersisted(server, '"errorUpdateCount":1');

    await renderApp({ server, signIn: false });

    expect(await screen.findByText('Pendant lamp')).toBeOnTheScreen();
  });

  test("another user's cache is not restored", async () => {
    await runAppUntilPersisted(createServerWithItem('Pendant lamp'), 'Pendant lamp');
    const server = new InMemoryServer();
    server.state.account = buildAccount({ email: 'other@example.com' });
    await setOffline(true);

    await renderApp({ server });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  test('NetInfo probes no host', async () => {
    await renderApp();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });
});

test.each([
  ['reconnecting', () => setOffline(true).then(() => setOffline(false))],
  ['returning to the foreground', () => setAppState('background', 'active')],
])('%s refreshes the data', async (_description, trigger) => {
  const { server } = await renderApp({ server: createServerWithItem('Pendant lamp') });
  await screen.findByText('Pendant lamp');
  server.state.items = [buildItem({ title: 'Oak stool' })];

  await trigger();

  expect(await screen.findByText('Oak stool')).toBeOnTheScreen();
});

describe('session', () => {
  test('signing out leaves nothing in storage', async () => {
    const { user } = await renderApp({ path: 'profile' });
    await waitUntilPersisted('owner@example.com');

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  test('a revoked session returns to Sign-in with an inline error and the email', async () => {
    const { server } = await renderApp();
    await screen.findByText('Start your wishlist');
    Object.assign(server.state, { accessToken: null, refreshTokens: [] });

    await setAppState('background', 'active');

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('owner@example.com');
  });
});

describe('usage statistics', () => {
  test('are not sent without the opt-in', async () => {
    const { server } = await renderApp({ path: 'profile' });
    await screen.findByText('owner@example.com');

    await setAppState('background', 'active');

    expect(server.getRequests('POST', '/statistics')).toEqual([]);
  });

  test('hold only the counter after the opt-in', async () => {
    const { server, user } = await renderApp({ path: 'profile' });
    await user.press(await screen.findByRole('switch', { name: 'Anonymous usage statistics' }));
    await waitFor(() => expect(server.state.account.statsOptIn).toBe(true));

    await setAppState('inactive', 'active', 'background', 'active');

    expect(server.getRequests('POST', '/statistics')).toEqual([
      { method: 'POST', url: '/statistics', path: {}, query: {}, body: { counter: 'app_opened' } },
    ]);
  });
});

test('a render error shows the recovery screen, whose retry restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { server, user } = await renderApp({ path: 'profile' });
  await screen.findByText('owner@example.com');
  Object.assign(server.state.account, { email: { isMalformed: true } });
  await setAppState('background', 'active');
  await screen.findByText('Something went wrong');
  server.state.account = buildAccount();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('owner@example.com')).toBeOnTheScreen();
  consoleError.mockRestore();
});
