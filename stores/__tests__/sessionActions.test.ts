import { RequestError } from '@/api/errors';
import { createUser } from '@/testing/fixtures';
import { createTestRuntime, stubApi, stubApiError } from '@/testing/runtime';

const user = createUser();

function createRuntimeWithDraft() {
  const runtime = createTestRuntime({ user });
  runtime.draftStore.getState().updateDraft(user.id, 'chat:daikoku', { text: 'Unsent' });
  return runtime;
}

it('keeps the session token in the token storage', async () => {
  const runtime = createTestRuntime();
  stubApi(runtime, 'signInWithGoogle', { token: 'new-token', user, isNew: false });

  await runtime.sessionActions.signIn('id-token', 'en');

  expect(await runtime.services.tokenStorage.getItem('sessionToken')).toBe('new-token');
});

it('clears the drafts on sign-out', async () => {
  const runtime = createRuntimeWithDraft();

  await runtime.sessionActions.signOut();

  expect(runtime.draftStore.getState().draftsByUserId).toEqual({});
});

it('keeps the drafts when the session expires', async () => {
  const runtime = createRuntimeWithDraft();

  await runtime.sessionActions.expireSession();

  expect(runtime.draftStore.getState().draftsByUserId[user.id]?.['chat:daikoku']?.text).toBe('Unsent');
});

it('revokes the token of an offline sign-out once the server is reachable', async () => {
  const runtime = createTestRuntime({ user });
  await runtime.sessionActions.signOut();
  await expect(runtime.sessionActions.revokePendingTokens()).rejects.toThrow();
  const signOut = stubApi(runtime, 'signOut', undefined);

  await runtime.sessionActions.revokePendingTokens();

  expect(signOut).toHaveBeenCalledWith({ headers: { Authorization: 'Bearer session-token' } });
});

it('stops revoking a token that the server no longer knows', async () => {
  const runtime = createTestRuntime({ user });
  const signOut = stubApiError(runtime, 'signOut', new RequestError({ code: 'UNAUTHENTICATED', message: '' }));
  await runtime.sessionActions.signOut();

  await runtime.sessionActions.revokePendingTokens();
  await runtime.sessionActions.revokePendingTokens();

  expect(signOut).toHaveBeenCalledTimes(1);
});

it('ignores a profile response that arrives after sign-out', async () => {
  const runtime = createTestRuntime({ user });
  stubApi(runtime, 'getMe', user);

  await Promise.all([runtime.sessionActions.refreshUser(), runtime.sessionActions.expireSession()]);

  expect(runtime.sessionStore.getState().user).toBeNull();
});
