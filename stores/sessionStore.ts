import * as v from 'valibot';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { User } from '@/api/generated';
import { vUser } from '@/api/generated/valibot.gen';
import type { Unsubscribe } from '@/services/types';

import { createPersistOptions, type PersistedStore } from './persistence';

export interface SessionState {
  /** Persisted in `TokenStorage` only. */
  token: string | null;
  /** Null for a guest. It is cached, so that a member stays signed in when the app starts offline. */
  user: User | null;
  /** True from the server's rejection of the session until the user has been told. */
  isSessionRejected: boolean;
  /** What a guest was doing when they were sent to Sign in. */
  pendingAction: (() => void) | null;
}

export type SessionStore = PersistedStore<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>()(
    persist(
      (): SessionState => ({ token: null, user: null, isSessionRejected: false, pendingAction: null }),
      createPersistOptions({
        name: 'user',
        version: 1,
        schema: v.object({ user: v.nullable(vUser) }),
        select: ({ user }: SessionState) => ({ user }),
      }),
    ),
  );
}

/** Calls `listener` on sign-in, on sign-out and when a session expires, with the new user id. */
export function subscribeToUserId(sessionStore: SessionStore, listener: (userId: string | null) => void): Unsubscribe {
  return sessionStore.subscribe((state, previousState) => {
    if (state.user?.id !== previousState.user?.id) listener(state.user?.id ?? null);
  });
}

/** Resumes what the member was doing as a guest, at most once. */
export function runPendingAction(sessionStore: SessionStore): void {
  const { user, pendingAction } = sessionStore.getState();
  sessionStore.setState({ pendingAction: null });
  if (user !== null) pendingAction?.();
}
