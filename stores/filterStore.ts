import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { AiteruApi, ContentFilters } from '@/api/generated';
import { vContentFilters } from '@/api/generated/valibot.gen';

import { createPersistOptions, type PersistedStore } from './persistence';
import type { SessionStore } from './sessionStore';

export const EMPTY_FILTERS: ContentFilters = { hiddenPostIds: [], hiddenCommentIds: [], blockedUserIds: [] };

export interface FilterState extends ContentFilters {
  loadFilters(): Promise<void>;
  /** Records a change locally. The caller sends it to the server. */
  setFilter(listName: keyof ContentFilters, id: string, isListed: boolean): void;
}

export type FilterStore = PersistedStore<FilterState>;

export function isPostFiltered(filters: ContentFilters, postId: string, userId: string | null): boolean {
  return filters.hiddenPostIds.includes(postId) || (userId !== null && filters.blockedUserIds.includes(userId));
}

/** The member's hides and blocks. Broadcasts and the rest area list are the same for everyone, so the app applies them. */
export function createFilterStore(api: AiteruApi, sessionStore: SessionStore): FilterStore {
  return createStore<FilterState>()(
    persist(
      (set, get): FilterState => ({
        ...EMPTY_FILTERS,

        async loadFilters() {
          const { token } = sessionStore.getState();
          const filters = token === null ? EMPTY_FILTERS : (await api.getMyFilters()).data;
          if (sessionStore.getState().token === token) set(filters);
        },

        setFilter(listName, id, isListed) {
          const otherIds = get()[listName].filter((listedId) => listedId !== id);
          set({ [listName]: isListed ? [...otherIds, id] : otherIds });
        },
      }),
      createPersistOptions({
        name: 'filters',
        version: 1,
        schema: vContentFilters,
        select: ({ hiddenPostIds, hiddenCommentIds, blockedUserIds }: FilterState) => ({
          hiddenPostIds,
          hiddenCommentIds,
          blockedUserIds,
        }),
      }),
    ),
  );
}
