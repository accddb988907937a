import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const KEY = 'sessionToken';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  loadToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
  saveToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
