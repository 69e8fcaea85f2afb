import { createAuthorizationHeader } from '@/api/createApi';
import { hasErrorCode } from '@/api/errors';
import type { AiteruApi, Language, ProfileUpdate, User } from '@/api/generated';
import type { TokenStorage } from '@/services/types';

import type { DraftStore } from './draftStore';
import type { SessionStore } from './sessionStore';

interface SessionDependencies {
  api: AiteruApi;
  tokenStorage: TokenStorage;
  sessionStore: SessionStore;
  draftStore: DraftStore;
}

export interface SessionActions {
  restoreSession(): Promise<void>;
  signIn(idToken: string, language: Language): Promise<{ isNew: boolean }>;
  /** Works offline: the server-side revocation waits for `revokePendingTokens`. */
  signOut(): Promise<void>;
  /** Returns to guest mode and keeps the member's drafts, for a session that the server no longer accepts. */
  expireSession(): Promise<void>;
  revokePendingTokens(): Promise<void>;
  refreshUser(): Promise<void>;
  updateProfile(update: ProfileUpdate): Promise<void>;
  /** Stores a response about the member, unless they signed out while the request was in flight. */
  applyUser(user: User): void;
}

export function createSessionActions({
  api,
  tokenStorage,
  sessionStore,
  draftStore,
}: SessionDependencies): SessionActions {
  async function readPendingTokens(): Promise<string[]> {
    return (await tokenStorage.getItem('revokedTokens'))?.split(' ').filter(Boolean) ?? [];
  }

  async function writePendingTokens(tokens: string[]): Promise<void> {
    await tokenStorage.setItem('revokedTokens', tokens.join(' '));
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await api.signOut({ headers: createAuthorizationHeader(token) });
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
    }
    await writePendingTokens((await readPendingTokens()).filter((pendingToken) => pendingToken !== token));
  }

  async function expireSession(): Promise<void> {
    sessionStore.setState({ token: null, user: null });
    await tokenStorage.removeItem('sessionToken');
  }

  function applyUser(user: User): void {
    if (sessionStore.getState().user?.id === user.id) sessionStore.setState({ user });
  }

  return {
    expireSession,
    applyUser,

    async restoreSession() {
      await sessionStore.persist.rehydrate();
      const token = await tokenStorage.getItem('sessionToken');
      sessionStore.setState(token === null ? { user: null } : { token });
    },

    async signIn(idToken, language) {
      const { token, user, isNew } = (await api.signInWithGoogle({ body: { idToken, language } })).data;
      await tokenStorage.setItem('sessionToken', token);
      sessionStore.setState({ token, user });
      return { isNew };
    },

    async signOut() {
      const { token, user } = sessionStore.getState();
      if (token !== null) await writePendingTokens([...(await readPendingTokens()), token]);
      if (user !== null) draftStore.getState().clearUserDrafts(user.id);
      await expireSession();
    },

    async revokePendingTokens() {
      for (const token of await readPendingTokens()) await revokeToken(token);
    },

    async refreshUser() {
      const { token } = sessionStore.getState();
      if (token === null) return;
      const { data: user } = await api.getMe();
      if (sessionStore.getState().token === token) sessionStore.setState({ user });
    },

    async updateProfile(update) {
      applyUser((await api.updateMe({ body: update })).data);
    },
  };
}
