import { QueryClient } from '@tanstack/react-query';

import { createApi } from '@/api/createApi';
import { createSocket, type AppSocket } from '@/api/createSocket';
import { isExpectedError } from '@/api/errors';
import type { AiteruApi } from '@/api/generated';
import type { AppServices } from '@/services/types';
import { createClockStore, type ClockStore } from '@/stores/clockStore';
import { createConnectionStore, type ConnectionStore } from '@/stores/connectionStore';
import { createDraftStore, type DraftStore } from '@/stores/draftStore';
import { createFilterStore, type FilterStore } from '@/stores/filterStore';
import { createOverlayStore, type OverlayStore } from '@/stores/overlayStore';
import { createRestAreaStore, type RestAreaStore } from '@/stores/restAreaStore';
import { createSessionActions, type SessionActions } from '@/stores/sessionActions';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore';
import { createToastStore, type ToastStore } from '@/stores/toastStore';

/** The services, clients and stores of one running app. */
export interface Runtime {
  services: AppServices;
  api: AiteruApi;
  socket: AppSocket;
  /** Holds the server data that is fetched on demand and is not needed offline. */
  queryClient: QueryClient;
  sessionActions: SessionActions;
  clockStore: ClockStore;
  connectionStore: ConnectionStore;
  draftStore: DraftStore;
  filterStore: FilterStore;
  overlayStore: OverlayStore;
  restAreaStore: RestAreaStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
  /** Runs work that nobody waits for. A failed request is left to the next sync; a defect is reported. */
  runInBackground(task: Promise<unknown>): void;
}

function createQueryClient(): QueryClient {
  // Requests are always attempted and fail at once, so that a screen shows its error state instead of waiting.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}

export function createRuntime(services: AppServices): Runtime {
  const { config, crashReporter, photos, tokenStorage } = services;

  function runInBackground(task: Promise<unknown>): void {
    task.catch((error: unknown) => {
      if (!isExpectedError(error)) crashReporter.reportError(error);
    });
  }

  function getToken(): string | null {
    return sessionStore.getState().token;
  }

  function onSessionRejected(): void {
    runInBackground(sessionActions.expireSession());
  }

  const clockStore = createClockStore();
  const sessionStore = createSessionStore();
  const draftStore = createDraftStore((photo) => runInBackground(photos.deletePhoto(photo)));
  const onServerTime = clockStore.getState().setServerTime;
  const api = createApi({ apiUrl: config.apiUrl, getToken, onSessionRejected, onServerTime });
  const socket = createSocket(config.apiUrl, getToken);
  const sessionActions = createSessionActions({ api, tokenStorage, sessionStore, draftStore });

  return {
    services,
    api,
    socket,
    queryClient: createQueryClient(),
    sessionActions,
    clockStore,
    connectionStore: createConnectionStore(socket, onSessionRejected),
    draftStore,
    filterStore: createFilterStore(api, sessionStore),
    overlayStore: createOverlayStore(),
    restAreaStore: createRestAreaStore(api, () => clockStore.getState().nowMs),
    sessionStore,
    settingsStore: createSettingsStore(),
    toastStore: createToastStore(),
    runInBackground,
  };
}
