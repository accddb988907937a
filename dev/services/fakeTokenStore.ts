import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/services/tokenStore/types';

const KEY = 'dev.sessionToken';

export const fakeTokenStore: TokenStore = {
  loadToken: () => AsyncStorage.getItem(KEY),
  saveToken: (token) => AsyncStorage.setItem(KEY, token),
  deleteToken: () => AsyncStorage.removeItem(KEY),
};
