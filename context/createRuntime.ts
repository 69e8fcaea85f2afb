import { QueryClient } from '@tanstack/react-query';

import { createApi } from '@/api/createApi';
import { createSocket, type AppSocket } from '@/api/createSocket';
import { isExpectedError } from '@/api/errors';
import type { AiteruApi, Post } from '@/api/generated';
import type { AppServices } from '@/services/types';
import { createClockStore, type ClockStore } from '@/stores/clockStore';
import { createConnectionStore, type ConnectionStore } from '@/stores/connectionStore';
import { createDraftStore, type DraftStore } from '@/stores/draftStore';
import { createFilterStore, type FilterStore } from '@/stores/filterStore';
import { createOverlayStore, type OverlayStore } from '@/stores/overlayStore';
import { createPostCache, type PostCache } from '@/stores/postCache';
import { createPostStore, type PostStore } from '@/stores/postStore';
import { createPostSync, type PostSync } from '@/stores/postSync';
import { createPurchaseStore, type PurchaseStore } from '@/stores/purchaseStore';
import { createPushStore, type PushStore } from '@/stores/pushStore';
import { createReportCooldownStore, type ReportCooldownStore } from '@/stores/reportCooldownStore';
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
  postSync: PostSync;
  postCache: PostCache;
  clockStore: ClockStore;
  connectionStore: ConnectionStore;
  draftStore: DraftStore;
  filterStore: FilterStore;
  overlayStore: OverlayStore;
  postStore: PostStore;
  purchaseStore: PurchaseStore;
  pushStore: PushStore;
  reportCooldownStore: ReportCooldownStore;
  restAreaStore: RestAreaStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
  /** Sends `error` to the crash reporter, unless it is a failed request. */
  reportUnexpectedError(error: unknown): void;
  /** Runs a task that is not awaited. A failed request is left to the next sync; a defect is reported. */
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

  function reportUnexpectedError(error: unknown): void {
    if (!isExpectedError(error)) crashReporter.reportError(error);
  }

  function runInBackground(task: Promise<unknown>): void {
    task.catch(reportUnexpectedError);
  }

  function getToken(): string | null {
    return sessionStore.getState().token;
  }

  function getNowMs(): number {
    return clockStore.getState().nowMs;
  }

  function onSessionRejected(): void {
    runInBackground(sessionActions.expireSession());
    sessionStore.setState({ isSessionRejected: true });
  }

  /** The post proves that its draft reached the server, even if the acknowledgement was lost. */
  function clearDeliveredDraft({ userId, kind, restAreaId, idempotencyKey }: Post): void {
    if (userId !== null) draftStore.getState().clearSentDraft(userId, `${kind}:${restAreaId}`, idempotencyKey);
  }

  const clockStore = createClockStore();
  const sessionStore = createSessionStore();
  const draftStore = createDraftStore((photo) => runInBackground(photos.deletePhoto(photo)));
  const onServerTime = clockStore.getState().setServerTime;
  const api = createApi({ apiUrl: config.apiUrl, getToken, onSessionRejected, onServerTime });
  const socket = createSocket(config.apiUrl, getToken);
  const sessionActions = createSessionActions({ api, tokenStorage, sessionStore, draftStore });
  const connectionStore = createConnectionStore(socket, onSessionRejected);
  const restAreaStore = createRestAreaStore(api, getNowMs);
  const postStore = createPostStore();
  const postSync = createPostSync({
    api,
    socket,
    postStore,
    getUser: () => sessionStore.getState().user,
    getRestAreaIds: () => restAreaStore.getState().restAreas?.map(({ id }) => id) ?? [],
    onPostReceived: clearDeliveredDraft,
    onAckTimeout: () => connectionStore.getState().reconnect(),
    runInBackground,
  });

  return {
    services,
    api,
    socket,
    queryClient: createQueryClient(),
    sessionActions,
    postSync,
    postCache: createPostCache(postStore, () => sessionStore.getState().user?.id ?? null, runInBackground),
    clockStore,
    connectionStore,
    draftStore,
    filterStore: createFilterStore(api, sessionStore),
    overlayStore: createOverlayStore(),
    postStore,
    purchaseStore: createPurchaseStore({ api, sessionStore, sessionActions, getNowMs }),
    pushStore: createPushStore(api, services.pushGateway, sessionStore),
    restAreaStore,
    reportCooldownStore: createReportCooldownStore(),
    sessionStore,
    settingsStore: createSettingsStore(),
    toastStore: createToastStore(),
    reportUnexpectedError,
    runInBackground,
  };
}
