import { SECOND_MS } from '@/lib/time';
import type { Unsubscribe } from '@/services/types';

import type { Runtime } from './createRuntime';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Fetches whatever may have changed while events were not arriving. Resolves to whether the essential data arrived. */
async function fetchServerState(runtime: Runtime): Promise<boolean> {
  const { sessionActions, restAreaStore, filterStore, pushStore, queryClient, runInBackground } = runtime;
  const essentialTasks = [
    restAreaStore.getState().loadRestAreas(),
    sessionActions.refreshUser(),
    filterStore.getState().loadFilters(),
  ];
  essentialTasks.forEach(runInBackground);
  runInBackground(sessionActions.revokePendingTokens());
  runInBackground(pushStore.getState().syncPushToken());
  runInBackground(queryClient.invalidateQueries());
  return (await Promise.allSettled(essentialTasks)).every(({ status }) => status === 'fulfilled');
}

/**
 * Syncs on each connection, until the returned function is called. On a slow network the socket can stay connected while
 * a request fails, and nothing else would correct the list then, so a failed sync is repeated with backoff and jitter.
 */
export function startServerSync(runtime: Runtime): Unsubscribe {
  const { socket, runInBackground } = runtime;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptSync(retryDelayMs: number): Promise<void> {
    const isSynced = await fetchServerState(runtime);
    if (isSynced || !socket.connected) return;
    const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => runInBackground(attemptSync(nextDelayMs)), retryDelayMs * (1 + Math.random()));
  }

  function handleSync(): void {
    clearTimeout(retryTimer);
    runInBackground(attemptSync(FIRST_RETRY_DELAY_MS));
  }

  socket.on('connect', handleSync).on('sync:required', handleSync);
  return () => {
    socket.off('connect', handleSync).off('sync:required', handleSync);
    clearTimeout(retryTimer);
  };
}
