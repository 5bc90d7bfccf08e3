import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../platform';

const service = 'com.wishfall.app.session';

export const keychainTokenStorage: TokenStorage = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async write(refreshToken) {
    // A token restored from a backup onto a second phone would compete with this one's rotation.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('refreshToken', refreshToken, { service, accessible });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
