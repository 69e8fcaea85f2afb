import AsyncStorage from '@react-native-async-storage/async-storage';

import { getStorageKey } from '@/stores/persistence';
import { createRestArea, createUser } from '@/testing/fixtures';
import { createTestRuntime } from '@/testing/runtime';

import { restoreRuntime } from '../runtimeLifecycle';

const user = createUser();

/** Stores a session, a list and a draft, and returns a second runtime on the same storage. */
async function createRestartedRuntime() {
  const { services, draftStore } = createTestRuntime({ user, restAreas: [createRestArea()] });
  await services.tokenStorage.setItem('sessionToken', 'session-token');
  draftStore.getState().updateDraft(user.id, 'chat:daikoku', { text: 'Unsent' });
  return createTestRuntime({ services });
}

it('restores the member and the list without a request', async () => {
  const runtime = await createRestartedRuntime();

  await restoreRuntime(runtime);

  expect(runtime.sessionStore.getState().user).toEqual(user);
  expect(runtime.restAreaStore.getState().restAreas).toMatchObject([{ id: 'daikoku' }]);
});

it.each([
  ['truncated', '{"state":{"restAr'],
  ['malformed', JSON.stringify({ state: { restAreas: [{ id: 7 }], updatedAtMs: 1 }, version: 1 })],
  ['older', JSON.stringify({ state: { restAreas: [], updatedAtMs: 1 }, version: 0 })],
])('discards a %s cache without touching the drafts or the session', async (_description, storedValue) => {
  const runtime = await createRestartedRuntime();
  await AsyncStorage.setItem(getStorageKey('rest-areas'), storedValue);

  await restoreRuntime(runtime);

  expect(runtime.restAreaStore.getState().restAreas).toBeNull();
  expect(runtime.sessionStore.getState().token).toBe('session-token');
  expect(runtime.draftStore.getState().draftsByUserId[user.id]?.['chat:daikoku']?.text).toBe('Unsent');
});

it('starts as a guest when the token is gone', async () => {
  const runtime = await createRestartedRuntime();
  await runtime.services.tokenStorage.removeItem('sessionToken');

  await restoreRuntime(runtime);

  expect(runtime.sessionStore.getState().user).toBeNull();
});
