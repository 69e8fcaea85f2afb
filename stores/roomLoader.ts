import type { AiteruApi, ListPostsData, Post, PostPage } from '@/api/generated';

import { getPosts, type PostStore } from './postStore';

/** A room that is further behind than this is reloaded instead. */
const MAX_SYNC_PAGE_COUNT = 5;

interface RoomLoaderOptions {
  api: AiteruApi;
  postStore: PostStore;
  isSubscribed: (restAreaId: string) => boolean;
  onPostReceived: (post: Post) => void;
}

/** Each method rejects once `signal` is aborted. The caller runs one at a time per room. */
interface RoomLoader {
  fetchChanges(restAreaId: string, signal: AbortSignal): Promise<void>;
  fetchOlderPage(restAreaId: string, signal: AbortSignal): Promise<void>;
}

/** Fetches the pages of a room into `postStore`. */
export function createRoomLoader({ api, postStore, isSubscribed, onPostReceived }: RoomLoaderOptions): RoomLoader {
  const { mergePosts, replaceRoom, prependPage, setNextSince } = postStore.getState();

  function getOldestCreatedAt(restAreaId: string): string | undefined {
    const state = postStore.getState();
    return getPosts(state, state.rooms[restAreaId]?.postIds.slice(0, 1) ?? [])[0]?.createdAt;
  }

  async function fetchPage(restAreaId: string, query: ListPostsData['query'], signal: AbortSignal): Promise<PostPage> {
    const { data: page } = await api.listPosts({ path: { id: restAreaId }, query, signal });
    page.posts.forEach(onPostReceived);
    return page;
  }

  /** Loads the newest page, and further pages back to `oldestCreatedAt` so that a reader keeps their position. */
  async function reloadRoom(restAreaId: string, signal: AbortSignal, oldestCreatedAt?: string): Promise<void> {
    let page = await fetchPage(restAreaId, {}, signal);
    for (let pageCount = 1; page.hasMore && pageCount < MAX_SYNC_PAGE_COUNT; pageCount++) {
      const before = page.posts[0]?.createdAt;
      if (before === undefined || oldestCreatedAt === undefined || before <= oldestCreatedAt) break;
      const olderPage = await fetchPage(restAreaId, { before }, signal);
      page = { ...olderPage, posts: [...olderPage.posts, ...page.posts], nextSince: page.nextSince };
    }
    replaceRoom(restAreaId, page);
  }

  async function fetchChanges(restAreaId: string, signal: AbortSignal): Promise<void> {
    for (let pageCount = 0; pageCount < MAX_SYNC_PAGE_COUNT; pageCount++) {
      const since = postStore.getState().rooms[restAreaId]?.nextSince;
      if (!since) {
        return reloadRoom(restAreaId, signal, isSubscribed(restAreaId) ? getOldestCreatedAt(restAreaId) : undefined);
      }
      const page = await fetchPage(restAreaId, { since }, signal);
      mergePosts(page.posts);
      setNextSince(restAreaId, page.nextSince);
      if (!page.hasMore) return;
    }
    return reloadRoom(restAreaId, signal);
  }

  async function fetchOlderPage(restAreaId: string, signal: AbortSignal): Promise<void> {
    const before = getOldestCreatedAt(restAreaId);
    if (before === undefined || !postStore.getState().rooms[restAreaId]?.hasOlder) return;
    prependPage(restAreaId, await fetchPage(restAreaId, { before }, signal));
  }

  return { fetchChanges, fetchOlderPage };
}
