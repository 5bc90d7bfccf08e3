import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from '../../src/services/platform';
import { REFRESH_TOKEN_KEY } from '../constants';

/** A browser has no keychain. */
export const unencryptedTokenStorage: TokenStorage = {
  read: () => AsyncStorage.getItem(REFRESH_TOKEN_KEY),
  write: refreshToken => AsyncStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
  clear: () => AsyncStorage.removeItem(REFRESH_TOKEN_KEY),
};
