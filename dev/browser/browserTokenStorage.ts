import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/types';

import { DEV_STORAGE_KEYS } from '../storageKeys';

export const browserTokenStorage: TokenStorage = {
  getItem: (key) => AsyncStorage.getItem(DEV_STORAGE_KEYS[key]),
  setItem: (key, value) => AsyncStorage.setItem(DEV_STORAGE_KEYS[key], value),
  removeItem: (key) => AsyncStorage.removeItem(DEV_STORAGE_KEYS[key]),
};
