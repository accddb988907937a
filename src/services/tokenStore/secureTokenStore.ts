import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import type { TokenStore } from './types';

const KEY = 'sessionToken';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** iOS can start the app while the phone is locked, and the keychain refuses the read until it is unlocked. */
async function loadToken(): Promise<string | null> {
  try {
    return await SecureStore.getItemAsync(KEY, OPTIONS);
  } catch {
    if (AppState.currentState !== 'active') await waitForForeground();
    return SecureStore.getItemAsync(KEY, OPTIONS);
  }
}

export const secureTokenStore: TokenStore = {
  loadToken,
  saveToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
