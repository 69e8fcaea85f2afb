import { describe, expect } from 'vitest';
import type { Post } from '../../src/posts/schemas.js';
import { fetchChanges, putUnderReview, runConcurrently } from '../support/scenarios.js';
import { it, type TestServer } from '../support/server.js';

/** Posts as a new member every 25 messages, to stay within the chat limit. */
async function addMessages(server: TestServer, count: number) {
  const posts = [];
  let member = await server.createMember();
  for (let index = 1; index <= count; index++) {
    posts.push(await member.addMessage(`Message ${index}`));
    if (index % 25 === 0) member = await server.createMember();
  }
  return posts;
}

const getIds = (posts: Post[]) => posts.map(({ id }) => id);

describe('chat pages', () => {
  it('go back 50 posts at a time, each in ascending order', async ({ server }) => {
    const posts = await addMessages(server, 60);

    const newest = await server.guest.getPostPage();
    const older = await server.guest.getPostPage(`?before=${newest.posts[0]?.createdAt}`);

    expect([getIds(newest.posts), newest.hasMore]).toEqual([getIds(posts.slice(10)), true]);
    expect([getIds(older.posts), older.hasMore]).toEqual([getIds(posts.slice(0, 10)), false]);
  });

  it.for(['since=yesterday', 'before=2027-02-30T00:00:00Z', 'since=2027-01-01T00:00:00Z&before=2027-01-02T00:00:00Z'])(
    'refuse %s',
    async (query, { server }) => {
      expect(await server.guest.get(`/rest-areas/daikoku/posts?${query}`)).toMatchObject({ status: 400 });
    },
  );

  it.for(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'])(
    'accept the extreme time %s',
    async (time, { server }) => {
      expect(await server.guest.get(`/rest-areas/daikoku/posts?since=${time}`)).toMatchObject({ status: 200 });
    },
  );
});

describe('incremental sync', () => {
  it('returns the posts of one millisecond in order', async ({ server, member }) => {
    const { nextSince } = await server.guest.getPostPage();
    for (const text of ['A', 'B', 'C']) await member.addMessage(text);

    const { changes } = await fetchChanges(server.guest, nextSince);

    expect(changes.map(({ text }) => text)).toEqual(['A', 'B', 'C']);
  });

  it("accepts a post's createdAt, and excludes that post", async ({ server, member }) => {
    const first = await member.addMessage();
    const second = await member.addMessage();

    expect(getIds((await fetchChanges(server.guest, first.createdAt)).changes)).toEqual([second.id]);
  });

  it('returns edits, deletions, reviews and counts, oldest change first', async ({ server, member }) => {
    const liked = await member.addMessage();
    const reviewed = await member.addMessage();
    const deleted = await member.addMessage();
    const edited = await member.addMessage();
    const { nextSince } = await server.guest.getPostPage();
    await member.patch(`/posts/${edited.id}`, { text: 'Edited' });
    await member.delete(`/posts/${deleted.id}`);
    await putUnderReview(server, reviewed.id);
    await member.put(`/posts/${liked.id}/like`);

    expect((await fetchChanges(server.guest, nextSince)).changes).toMatchObject([
      { id: edited.id, text: 'Edited', isEdited: true },
      { id: deleted.id, text: '', state: 'deleted' },
      { id: reviewed.id, text: '', state: 'underReview' },
      { id: liked.id, likeCount: 1 },
    ]);
  });

  it('returns nothing the second time', async ({ server, member }) => {
    await member.addMessage();
    const { nextSince } = await fetchChanges(server.guest, '2027-01-01T00:00:00Z');

    expect(await fetchChanges(server.guest, nextSince)).toEqual({ changes: [], nextSince });
  });

  it('returns every post of a change that spans several pages', async ({ server, member }) => {
    for (let hour = 0; hour < 4; hour++) {
      await runConcurrently(30, () => member.addMessage());
      server.clock.advanceHours(1);
    }
    const { nextSince } = await server.guest.getPostPage();

    await member.delete('/me');

    expect(new Set(getIds((await fetchChanges(server.guest, nextSince)).changes)).size).toBe(120);
  });

  it(
    'gives a reader that keeps disconnecting all 1,000 posts of 8 writers, in order',
    { timeout: 180_000 },
    async ({ server }) => {
      const receivedPosts = new Map<string, Post>();
      let since = (await server.guest.getPostPage()).nextSince;
      async function reconnectAndSync() {
        const socket = await server.guest.joinRoom();
        const { changes, nextSince } = await fetchChanges(server.guest, since);
        socket.socket.disconnect();
        for (const post of [...socket.getPayloads<Post>('message:new'), ...changes]) receivedPosts.set(post.id, post);
        since = nextSince;
      }

      let isWriting = true;
      const writing = runConcurrently(8, () => addMessages(server, 125)).finally(() => (isWriting = false));
      while (isWriting) await reconnectAndSync();
      await writing;
      await reconnectAndSync();

      const storedPosts = await server.queryRows('SELECT id FROM posts ORDER BY created_at');
      const orderedPosts = [...receivedPosts.values()].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
      expect(orderedPosts).toHaveLength(1000);
      expect(getIds(orderedPosts)).toEqual(storedPosts.map(({ id }) => id));
    },
  );
});
