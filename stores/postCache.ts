import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import { vPost } from '@/api/generated/valibot.gen';
import type { Unsubscribe } from '@/services/types';

import { getStorageKey } from './persistence';
import { getPosts, type PostState, type PostStore, type Room } from './postStore';

const CACHED_POST_COUNT = 50;
const CACHE_VERSION = 1;
const WRITE_DELAY_MS = 1000;

/** Each room has its own key, because Android cannot read a value of more than 2 MB. */
const KEY_PREFIX = getStorageKey('posts.');

const cachedRoomSchema = v.object({
  version: v.literal(CACHE_VERSION),
  /** The member for whom the server filtered the posts; null for a guest. */
  userId: v.nullable(v.string()),
  posts: v.array(vPost),
  hasMore: v.boolean(),
  nextSince: v.nullable(v.string()),
});
const storedValueSchema = v.pipe(v.string(), v.parseJson(), cachedRoomSchema);

type CachedRoom = v.InferOutput<typeof cachedRoomSchema>;

export interface PostCache {
  /** Skips a room that is corrupt, of another version or of another user. */
  restoreRooms(): Promise<void>;
  /** Writes the rooms that change, at most once per `WRITE_DELAY_MS`, until the returned function is called. */
  start(): Unsubscribe;
  clearRooms(): Promise<void>;
}

async function listCacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

function isSameContent(room: CachedRoom, otherRoom: CachedRoom | undefined): boolean {
  return room.nextSince === otherRoom?.nextSince && shallow(room.posts, otherRoom.posts);
}

/** Posts are stored together with their `nextSince`, so a write that never happens only makes the next sync longer. */
export function createPostCache(
  postStore: PostStore,
  getUserId: () => string | null,
  runInBackground: (task: Promise<unknown>) => void,
): PostCache {
  const writtenRooms = new Map<string, CachedRoom>();

  function createCachedRoom(state: PostState, { postIds, hasOlder, nextSince }: Room): CachedRoom {
    return {
      version: CACHE_VERSION,
      userId: getUserId(),
      posts: getPosts(state, postIds.slice(-CACHED_POST_COUNT)),
      hasMore: hasOlder || postIds.length > CACHED_POST_COUNT,
      nextSince,
    };
  }

  function writeChangedRooms(): void {
    const state = postStore.getState();
    for (const [restAreaId, room] of Object.entries(state.rooms)) {
      const cachedRoom = createCachedRoom(state, room);
      if (isSameContent(cachedRoom, writtenRooms.get(restAreaId))) continue;
      writtenRooms.set(restAreaId, cachedRoom);
      runInBackground(AsyncStorage.setItem(KEY_PREFIX + restAreaId, JSON.stringify(cachedRoom)));
    }
  }

  return {
    async restoreRooms() {
      for (const [key, value] of await AsyncStorage.multiGet(await listCacheKeys())) {
        const result = v.safeParse(storedValueSchema, value);
        if (!result.success || result.output.userId !== getUserId()) continue;
        const restAreaId = key.slice(KEY_PREFIX.length);
        writtenRooms.set(restAreaId, result.output);
        postStore.getState().replaceRoom(restAreaId, result.output);
      }
    },

    start() {
      let writeTimer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = postStore.subscribe(() => {
        writeTimer ??= setTimeout(() => {
          writeTimer = undefined;
          writeChangedRooms();
        }, WRITE_DELAY_MS);
      });
      return () => {
        unsubscribe();
        clearTimeout(writeTimer);
      };
    },

    async clearRooms() {
      writtenRooms.clear();
      await AsyncStorage.multiRemove(await listCacheKeys());
    },
  };
}
