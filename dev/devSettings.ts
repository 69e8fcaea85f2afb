import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PermissionState } from '@/services/types';

import { DEV_STORAGE_KEYS } from './storageKeys';

/** The persisted state of the fake phone, store and ad vendor. */
export interface DevSettings {
  pushPermission: PermissionState;
  pushToken: string | null;
  deliveredPushKeys: string[];
  isStoreAvailable: boolean;
  receipt: string | null;
  hasAdVendor: boolean;
  hasRewardAd: boolean;
  hasBannerAd: boolean;
}

const DEFAULT_SETTINGS: DevSettings = {
  pushPermission: 'undetermined',
  pushToken: null,
  deliveredPushKeys: [],
  isStoreAvailable: true,
  receipt: null,
  hasAdVendor: true,
  hasRewardAd: true,
  hasBannerAd: true,
};

export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_SETTINGS, { name: DEV_STORAGE_KEYS.settings, storage: createJSONStorage(() => AsyncStorage) }),
);

export async function loadDevSettings(): Promise<DevSettings> {
  if (!useDevSettings.persist.hasHydrated()) {
    await useDevSettings.persist.rehydrate();
  }
  return useDevSettings.getState();
}
