import { AppState } from 'react-native';

import { SECOND_MS } from '@/lib/time';
import type { Unsubscribe } from '@/services/types';
import { EMPTY_FILTERS } from '@/stores/filterStore';
import { subscribeToUserId } from '@/stores/sessionStore';

import type { Runtime } from './createRuntime';
import { startPostSync } from './postLifecycle';
import { startServerSync } from './serverSync';

const CLOCK_TICK_MS = 10 * SECOND_MS;

/** Reads everything that the device has stored. The first screen renders from this, before any request. */
export async function restoreRuntime(runtime: Runtime): Promise<void> {
  const { settingsStore, restAreaStore, draftStore, filterStore, purchaseStore } = runtime;
  const persistedStores = [settingsStore, restAreaStore, draftStore, filterStore, purchaseStore];
  await Promise.all([
    runtime.sessionActions.restoreSession().then(runtime.postCache.restoreRooms),
    ...persistedStores.map((store) => store.persist.rehydrate()),
  ]);
}

/** Nothing that was loaded for one member may be shown to the next. */
function handleUserChange(runtime: Runtime, userId: string | null): void {
  runtime.services.crashReporter.setUserId(userId);
  runtime.filterStore.setState(EMPTY_FILTERS);
  runtime.reportCooldownStore.setState({ endsAtMsByRestAreaId: {} });
  runtime.runInBackground(runtime.queryClient.resetQueries());
}

/** The list was live until now, unless the app is resuming and only now detects an earlier disconnection. */
function handleConnectionLost({ restAreaStore, clockStore }: Runtime): void {
  if (AppState.currentState === 'background' || restAreaStore.getState().loadError !== null) return;
  restAreaStore.setState({ updatedAtMs: clockStore.getState().nowMs });
}

/** Connects the stores to the server and to each other, until the returned function is called. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const { socket, sessionStore, connectionStore, restAreaStore, clockStore, runInBackground } = runtime;
  const handleAccountUpdate = (): void => runInBackground(runtime.sessionActions.refreshUser());
  const handleStatusUpdate = restAreaStore.getState().applyUpdate;

  socket.on('account:update', handleAccountUpdate).on('status:update', handleStatusUpdate);
  runtime.services.crashReporter.setUserId(sessionStore.getState().user?.id ?? null);
  const clockTimer = setInterval(clockStore.getState().tick, CLOCK_TICK_MS);

  const subscriptions = [
    startServerSync(runtime),
    // Before `handleUserChange`, so that the posts are cleared before the queries that refill them are reset.
    startPostSync(runtime),
    subscribeToUserId(sessionStore, (userId) => handleUserChange(runtime, userId)),
    sessionStore.subscribe(({ token }, previous) => {
      if (token !== previous.token) connectionStore.getState().reconnect();
    }),
    // A follow of an inactive rest area is not listed, so a paused follow can become active.
    restAreaStore.subscribe(({ restAreas }, previous) => {
      if (restAreas?.length === previous.restAreas?.length) return;
      runInBackground(runtime.queryClient.invalidateQueries({ queryKey: ['me', 'follows'] }));
    }),
    connectionStore.subscribe(({ status }, previous) => {
      if (previous.status === 'online' && status === 'offline') handleConnectionLost(runtime);
    }),
    connectionStore.getState().start(),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(clockTimer);
    socket.off('account:update', handleAccountUpdate).off('status:update', handleStatusUpdate);
  };
}
