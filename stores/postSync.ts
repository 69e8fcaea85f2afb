import type { AppSocket } from '@/api/createSocket';
import { emitWithAck } from '@/api/emitWithAck';
import { hasErrorCode } from '@/api/errors';
import type { AiteruApi, Post, User } from '@/api/generated';
import type { Unsubscribe } from '@/services/types';

import { canViewPost, EMPTY_POST_DATA, type PostStore } from './postStore';
import { createRoomLoader } from './roomLoader';

const SYNC_RETRY_DELAY_MS = 4000;
/** A server fault makes every phone sync at once, so the syncs of closed rooms are spread over this time. */
const MAX_CACHE_REFRESH_DELAY_MS = 30_000;

interface PostSyncOptions {
  api: AiteruApi;
  socket: AppSocket;
  postStore: PostStore;
  getUser: () => Pick<User, 'id' | 'role'> | null;
  getRestAreaIds: () => string[];
  /** Receives every post that the server sends, by any route. */
  onPostReceived: (post: Post) => void;
  onAckTimeout: () => void;
  runInBackground: (task: Promise<unknown>) => void;
}

interface RoomSubscription {
  restAreaId: string;
  onJoined?: () => void;
}

export interface PostSync {
  /** Follows the socket's events until the returned function is called. */
  start(): Unsubscribe;
  /** Keeps a room live. `onJoined` is called after each `room:join`, from which point no event is missed. */
  subscribeToRoom(restAreaId: string, onJoined?: () => void): Unsubscribe;
  /** Does nothing while the socket is disconnected, because every connection starts with a sync. */
  syncRoom(restAreaId: string): Promise<void>;
  syncAllRooms(): Promise<void>;
  /** For posts that the server left out until now, which no incremental sync would return. */
  reloadAllRooms(): Promise<void>;
  loadOlderPosts(restAreaId: string): Promise<void>;
  /** Stores the post that `request` resolves to, unless `clearPosts` was called meanwhile. */
  storeResponse(request: Promise<{ data: Post }>): Promise<Post>;
  /** Removes every post, and discards the responses that are in flight. */
  clearPosts(): void;
}

