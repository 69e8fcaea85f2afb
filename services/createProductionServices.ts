import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';

import { createSentryCrashReporter } from './crashReporter';
import { createGoogleSignIn } from './googleSignIn';
import { deviceLocation } from './location';
import { devicePhotoPicker } from './photos/devicePhotoPicker';
import { devicePushGateway } from './pushGateway';
import { deviceSystemSettings } from './systemSettings';
import { NativeTimePicker } from './time-picker/NativeTimePicker';
import { secureTokenStorage } from './tokenStorage';
import type { AppServices } from './types';
import { unavailableBannerAds, unavailableBilling, unavailableRewardAds } from './unavailableVendors';

// The bundler inlines only a literal `process.env.EXPO_PUBLIC_*` expression, so the caller passes the value.
function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. See .env.example.`);
  return value;
}

function getGoogleClientId(): string {
  return Platform.OS === 'ios'
    ? requireSetting('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID)
    : requireSetting('EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID);
}

export function createProductionServices(): AppServices {
  const appVersion = nativeApplicationVersion ?? 'unknown';
  return {
    crashReporter: createSentryCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN, appVersion }),
    config: {
      apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, ''),
      contactEmail: requireSetting('EXPO_PUBLIC_CONTACT_EMAIL', process.env.EXPO_PUBLIC_CONTACT_EMAIL),
      appVersion,
    },
    googleSignIn: createGoogleSignIn(getGoogleClientId()),
    tokenStorage: secureTokenStorage,
    pushGateway: devicePushGateway,
    billing: unavailableBilling,
    rewardAds: unavailableRewardAds,
    bannerAds: unavailableBannerAds,
    TimePicker: NativeTimePicker,
    systemSettings: deviceSystemSettings,
    location: deviceLocation,
    photos: devicePhotoPicker,
  };
}
