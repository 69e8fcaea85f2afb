import * as v from 'valibot';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { AiteruApi, RestArea } from '@/api/generated';
import { vRestArea } from '@/api/generated/valibot.gen';

import { createPersistOptions, type PersistedStore } from './persistence';

export interface RestAreaState {
  /** The active rest areas; null until the first load or a cache supplies them. */
  restAreas: RestArea[] | null;
  /** When the list was last known to be current. */
  updatedAtMs: number | null;
  loadError: unknown;
  loadRestAreas(): Promise<void>;
  applyUpdate(restArea: RestArea): void;
}

export type RestAreaStore = PersistedStore<RestAreaState>;

/** A response can arrive after an event that was derived later. */
function selectNewerCopy(incoming: RestArea, storedRestAreas: RestArea[] | null): RestArea {
  const stored = storedRestAreas?.find(({ id }) => id === incoming.id);
  return stored && stored.derivedAt > incoming.derivedAt ? stored : incoming;
}

export function createRestAreaStore(api: AiteruApi, getNowMs: () => number): RestAreaStore {
  /** The first response replaces the cache outright, so it is compared only with the events that preceded it. */
  let earlyUpdates: Map<string, RestArea> | null = new Map();

  return createStore<RestAreaState>()(
    persist(
      (set, get): RestAreaState => ({
        restAreas: null,
        updatedAtMs: null,
        loadError: null,

        async loadRestAreas() {
          try {
            const { data } = await api.listRestAreas();
            const storedRestAreas = earlyUpdates ? [...earlyUpdates.values()] : get().restAreas;
            earlyUpdates = null;
            const restAreas = data.restAreas
              .map((restArea) => selectNewerCopy(restArea, storedRestAreas))
              .filter(({ active }) => active);
            set({ restAreas, updatedAtMs: getNowMs(), loadError: null });
          } catch (loadError) {
            set({ loadError });
            throw loadError;
          }
        },

        applyUpdate(incoming) {
          earlyUpdates?.set(incoming.id, incoming);
          const { restAreas } = get();
          if (restAreas === null) return;
          const restArea = selectNewerCopy(incoming, restAreas);
          const otherRestAreas = restAreas.filter(({ id }) => id !== restArea.id);
          set({ restAreas: restArea.active ? [...otherRestAreas, restArea] : otherRestAreas, updatedAtMs: getNowMs() });
        },
      }),
      createPersistOptions({
        name: 'rest-areas',
        version: 1,
        schema: v.object({ restAreas: v.nullable(v.array(vRestArea)), updatedAtMs: v.nullable(v.number()) }),
        select: ({ restAreas, updatedAtMs }: RestAreaState) => ({ restAreas, updatedAtMs }),
      }),
    ),
  );
}
