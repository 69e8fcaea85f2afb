import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceLocation } from '@/services/location';
import { devicePhotoPicker } from '@/services/photos/devicePhotoPicker';
import { NativeTimePicker } from '@/services/time-picker/NativeTimePicker';
import { secureTokenStorage } from '@/services/tokenStorage';
import type { AppServices } from '@/services/types';

import { browserPhotoPicker } from './browser/browserPhotoPicker';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { browserTokenStorage } from './browser/browserTokenStorage';
import { FakeBanner } from './fakes/FakeBanner';
import { fakeBilling } from './fakes/fakeBilling';
import { fakeGoogleSignIn } from './fakes/fakeGoogleSignIn';
import { createFakePushGateway } from './fakes/fakePushGateway';
import { createFakeRewardAds } from './fakes/fakeRewardAds';
import { fakeSystemSettings } from './fakes/fakeSystemSettings';
import { DEV_STORAGE_KEYS } from './storageKeys';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';

/** The dev server runs on the machine that serves the bundle, unless the browser stores another address. */
function getApiUrl(): string {
  if (Platform.OS === 'web') {
    return localStorage.getItem(DEV_STORAGE_KEYS.apiUrl) ?? `http://${location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${API_PORT}`;
}

export function createDevServices(): AppServices {
  const apiUrl = getApiUrl();
  const platformServices =
    Platform.OS === 'web'
      ? { tokenStorage: browserTokenStorage, TimePicker: BrowserTimePicker, photos: browserPhotoPicker }
      : { tokenStorage: secureTokenStorage, TimePicker: NativeTimePicker, photos: devicePhotoPicker };

  return {
    ...platformServices,
    config: { apiUrl, appVersion: Constants.expoConfig?.version ?? 'unknown', contactEmail: 'support@example.com' },
    googleSignIn: fakeGoogleSignIn,
    pushGateway: createFakePushGateway(apiUrl),
    billing: fakeBilling,
    rewardAds: createFakeRewardAds(),
    bannerAds: { Banner: FakeBanner },
    crashReporter: { setUserId: () => undefined, reportError: (error) => console.error(error) },
    systemSettings: fakeSystemSettings,
    location: deviceLocation,
  };
}
