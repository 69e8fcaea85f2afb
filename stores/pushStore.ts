import { createStore, type StoreApi } from 'zustand';

import type { AiteruApi } from '@/api/generated';
import type { PermissionState, PushGateway } from '@/services/types';

import type { SessionStore } from './sessionStore';

export interface PushState {
  /** Null until the first sync has read it. */
  permission: PermissionState | null;
  /** True when the permission is granted but the server may not have this session's push token. */
  hasRegistrationFailed: boolean;
  /** Reads the permission, then registers or removes this session's push token to match it. */
  syncPushToken(): Promise<void>;
  /** Shows the system prompt, unless the user has answered it already. */
  requestPermission(): Promise<void>;
}

export type PushStore = StoreApi<PushState>;

export function createPushStore(api: AiteruApi, pushGateway: PushGateway, sessionStore: SessionStore): PushStore {
  /** What the server is known to hold. A null `pushToken` means that it holds none. */
  let registration: { sessionToken: string; pushToken: string | null } | null = null;
  let lastSync: Promise<void> = Promise.resolve();

  async function updateRegistration(isGranted: boolean): Promise<void> {
    const sessionToken = sessionStore.getState().token;
    if (sessionToken === null) return;
    const pushToken = isGranted ? await pushGateway.register() : null;
    if (registration?.sessionToken === sessionToken && registration.pushToken === pushToken) return;

    registration = null;
    await (pushToken === null ? api.deletePushToken() : api.registerPushToken({ body: { token: pushToken } }));
    registration = { sessionToken, pushToken };
  }

  return createStore<PushState>()((set, get) => {
    async function runSync(): Promise<void> {
      const permission = await pushGateway.getPermission();
      set({ permission });
      try {
        await updateRegistration(permission === 'granted');
        set({ hasRegistrationFailed: false });
      } catch (error) {
        set({ hasRegistrationFailed: permission === 'granted' && registration === null });
        throw error;
      }
    }

    return {
      permission: null,
      hasRegistrationFailed: false,

      syncPushToken() {
        // Syncs run in sequence, so that a slow removal cannot finish after a later registration.
        lastSync = lastSync.then(runSync, runSync);
        return lastSync;
      },

      async requestPermission() {
        if ((await pushGateway.getPermission()) === 'undetermined') {
          set({ permission: await pushGateway.requestPermission() });
        }
        await get().syncPushToken();
      },
    };
  });
}
