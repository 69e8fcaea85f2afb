import { NetworkError } from '@/api/errors';
import type { Post, User } from '@/api/generated';
import { startPostSync } from '@/context/postLifecycle';
import { createNumberedPost, createPage, getRoomTexts, getTimestamp } from '@/testing/chatFixtures';
import { createDeferred } from '@/testing/deferred';
import { createRestArea, createUser } from '@/testing/fixtures';
import { createTestRuntime, stubApi } from '@/testing/runtime';
import { stubSocket } from '@/testing/socket';

const member = createUser();

/** A connected app that holds Daikoku's room up to "Message 1". */
function startApp(user: User = member) {
  const runtime = createTestRuntime({ user, restAreas: [createRestArea(), createRestArea({ id: 'shibaura' })] });
  runtime.postStore.getState().replaceRoom('daikoku', createPage([createNumberedPost(1)]));
  startPostSync(runtime);
  const listPosts = stubApi(runtime, 'listPosts', createPage([], { nextSince: getTimestamp(1) }));
  const getQueries = () => listPosts.mock.calls.map(([options]) => options.query);
  return { ...runtime, ...stubSocket(runtime), listPosts, getQueries };
}

function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('fetches nothing until the join is acknowledged', async () => {
  const app = startApp();
  const ack = createDeferred();
  app.joinRoom.mockReturnValue(ack.promise);

  app.postSync.subscribeToRoom('daikoku');
  await flushTasks();
  expect(app.listPosts).not.toHaveBeenCalled();

  ack.resolve({ ok: true });
  await flushTasks();
  expect(app.getQueries()).toEqual([{ since: getTimestamp(1) }]);
});

it('stays in a room until its last subscriber leaves', async () => {
  const app = startApp();
  const unsubscribeChat = app.postSync.subscribeToRoom('daikoku');
  const unsubscribeThread = app.postSync.subscribeToRoom('daikoku');

  unsubscribeThread();
  expect(app.leaveRoom).not.toHaveBeenCalled();

  unsubscribeChat();
  expect(app.leaveRoom).toHaveBeenCalledWith({ restAreaId: 'daikoku' });
});

it('does not advance nextSince on a live event', async () => {
  const app = startApp();
  await app.receiveEvent('message:new', createNumberedPost(9));

  await app.postSync.syncRoom('daikoku');

  expect(app.getQueries()).toEqual([{ since: getTimestamp(1) }]);
});

it('follows nextSince until hasMore is false', async () => {
  const app = startApp();
  app.listPosts
    .mockResolvedValueOnce({ data: createPage([createNumberedPost(2)], { hasMore: true }) })
    .mockResolvedValueOnce({ data: createPage([createNumberedPost(3)]) });

  await app.postSync.syncRoom('daikoku');

  expect(app.getQueries()).toEqual([{ since: getTimestamp(1) }, { since: getTimestamp(2) }]);
  expect(getRoomTexts(app)).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

it('reloads the newest page after 5 pages of changes', async () => {
  const app = startApp();
  app.listPosts.mockImplementation(async ({ query }) => ({
    data: createPage([createNumberedPost(query.since ? 2 : 900)], { hasMore: true }),
  }));

  await app.postSync.syncRoom('daikoku');

  expect(app.listPosts).toHaveBeenCalledTimes(6);
  expect(getRoomTexts(app)).toEqual(['Message 900']);
});

it('syncs the remaining rest areas after one fails', async () => {
  const app = startApp();
  app.listPosts.mockRejectedValueOnce(new NetworkError('timeout'));

  await app.postSync.syncAllRooms();

  expect(app.postStore.getState().rooms.shibaura).toBeDefined();
});

it('syncs the closed rooms at once on the first connection', async () => {
  const app = startApp();

  await app.receiveEvent('connect');

  expect(app.listPosts).toHaveBeenCalledTimes(2);
});

it('delays only the closed rooms after a lost connection', async () => {
  const app = startApp();
  app.postSync.subscribeToRoom('daikoku');
  await app.receiveEvent('disconnect', 'transport close');
  app.listPosts.mockClear();
  const getSyncedIds = () => app.listPosts.mock.calls.map(([options]) => options.path.id);

  await app.receiveEvent('connect');
  expect(getSyncedIds()).toEqual(['daikoku']);

  await jest.advanceTimersByTimeAsync(30_000);
  expect(getSyncedIds()).toEqual(['daikoku', 'shibaura']);
});

it('retries a failed sync of a live room', async () => {
  const app = startApp();
  app.listPosts
    .mockRejectedValueOnce(new NetworkError('timeout'))
    .mockResolvedValueOnce({ data: createPage([createNumberedPost(2)]) });

  app.postSync.subscribeToRoom('daikoku');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getRoomTexts(app)).toEqual(['Message 1', 'Message 2']);
});

it('reloads the rooms after an Unblock', async () => {
  const app = startApp();
  app.filterStore.getState().setFilter('blockedUserIds', 'kenta', true);
  app.listPosts.mockResolvedValueOnce({ data: createPage([createNumberedPost(0), createNumberedPost(1)]) });

  app.filterStore.getState().setFilter('blockedUserIds', 'kenta', false);
  await flushTasks();

  expect(app.getQueries()[0]).toEqual({});
  expect(getRoomTexts(app)).toEqual(['Message 0', 'Message 1']);
});

it.each([
  ['the author', member, member.id, 'Message 1'],
  ['an administrator', createUser({ role: 'admin' }), 'kenta', 'Message 1'],
  ['another member', member, 'kenta', ''],
])('leaves %s the right text after an underReview broadcast', async (_description, user, userId, expectedText) => {
  const app = startApp(user);
  const post = createNumberedPost(1, { userId, state: 'underReview', updatedAt: getTimestamp(2) });
  stubApi(app, 'getPost', post);

  await app.receiveEvent('message:update', { ...post, text: '' });

  expect(getRoomTexts(app)).toEqual([expectedText]);
});

it('discards the posts and a response in flight when the user changes', async () => {
  const app = startApp();
  const response = createDeferred<{ data: Post }>();
  const request = app.postSync.storeResponse(response.promise);

  await app.sessionActions.signOut();
  response.resolve({ data: createNumberedPost(2) });
  await request;

  expect(app.postStore.getState().postsById.size).toBe(0);
});

it('clears the draft whose key a synced post carries', async () => {
  const app = startApp();
  app.draftStore.getState().updateDraft(member.id, 'chat:daikoku', { text: 'On my way' });
  const idempotencyKey = app.draftStore.getState().draftsByUserId[member.id]?.['chat:daikoku']?.idempotencyKey;
  app.listPosts.mockResolvedValueOnce({
    data: createPage([createNumberedPost(2, { userId: member.id, idempotencyKey })]),
  });

  await app.postSync.syncRoom('daikoku');

  expect(app.draftStore.getState().draftsByUserId).toEqual({});
});
