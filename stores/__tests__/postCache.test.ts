import AsyncStorage from '@react-native-async-storage/async-storage';

import type { User } from '@/api/generated';
import { createNumberedPost, createPage, getRoomTexts, getTimestamp } from '@/testing/chatFixtures';
import { createUser } from '@/testing/fixtures';
import { createTestRuntime } from '@/testing/runtime';

import { getStorageKey } from '../persistence';

const CACHE_KEY = getStorageKey('posts.daikoku');

async function createCachedRoom(postCount: number, user?: User) {
  const runtime = createTestRuntime({ user });
  runtime.postCache.start();
  const posts = Array.from({ length: postCount }, (_, index) => createNumberedPost(index + 1));
  runtime.postStore.getState().replaceRoom('daikoku', createPage(posts));
  await jest.runOnlyPendingTimersAsync();
  jest.mocked(AsyncStorage.setItem).mockClear();
  return runtime.postStore.getState();
}

async function restartApp() {
  const runtime = createTestRuntime();
  await runtime.postCache.restoreRooms();
  return runtime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores the 50 newest posts with their sync position', async () => {
  await createCachedRoom(60);

  const runtime = await restartApp();

  expect(getRoomTexts(runtime)).toEqual(Array.from({ length: 50 }, (_, index) => `Message ${index + 11}`));
  expect(runtime.postStore.getState().rooms.daikoku).toMatchObject({ hasOlder: true, nextSince: getTimestamp(60) });
});

it('writes once for a burst of posts', async () => {
  const { mergePosts } = await createCachedRoom(1);

  for (let sequence = 2; sequence < 100; sequence++) mergePosts([createNumberedPost(sequence)]);
  await jest.runOnlyPendingTimersAsync();

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

it('does not write for a change to a post that is not cached', async () => {
  const { mergePosts } = await createCachedRoom(60);

  mergePosts([createNumberedPost(1, { likeCount: 1, updatedAt: getTimestamp(61) })]);
  await jest.runOnlyPendingTimersAsync();

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it('does not restore the posts of another user', async () => {
  await createCachedRoom(1, createUser());

  expect(getRoomTexts(await restartApp())).toBeUndefined();
});

it.each([
  ['truncated', (value: string) => value.slice(0, 40)],
  ['older', (value: string) => value.replace('"version":1', '"version":0')],
])('discards a %s room', async (_description, corruptValue) => {
  await createCachedRoom(1);
  await AsyncStorage.setItem(CACHE_KEY, corruptValue((await AsyncStorage.getItem(CACHE_KEY)) ?? ''));

  expect(getRoomTexts(await restartApp())).toBeUndefined();
});
