import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/lib/i18n';
import { SORT_MODES } from '@/lib/restAreaOrder';

import { createPersistOptions, type PersistedStore } from './persistence';

const settingsSchema = v.object({
  hasSeenWelcome: v.optional(v.boolean(), false),
  language: v.optional(v.picklist(['system', 'en', 'ja']), 'system'),
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  sortMode: v.optional(v.picklist(SORT_MODES), 'featured'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type SettingsStore = PersistedStore<Settings>;

export function resolveLanguage(setting: Settings['language']): Language {
  if (setting !== 'system') return setting;
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}

/** Preferences of the device, which outlast a sign-out. */
export function createSettingsStore(): SettingsStore {
  return createStore<Settings>()(
    persist(
      () => v.parse(settingsSchema, {}),
      createPersistOptions({
        name: 'settings',
        version: 1,
        schema: settingsSchema,
        select: (state: Settings) => state,
      }),
    ),
  );
}
