import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

// iOS can launch the app while the phone is locked, and a session must not move to another phone with a backup.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
