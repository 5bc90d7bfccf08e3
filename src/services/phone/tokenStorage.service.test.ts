import { keychainTokenStorage } from './tokenStorage.service';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  type Options = { service: string };
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }: Options) => credentialsByService.get(service) ?? false,
    setGenericPassword: async (username: string, password: string, { service }: Options) =>
      credentialsByService.set(service, { username, password }),
    resetGenericPassword: async ({ service }: Options) => credentialsByService.delete(service),
  };
});

test('reads the token that was written', async () => {
  await keychainTokenStorage.write('token-1');

  expect(await keychainTokenStorage.read()).toBe('token-1');
});

test('reads null after clear', async () => {
  await keychainTokenStorage.write('token-1');

  await keychainTokenStorage.clear();

  expect(await keychainTokenStorage.read()).toBeNull();
});
