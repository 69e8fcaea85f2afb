import type { Browser, Locator } from '@playwright/test';

import type { DevSettings } from '@/dev/devSettings';
import { DEV_STORAGE_KEYS } from '@/dev/storageKeys';
import type { Language } from '@/lib/i18n';

import { startNetworkProxy } from './networkProxy';
import { createJpeg } from './photos';
import type { Member } from './serverClient';

export const SCREEN_SIZES = { 390: { width: 390, height: 844 }, 320: { width: 320, height: 568 } };

const APP_SETTINGS_KEY = 'aiteru.settings';
const APP_USER_KEY = 'aiteru.user';
const LOCALES = { en: 'en-US', ja: 'ja-JP' };

export interface PhoneOptions {
  /** The route to open. The default is the list. */
  path?: string;
  /** Without one, the phone is a guest. */
  member?: Member;
  /** The phone's system language. */
  language?: Language;
  /** Overrides the app's stored settings. By default the first-launch screen has been seen. */
  settings?: { hasSeenWelcome?: boolean; sortMode?: string };
  devSettings?: Partial<DevSettings>;
  /** Without one, the location permission is refused. */
  location?: { latitude: number; longitude: number };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

function createStorageItems(apiUrl: string, { member, settings, devSettings = {} }: PhoneOptions) {
  const appSettings = { hasSeenWelcome: true, language: 'system', appearance: 'system', ...settings };
  return [
    { name: APP_SETTINGS_KEY, value: JSON.stringify({ state: appSettings, version: 1 }) },
    { name: DEV_STORAGE_KEYS.settings, value: JSON.stringify({ state: devSettings, version: 0 }) },
    { name: DEV_STORAGE_KEYS.apiUrl, value: apiUrl },
    // Without the stored user, the app would be a guest until its first request has answered.
    { name: APP_USER_KEY, value: JSON.stringify({ state: { user: member?.user ?? null }, version: 1 }) },
    ...(member ? [{ name: DEV_STORAGE_KEYS.sessionToken, value: member.token }] : []),
  ];
}

/** A browser context with its own storage and its own connection to the server. */
export async function createPhone(browser: Browser, serverUrl: string, options: PhoneOptions) {
  const appUrl = new URL(process.env.E2E_APP_URL ?? '').origin;
  const proxy = await startNetworkProxy(serverUrl);
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: SCREEN_SIZES[390],
    locale: LOCALES[options.language ?? 'en'],
    // A zone other than Japan's exposes any time that the app formats in the phone's zone.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    geolocation: options.location,
    // Chromium treats a page that `goOffline` has served as public, and would ask before it reaches the test server.
    permissions: ['local-network-access', ...(options.location ? ['geolocation'] : [])],
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage: createStorageItems(proxy.url, options) }] },
  });
  const page = await context.newPage();
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));

  return {
    page,
    uncaughtErrors,
    /** Turns the network off. `page.reload()` still works, as an installed app still starts. */
    async goOffline() {
      await context.route(`${appUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
      await context.setOffline(true);
      proxy.disconnect();
    },
    async goOnline() {
      proxy.reconnect();
      await context.setOffline(false);
    },
    /** Presses a control that opens the camera or the photo library, and picks `content` or a generated JPEG. */
    async pickPhoto(control: Locator, content?: Buffer) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
      await fileChooser.setFiles({
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        buffer: content ?? (await createJpeg()),
      });
    },
    /** Presses a row of a stand-in's sheet, such as "Mio", "Allow" or "Watch to the end". */
    pressSheetButton: (name: string) =>
      page.getByTestId('dev-sheet').getByRole('button', { name, exact: true }).click(),
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
      proxy.close();
    },
  };
}
