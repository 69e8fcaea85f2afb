import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import type { Settings } from '@/stores/settingsStore';

/** One device preference and its setter. */
export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[key]);
  return [value, (nextValue) => settingsStore.setState({ [key]: nextValue })];
}
