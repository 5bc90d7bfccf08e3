import { keychainTokenStorage } from './tokenStorage.service';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }: { service: string }) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: async (
      username: string,
      password: string,
      { service }: { service: string },
    ) => credentialsByService.set(service, { username, password }),
    resetGenericPassword: async ({ service }: { service: string }) =>
      credentialsByService.delete(service),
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
