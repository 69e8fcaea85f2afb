import { MINUTE_MS } from '@/lib/time';
import type { Unsubscribe } from '@/services/types';
import { subscribeToUserId } from '@/stores/sessionStore';

import type { Runtime } from './createRuntime';

/** A room whose chat is closed gets no events, so its offline copy is refreshed at this interval. */
const CACHE_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

function hasRemovedId(previousIds: string[], ids: string[]): boolean {
  return previousIds !== ids && previousIds.some((id) => !ids.includes(id));
}

/** Keeps the posts of every rest area in sync and cached, until the returned function is called. */
export function startPostSync(runtime: Runtime): Unsubscribe {
  const { postSync, postCache, restAreaStore, filterStore, sessionStore, runInBackground } = runtime;
  const refreshTimer = setInterval(() => runInBackground(postSync.syncAllRooms()), CACHE_REFRESH_INTERVAL_MS);

  const subscriptions = [
    postSync.start(),
    postCache.start(),
    // The server filters and redacts posts per viewer, so a change of user clears them.
    subscribeToUserId(sessionStore, () => {
      postSync.clearPosts();
      runInBackground(postCache.clearRooms());
      runInBackground(postSync.syncAllRooms());
    }),
    restAreaStore.subscribe(({ restAreas }, previous) => {
      if ((restAreas?.length ?? 0) > (previous.restAreas?.length ?? 0)) runInBackground(postSync.syncAllRooms());
    }),
    // This also covers an Unhide or Unblock on another phone, which arrives with the reloaded filters.
    filterStore.subscribe(({ hiddenPostIds, blockedUserIds }, previous) => {
      if (
        hasRemovedId(previous.hiddenPostIds, hiddenPostIds) ||
        hasRemovedId(previous.blockedUserIds, blockedUserIds)
      ) {
        // The filters are stored at once, so after a restart nothing would show that the stored rooms lack these posts.
        runInBackground(postCache.clearRooms());
        runInBackground(postSync.reloadAllRooms());
      }
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(refreshTimer);
  };
}
