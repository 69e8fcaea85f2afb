import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Runtime } from '@/context/createRuntime';
import { createUser } from '@/testing/fixtures';
import { pressButton, pressRadio } from '@/testing/queries';
import { renderRoute } from '@/testing/router';
import { createTestRuntime, stubApi } from '@/testing/runtime';

import { ProfileScreen } from '../ProfileScreen';

const user = createUser();
const COUNTS = { postCount: 48, hiddenPostCount: 2, blockedUserCount: 1, reportQueueCount: null };

function renderProfile(runtime: Runtime) {
  renderRoute('/profile', { profile: ProfileScreen, rules: () => null }, runtime);
  return runtime;
}

async function confirmAction(name: string) {
  await pressButton(name);
  await pressButton(name);
}

it("offers a guest Sign in instead of a member's lists", () => {
  renderProfile(createTestRuntime());

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('My posts')).toBeNull();
});

it.each([
  ['admin', 1],
  ['member', 0],
] as const)('shows a member with the role %s %d report queue rows', async (role, expectedRowCount) => {
  renderProfile(createTestRuntime({ user: createUser({ role }) }));

  await screen.findByText('My posts');
  expect(screen.queryAllByText('Report queue')).toHaveLength(expectedRowCount);
});

it('refreshes the counts on return', async () => {
  const runtime = createTestRuntime({ user });
  stubApi(runtime, 'getMyCounts', COUNTS);
  renderProfile(runtime);
  await screen.findByText('48');

  await pressButton('Community rules');
  stubApi(runtime, 'getMyCounts', { ...COUNTS, postCount: 49 });
  act(() => router.back());

  expect(await screen.findByText('49')).toBeOnTheScreen();
});

it('switches the language at once', async () => {
  renderProfile(createTestRuntime());

  await pressButton(/Language/);
  await pressRadio('日本語');

  expect(screen.getByText('マイページ')).toBeOnTheScreen();
});

it('stores the chosen appearance', async () => {
  const runtime = renderProfile(createTestRuntime());

  await pressButton(/Appearance/);
  await pressRadio('Dark');

  expect(runtime.settingsStore.getState().appearance).toBe('dark');
});

it('keeps the session when the member cancels signing out', async () => {
  const runtime = renderProfile(createTestRuntime({ user }));

  await pressButton('Sign out');
  await pressButton('Cancel');

  expect(runtime.sessionStore.getState().user).toEqual(user);
});

it('revokes the session on the server after signing out', async () => {
  const runtime = renderProfile(createTestRuntime({ user }));
  const signOut = stubApi(runtime, 'signOut', undefined);

  await confirmAction('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(signOut).toHaveBeenCalledWith({ headers: { Authorization: 'Bearer session-token' } }));
});

it('asks the server to delete the messages too when that is switched on', async () => {
  const runtime = renderProfile(createTestRuntime({ user }));
  const deleteMe = stubApi(runtime, 'deleteMe', undefined);

  await pressButton('Delete account');
  fireEvent.press(screen.getByRole('switch', { name: 'Also delete my messages' }));
  await pressButton('Delete account');

  await screen.findByText('Your account was deleted');
  expect(deleteMe).toHaveBeenCalledWith({ query: { deleteMessages: true } });
});

it('clears the drafts of a deleted account whose session ended before the response', async () => {
  const runtime = createTestRuntime({ user });
  runtime.draftStore.getState().updateDraft(user.id, 'chat:daikoku', { text: 'Unsent' });
  stubApi(runtime, 'deleteMe', undefined).mockImplementation(runtime.sessionActions.expireSession);
  renderProfile(runtime);

  await confirmAction('Delete account');

  await screen.findByText('Your account was deleted');
  expect(runtime.draftStore.getState().draftsByUserId).toEqual({});
});

it('keeps the member signed in when the deletion fails', async () => {
  const runtime = renderProfile(createTestRuntime({ user }));

  await confirmAction('Delete account');

  expect(await screen.findByText(/Can’t reach Aiteru/)).toBeOnTheScreen();
  expect(runtime.sessionStore.getState().user).toEqual(user);
});
