import { describe, expect } from 'vitest';
import type { Comment } from '../../src/comments/schemas.js';
import { runConcurrently } from '../support/scenarios.js';
import { it as baseIt } from '../support/server.js';

const it = baseIt.extend<{ postId: string }>({
  postId: async ({ member }, use) => use((await member.addMessage()).id),
});

describe('a new comment', () => {
  it('reaches the room together with the new count', async ({ server, member, postId }) => {
    const socket = await server.guest.joinRoom();

    const comment = await member.addComment(postId);

    await socket.waitForEvent('comment:new', comment);
    await socket.waitForEvent('message:update', { id: postId, commentCount: 1 });
  });

  it('is created once for a repeated idempotency key', async ({ member, postId }) => {
    const responses = await runConcurrently(3, () => member.createComment(postId, 'Thanks', 'key-1'));

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect((await member.get(`/posts/${postId}`)).body.commentCount).toBe(1);
  });

  it('is limited to 300 characters', async ({ member, postId }) => {
    expect(await member.createComment(postId, '🇯🇵'.repeat(300))).toMatchObject({ status: 201 });
    expect(await member.createComment(postId, '🇯🇵'.repeat(301))).toMatchObject({
      body: { code: 'TEXT_TOO_LONG', maxLength: 300 },
    });
  });

  it('cannot be blank', async ({ member, postId }) => {
    expect(await member.createComment(postId, '\u3000')).toMatchObject({ status: 400, body: { code: 'TEXT_BLANK' } });
  });

  it('is refused on a deleted post', async ({ member, postId }) => {
    await member.delete(`/posts/${postId}`);

    expect(await member.createComment(postId, 'Hi')).toMatchObject({ status: 409, body: { code: 'POST_NOT_VISIBLE' } });
  });
});

describe('a thread', () => {
  it('goes back 50 comments at a time, each page in ascending order', async ({ server, member, postId }) => {
    const comments: Comment[] = [];
    for (let index = 0; index < 55; index++) comments.push(await member.addComment(postId, `Comment ${index}`));

    const newest = await server.guest.get(`/posts/${postId}/comments`);
    const older = await server.guest.get(`/posts/${postId}/comments?before=${comments[5]?.createdAt}`);

    expect(newest.body).toEqual({ comments: comments.slice(5), hasMore: true });
    expect(older.body).toEqual({ comments: comments.slice(0, 5), hasMore: false });
  });

  it('stays readable under a deleted post', async ({ server, member, postId }) => {
    const comment = await member.addComment(postId);

    await member.delete(`/posts/${postId}`);

    expect((await server.guest.get(`/posts/${postId}/comments`)).body.comments).toEqual([comment]);
  });
});

describe('a deleted comment', () => {
  it('becomes a placeholder, live', async ({ server, member, postId }) => {
    const { id } = await member.addComment(postId);
    const socket = await server.guest.joinRoom();

    await member.delete(`/comments/${id}`);

    const placeholder = { id, state: 'deleted', text: '' };
    await socket.waitForEvent('comment:update', placeholder);
    expect((await server.guest.get(`/posts/${postId}/comments`)).body.comments).toMatchObject([placeholder]);
  });

  it('leaves the count once', async ({ member, postId }) => {
    await member.addComment(postId);
    const { id } = await member.addComment(postId);

    await runConcurrently(3, () => member.delete(`/comments/${id}`));

    expect((await member.get(`/posts/${postId}`)).body.commentCount).toBe(1);
  });
});
