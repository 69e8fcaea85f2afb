import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createProductionServices } from '../createProductionServices';
import { createGoogleSignIn } from '../googleSignIn';

jest.mock('../crashReporter', () => ({ createSentryCrashReporter: jest.fn() }));
jest.mock('../googleSignIn', () => ({ createGoogleSignIn: jest.fn() }));
jest.mock('../time-picker/NativeTimePicker', () => ({}));
jest.mock('../pushGateway', () => ({}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.example.com/',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
    EXPO_PUBLIC_CONTACT_EMAIL: 'support@example.com',
  });
});

it("removes the API URL's trailing slash", () => {
  expect(createProductionServices().config.apiUrl).toBe('https://api.example.com');
});

it('names a missing setting', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(createProductionServices).toThrow('EXPO_PUBLIC_API_URL is not set');
});

it("uses the platform's Google client id", () => {
  createProductionServices();

  expect(createGoogleSignIn).toHaveBeenLastCalledWith(`${Platform.OS}-client`);
});

it('keeps a token in the secure store until it is removed', async () => {
  const { tokenStorage } = createProductionServices();

  await tokenStorage.setItem('sessionToken', 'token');
  expect(await tokenStorage.getItem('sessionToken')).toBe('token');

  await tokenStorage.removeItem('sessionToken');
  expect(await tokenStorage.getItem('sessionToken')).toBeNull();
});

it('opens the system settings', async () => {
  await createProductionServices().systemSettings.open();

  expect(openSettings).toHaveBeenCalled();
});

it('sells nothing without a billing vendor', async () => {
  const { billing } = createProductionServices();

  expect(await billing.getOffer()).toBeNull();
  expect(await billing.purchase()).toEqual({ type: 'unavailable' });
  expect(await billing.restore()).toEqual({ type: 'unavailable' });
});

it('grants no reward without an ad vendor', async () => {
  const { rewardAds } = createProductionServices();

  expect(await rewardAds.load('user-1')).toBe(false);
  expect(await rewardAds.show()).toEqual({ type: 'failed' });
});