/** Keeps `postStore` equal to the server. It imports nothing from React Native, so it also runs under Node. */
export function createPostSync(options: PostSyncOptions): PostSync {
  const { api, socket, postStore, getUser, getRestAreaIds, onPostReceived, onAckTimeout, runInBackground } = options;
  const { mergePosts, setNextSince, setSyncError } = postStore.getState();
  const roomLoader = createRoomLoader({ api, postStore, isSubscribed, onPostReceived });
  const subscriptions = new Set<RoomSubscription>();
  const roomQueues = new Map<string, Promise<unknown>>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let abortController = new AbortController();
  let cacheRefreshTimer: ReturnType<typeof setTimeout> | undefined;
  let wasConnectionLost = false;

  function getSubscriptions(restAreaId: string): RoomSubscription[] {
    return [...subscriptions].filter((subscription) => subscription.restAreaId === restAreaId);
  }

  function isSubscribed(restAreaId: string): boolean {
    return getSubscriptions(restAreaId).length > 0;
  }

  /** The tasks of one room run in sequence, so that each starts from the result of the previous one. */
  function enqueueTask(restAreaId: string, task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = abortController;
    const result = Promise.allSettled([roomQueues.get(restAreaId)]).then(() => task(signal));
    roomQueues.set(restAreaId, result);
    return result;
  }

  function emitRoomEvent(event: 'room:join' | 'room:leave', restAreaId: string): Promise<unknown> {
    return emitWithAck(socket, (timedSocket) => timedSocket.emitWithAck(event, { restAreaId }), onAckTimeout);
  }

  /** A live room that failed to sync has a gap, which later events would hide. */
  function scheduleRetry(restAreaId: string): void {
    clearTimeout(retryTimers.get(restAreaId));
    const delayMs = SYNC_RETRY_DELAY_MS * (1 + Math.random());
    retryTimers.set(
      restAreaId,
      setTimeout(() => runInBackground(syncRoom(restAreaId)), delayMs),
    );
  }

  function syncRoom(restAreaId: string): Promise<void> {
    return enqueueTask(restAreaId, async (signal) => {
      if (!socket.connected) return;
      try {
        // Joining first leaves no interval that neither the fetch nor the events cover.
        if (isSubscribed(restAreaId)) await emitRoomEvent('room:join', restAreaId);
        getSubscriptions(restAreaId).forEach(({ onJoined }) => onJoined?.());
        await roomLoader.fetchChanges(restAreaId, signal);
        setSyncError(restAreaId, null);
      } catch (error) {
        if (signal.aborted) return;
        setSyncError(restAreaId, error);
        if (isSubscribed(restAreaId) && !hasErrorCode(error, 'NOT_FOUND')) scheduleRetry(restAreaId);
        throw error;
      }
    });
  }

  /** Never rejects, so that one room's failure does not stop the others. */
  async function attemptSync(restAreaId: string): Promise<void> {
    const task = syncRoom(restAreaId);
    runInBackground(task);
    await Promise.allSettled([task]);
  }

  async function syncLiveRooms(): Promise<void> {
    const liveIds = new Set([...subscriptions].map(({ restAreaId }) => restAreaId));
    await Promise.all([...liveIds].map(attemptSync));
  }

  /** These only refresh the offline cache, so they sync one at a time. */
  async function syncClosedRooms(): Promise<void> {
    for (const restAreaId of getRestAreaIds()) if (!isSubscribed(restAreaId)) await attemptSync(restAreaId);
  }

  function syncAllRooms(): Promise<void> {
    return syncLiveRooms().then(syncClosedRooms);
  }

  function storePost(post: Post): void {
    mergePosts([post]);
    onPostReceived(post);
  }

  async function storeResponse(request: Promise<{ data: Post }>): Promise<Post> {
    const { signal } = abortController;
    const { data: post } = await request;
    if (!signal.aborted) storePost(post);
    return post;
  }

  function handleBroadcast(post: Post): void {
    storePost(post);
    // A broadcast is the same for everyone, so it lacks the content that this user may still read.
    if (post.state === 'underReview' && canViewPost(post, getUser())) {
      runInBackground(storeResponse(api.getPost({ path: { id: post.id } })));
    }
  }

  function handleSyncRequired(): void {
    runInBackground(syncLiveRooms());
    clearTimeout(cacheRefreshTimer);
    cacheRefreshTimer = setTimeout(
      () => runInBackground(syncClosedRooms()),
      Math.random() * MAX_CACHE_REFRESH_DELAY_MS,
    );
  }

  function handleConnect(): void {
    if (wasConnectionLost) handleSyncRequired();
    else runInBackground(syncAllRooms());
  }

  function handleDisconnect(reason: string): void {
    wasConnectionLost = reason !== 'io client disconnect';
  }

  return {
    syncRoom,
    syncAllRooms,
    storeResponse,

    start() {
      socket.on('connect', handleConnect).on('disconnect', handleDisconnect).on('sync:required', handleSyncRequired);
      socket.on('message:new', handleBroadcast).on('message:update', handleBroadcast);
      return () => {
        socket
          .off('connect', handleConnect)
          .off('disconnect', handleDisconnect)
          .off('sync:required', handleSyncRequired);
        socket.off('message:new', handleBroadcast).off('message:update', handleBroadcast);
        retryTimers.forEach((timer) => clearTimeout(timer));
        clearTimeout(cacheRefreshTimer);
      };
    },

    subscribeToRoom(restAreaId, onJoined) {
      const subscription = { restAreaId, onJoined };
      subscriptions.add(subscription);
      runInBackground(syncRoom(restAreaId));
      return () => {
        subscriptions.delete(subscription);
        if (isSubscribed(restAreaId)) return;
        clearTimeout(retryTimers.get(restAreaId));
        runInBackground(emitRoomEvent('room:leave', restAreaId));
      };
    },

    async reloadAllRooms() {
      // A sync in flight would store its own `nextSince` afterwards, so the reset waits for it.
      const restAreaIds = Object.keys(postStore.getState().rooms);
      await Promise.all(restAreaIds.map((id) => enqueueTask(id, async () => setNextSince(id, null))));
      await syncAllRooms();
    },

    loadOlderPosts: (restAreaId) => enqueueTask(restAreaId, (signal) => roomLoader.fetchOlderPage(restAreaId, signal)),

    clearPosts() {
      abortController.abort();
      abortController = new AbortController();
      postStore.setState(EMPTY_POST_DATA);
    },
  };
}
