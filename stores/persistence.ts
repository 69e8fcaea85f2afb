import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import type { PersistOptions } from 'zustand/middleware';

export type PersistedStore<State> = StoreApi<State> & { persist: { rehydrate(): Promise<void> | void } };

interface PersistenceOptions<State, Stored> {
  /** The storage key, without the app's prefix. */
  name: string;
  /** A stored value with another version is discarded. */
  version: number;
  /** A stored value that fails the schema is discarded. */
  schema: v.GenericSchema<unknown, Stored>;
  select: (state: State) => Stored;
}

export function getStorageKey(name: string): string {
  return `aiteru.${name}`;
}

/** Options for zustand's `persist`. Each store has its own key, so discarding one value never touches another. */
export function createPersistOptions<State, Stored>({
  name,
  version,
  schema,
  select,
}: PersistenceOptions<State, Stored>): PersistOptions<State, Stored> {
  const storedValueSchema = v.pipe(v.string(), v.parseJson(), v.object({ state: schema, version: v.literal(version) }));
  return {
    name: getStorageKey(name),
    version,
    partialize: select,
    skipHydration: true,
    storage: {
      async getItem(key) {
        const result = v.safeParse(storedValueSchema, await AsyncStorage.getItem(key));
        return result.success ? result.output : null;
      },
      setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  };
}
