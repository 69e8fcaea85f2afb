import { createStore, type StoreApi } from 'zustand';

import type { Post, PostPage, User } from '@/api/generated';

/** The newest posts of one rest area. */
export interface Room {
  /** In ascending `createdAt`. */
  postIds: string[];
  hasOlder: boolean;
  /** The `since` of the next sync. Null when the next sync must reload the room instead. */
  nextSince: string | null;
}

export interface LikeState {
  isLiked: boolean;
  likeCount: number;
}

interface PostData {
  /** The newest known copy of each post, including posts that no room lists. */
  postsById: ReadonlyMap<string, Post>;
  /** By rest area id. A room is absent until its first page or its cache is loaded. */
  rooms: Record<string, Room>;
  /** By rest area id: why the last sync failed. */
  syncErrors: Record<string, unknown>;
  /** By post id: what to show while a like request is in flight. */
  pendingLikes: Record<string, LikeState | undefined>;
}

export interface PostState extends PostData {
  /** Stores posts from any source. A room lists those that are not older than its oldest post. */
  mergePosts(posts: Post[]): void;
  /** Makes `page` the room's content, together with the posts that were created after the page was read. */
  replaceRoom(restAreaId: string, page: Omit<PostPage, 'nextSince'> & Pick<Room, 'nextSince'>): void;
  prependPage(restAreaId: string, page: PostPage): void;
  setNextSince(restAreaId: string, nextSince: string | null): void;
  setSyncError(restAreaId: string, error: unknown): void;
  setPendingLike(postId: string, like: LikeState | undefined): void;
  setIsLiked(postId: string, isLiked: boolean): void;
}

export type PostStore = StoreApi<PostState>;

export const EMPTY_POST_DATA: PostData = { postsById: new Map(), rooms: {}, syncErrors: {}, pendingLikes: {} };

/** A post under review exists only for its author and for administrators. */
export function canViewPost(post: Post, user: Pick<User, 'id' | 'role'> | null): boolean {
  return post.state !== 'underReview' || (user !== null && (user.id === post.userId || user.role === 'admin'));
}

export function getPosts({ postsById }: Pick<PostData, 'postsById'>, postIds: string[]): Post[] {
  return postIds.map((postId) => postsById.get(postId)).filter((post) => post !== undefined);
}

export function getLikeState({ pendingLikes }: PostData, post: Post): LikeState {
  return pendingLikes[post.id] ?? { isLiked: post.isLiked ?? false, likeCount: post.likeCount };
}

/** Broadcasts lack `isLiked`, so it is carried over from the other copy. */
function selectNewerCopy(incoming: Post, stored: Post | undefined): Post {
  if (!stored) return incoming;
  const [newer, older] = stored.updatedAt > incoming.updatedAt ? [stored, incoming] : [incoming, stored];
  return newer.isLiked === undefined && older.isLiked !== undefined ? { ...newer, isLiked: older.isLiked } : newer;
}

function storeCopies(postsById: PostData['postsById'], posts: Post[]): PostData['postsById'] {
  const nextPostsById = new Map(postsById);
  for (const post of posts) nextPostsById.set(post.id, selectNewerCopy(post, nextPostsById.get(post.id)));
  return nextPostsById;
}

/** Searches from the end, where nearly every post belongs. */
function insertPostId(room: Room, post: Post, postsById: PostData['postsById']): Room {
  const previousIndex = room.postIds.findLastIndex((id) => (postsById.get(id)?.createdAt ?? '') <= post.createdAt);
  const isListed = room.postIds[previousIndex] === post.id;
  const isOlderThanRoom = previousIndex === -1 && room.hasOlder;
  if (isListed || isOlderThanRoom) return room;
  const postIds = [...room.postIds];
  postIds.splice(previousIndex + 1, 0, post.id);
  return { ...room, postIds };
}

/** The server gives each post of a rest area a distinct `createdAt`, so that alone orders a room. */
export function createPostStore(): PostStore {
  return createStore<PostState>()((set, get) => ({
    ...EMPTY_POST_DATA,

    mergePosts(posts) {
      if (posts.length === 0) return;
      const postsById = storeCopies(get().postsById, posts);
      const rooms = { ...get().rooms };
      for (const post of posts) {
        const room = rooms[post.restAreaId];
        if (room) rooms[post.restAreaId] = insertPostId(room, post, postsById);
      }
      set({ postsById, rooms });
    },

    replaceRoom(restAreaId, { posts, hasMore, nextSince }) {
      const postsById = storeCopies(get().postsById, posts);
      const pageRoom: Room = { postIds: posts.map(({ id }) => id), hasOlder: hasMore, nextSince };
      const room = [...postsById.values()]
        .filter((post) => post.restAreaId === restAreaId && nextSince !== null && post.createdAt > nextSince)
        .reduce((partialRoom, post) => insertPostId(partialRoom, post, postsById), pageRoom);
      set({ postsById, rooms: { ...get().rooms, [restAreaId]: room } });
    },

    prependPage(restAreaId, { posts, hasMore }) {
      const { postsById, rooms } = get();
      const room = rooms[restAreaId];
      if (!room) return;
      const postIds = [...posts.map(({ id }) => id), ...room.postIds];
      set({
        postsById: storeCopies(postsById, posts),
        rooms: { ...rooms, [restAreaId]: { ...room, postIds, hasOlder: hasMore } },
      });
    },

    setNextSince(restAreaId, nextSince) {
      const { rooms } = get();
      const room = rooms[restAreaId];
      if (room && room.nextSince !== nextSince) set({ rooms: { ...rooms, [restAreaId]: { ...room, nextSince } } });
    },

    setSyncError: (restAreaId, error) => set({ syncErrors: { ...get().syncErrors, [restAreaId]: error } }),

    setPendingLike: (postId, like) => set({ pendingLikes: { ...get().pendingLikes, [postId]: like } }),

    setIsLiked(postId, isLiked) {
      const post = get().postsById.get(postId);
      if (post) get().mergePosts([{ ...post, isLiked }]);
    },
  }));
}
