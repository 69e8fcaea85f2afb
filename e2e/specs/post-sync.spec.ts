import { createApi } from '@/api/createApi';
import { createSocket } from '@/api/createSocket';
import { isExpectedError } from '@/api/errors';
import type { Post } from '@/api/generated';
import { createPostStore, getPosts } from '@/stores/postStore';
import { createPostSync } from '@/stores/postSync';

import { expect, test } from '../support/fixtures';
import type { ServerClient } from '../support/serverClient';

const WRITER_COUNT = 8;
const POST_COUNT = 1000;
/** Each writer changes its member after this many posts, to stay under the hourly limit. */
const POSTS_PER_MEMBER = 25;
/** In posts written: the reader is disconnected for the last 30 of every 70. */
const CYCLE_LENGTH = 70;
const CONNECTED_LENGTH = 40;

/** The app's own API client, socket, store and sync, as a guest in Daikoku's chat. */
function startReader(apiUrl: string) {
  const getToken = () => null;
  const socket = createSocket(apiUrl, getToken);
  const postStore = createPostStore();
  const defects: unknown[] = [];
  const postSync = createPostSync({
    api: createApi({ apiUrl, getToken, onSessionRejected() {}, onServerTime() {} }),
    socket,
    postStore,
    getUser: () => null,
    getRestAreaIds: () => ['daikoku'],
    onPostReceived() {},
    onAckTimeout: () => socket.disconnect().connect(),
    runInBackground: (task) => void task.catch((error) => isExpectedError(error) || defects.push(error)),
  });
  const subscriptions = [postSync.start(), postSync.subscribeToRoom('daikoku')];
  socket.connect();
  return {
    socket,
    postSync,
    defects,
    getRoom: () => postStore.getState().rooms.daikoku,
    getPosts: () => getPosts(postStore.getState(), postStore.getState().rooms.daikoku?.postIds ?? []),
    stop() {
      socket.disconnect();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

async function writePosts(server: ServerClient, writerIndex: number, onPostWritten: () => void) {
  for (let memberIndex = 0; memberIndex < POST_COUNT / WRITER_COUNT / POSTS_PER_MEMBER; memberIndex++) {
    const member = await server.signIn(`Writer${writerIndex}x${memberIndex}`);
    for (let postIndex = 0; postIndex < POSTS_PER_MEMBER; postIndex++) {
      await member.createChatPost('daikoku', { text: `${member.name} ${postIndex}` });
      onPostWritten();
    }
  }
}

async function listAllPosts(server: ServerClient, before?: string): Promise<Post[]> {
  const { posts, hasMore } = (await server.guestApi.listPosts({ path: { id: 'daikoku' }, query: { before } })).data;
  return hasMore ? [...(await listAllPosts(server, posts[0]?.createdAt)), ...posts] : posts;
}

test('a reader that keeps disconnecting ends with the 1,000 posts of 8 writers, in order', async ({ server }) => {
  const reader = startReader(server.url);
  await expect.poll(reader.getRoom).toBeDefined();
  let writtenCount = 0;
  function handlePostWritten() {
    writtenCount++;
    if (writtenCount % CYCLE_LENGTH === CONNECTED_LENGTH) reader.socket.disconnect();
    if (writtenCount % CYCLE_LENGTH === 0) reader.socket.connect();
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, (_, index) => writePosts(server, index, handlePostWritten)));

  const serverPosts = await listAllPosts(server);
  expect(serverPosts).toHaveLength(POST_COUNT);
  await expect
    .poll(
      async () => {
        // A reader that fell more than five pages behind holds only the newest ones, and scrolls up for the rest.
        await reader.postSync.loadOlderPosts('daikoku');
        return reader.getPosts().length;
      },
      { intervals: [50] },
    )
    .toBe(POST_COUNT);
  expect(reader.getPosts()).toEqual(serverPosts);
  expect(reader.defects).toEqual([]);
  reader.stop();
});
