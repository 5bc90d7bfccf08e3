import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../src/App';
import type { PlatformServices } from '../src/services/platform';
import type { StoredSession } from '../src/services/session.service';
import { SESSION_KEY } from '../src/services/storageKeys';
import { createFakeServices, type FakeServices } from './fakeServices';
import { InMemoryServer } from './server';
import { issueTokens } from './server/auth';

interface RenderOptions {
  server?: InMemoryServer;
  services?: FakeServices & PlatformServices;
  /** A path of src/navigation/linking.ts, such as `items/item-1`. */
  path?: string;
  /** With false, the app starts from whatever the device has stored: by default, nothing. */
  signIn?: boolean;
}

async function storeSession({ state }: InMemoryServer, services: FakeServices): Promise<void> {
  const { accessToken, refreshToken } = issueTokens(state);
  const session: StoredSession = { email: state.account.email, accessToken };
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await services.tokenStorage.write(refreshToken);
}

/** Cold-starts the real app on fake services, and resolves when it hides the splash screen. */
export async function renderApp({
  server = new InMemoryServer(),
  services = createFakeServices(),
  path,
  signIn = true,
}: RenderOptions = {}) {
  axios.defaults.adapter = server.adapter;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `wishfall://${path}` : null);
  jest.mocked(BootSplash.hide).mockClear();
  if (signIn) {
    await storeSession(server, services);
  }

  render(<App services={services} />);
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());

  return { server, services, user: userEvent.setup() };
}
