import path from 'node:path';

import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { REPOSITORY_DIRECTORY } from '@/dev/scripts/checkPrerequisites';
import { colorsByScheme, type ColorScheme } from '@/lib/colors';
import { createI18n, type Language } from '@/lib/i18n';

import { expect, test, type OpenPhone } from './fixtures';
import { SCREEN_SIZES } from './phone';
import type { ServerClient } from './serverClient';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const MAX_SCREENSHOT_ATTEMPTS = 4;

/** The status bar and the home indicator of a phone of each width. */
const SAFE_AREA_INSETS = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** The options of a scene that creates all of its own data. */
export const WITHOUT_SAMPLE_DATA = { hasSampleData: false };

/** VARIANT, such as "ja-dark" or "320", narrows each dimension of which it names a value. */
function selectVariants<Value extends string | number>(values: Value[]) {
  const requestedValues = process.env.VARIANT?.split(/[-,]/) ?? [];
  const selectedValues = values.filter((value) => requestedValues.includes(String(value)));
  return selectedValues.length > 0 ? selectedValues : values;
}

const languages = selectVariants<Language>(['en', 'ja']);
const colorSchemes = selectVariants<ColorScheme>(['light', 'dark']);
const widths = selectVariants<keyof typeof SCREEN_SIZES>([390, 320]);

interface SceneContext {
  server: ServerClient;
  /** Opens a phone whose system language is the scene's. */
  openPhone: OpenPhone;
  t: TFunction;
  language: Language;
  /**
   * Saves the page in each colour scheme and width as screenshots/<scene>[-<state>].<variant>.png. `subject` is
   * scrolled into view at each width.
   */
  captureScreen: (page: Page, state?: string, subject?: Locator) => Promise<void>;
}

/** Repeats the screenshot until two in a row are equal, or up to a limit while something keeps animating. */
async function saveStableScreenshot(page: Page, filePath: string) {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete),
  );
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/** Chromium drops the change event if a render reads the media query first, so the switch may have to be repeated. */
async function switchColorScheme(page: Page, colorScheme: ColorScheme) {
  const { background } = colorsByScheme[colorScheme];
  const channels = [1, 3, 5].map((offset) => parseInt(background.slice(offset, offset + 2), 16));
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'light' ? 'dark' : 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels.join(', ')})`, { timeout: 2000 });
  }).toPass();
}

async function captureVariants(page: Page, name: string, language: Language, subject?: Locator) {
  const session = await page.context().newCDPSession(page);
  async function emulateScreen(width: keyof typeof SCREEN_SIZES) {
    await page.setViewportSize(SCREEN_SIZES[width]);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[width] });
  }

  for (const width of widths) {
    await emulateScreen(width);
    await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    for (const colorScheme of colorSchemes) {
      await switchColorScheme(page, colorScheme);
      await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.${language}-${colorScheme}-${width}.png`));
    }
  }
  await emulateScreen(390);
}

/** Declares a scene. It runs once per language on its own server; scheme and width change without a page load. */
export function defineScene(
  name: string,
  runScene: (context: SceneContext) => Promise<void>,
  { hasSampleData = true } = {},
) {
  const sceneTest = test.extend({ hasSampleData });
  for (const language of languages) {
    sceneTest(`${name} (${language})`, ({ server, openPhone }) =>
      runScene({
        server,
        openPhone: (options) => openPhone({ language, ...options }),
        t: createI18n(language).t,
        language,
        captureScreen: (page, state, subject) =>
          captureVariants(page, state ? `${name}-${state}` : name, language, subject),
      }),
    );
  }
}
