import type { AppServices } from '@/services/types';
import { unavailableBannerAds, unavailableBilling, unavailableRewardAds } from '@/services/unavailableVendors';

/** Inert services for component and store tests. A test overrides the ones that it is about. */
export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  const tokens = new Map<string, string>();
  return {
    config: { apiUrl: 'http://127.0.0.1:9', appVersion: '1.0.0', contactEmail: 'support@aiteru.example' },
    googleSignIn: { signIn: async () => ({ type: 'cancelled' }) },
    tokenStorage: {
      getItem: async (key) => tokens.get(key) ?? null,
      setItem: async (key, value) => void tokens.set(key, value),
      removeItem: async (key) => void tokens.delete(key),
    },
    pushGateway: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'granted',
      register: async () => 'push-token',
      onReceive: () => () => {},
    },
    billing: unavailableBilling,
    rewardAds: unavailableRewardAds,
    bannerAds: unavailableBannerAds,
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    TimePicker: () => null,
    systemSettings: { open: jest.fn(async () => {}) },
    location: { getLocation: async () => ({ type: 'denied' }) },
    photos: {
      pickPhoto: async () => ({ type: 'cancelled' }),
      getPreviewUri: (photo) => photo.uri,
      createUploadBody: async () => new FormData(),
      deletePhoto: jest.fn(async () => {}),
    },
    ...overrides,
  };
}
