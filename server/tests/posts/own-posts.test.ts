import { describe, expect } from 'vitest';
import { putUnderReview } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('editing', () => {
  it('marks the post as edited, live', async ({ server, member }) => {
    const post = await member.addMessage('Typo');
    const socket = await server.guest.joinRoom();

    await member.patch(`/posts/${post.id}`, { text: 'Fixed' });

    await socket.waitForEvent('message:update', {
      id: post.id,
      text: 'Fixed',
      isEdited: true,
      createdAt: post.createdAt,
    });
  });

  it('cannot change the reported status', async ({ member }) => {
    const post = await member.addStatus('daikoku', { congestion: 'full' });

    const { body } = await member.patch(`/posts/${post.id}`, { text: 'Note', congestion: 'empty' });

    expect(body).toMatchObject({ text: 'Note', congestion: 'full' });
  });

  it('keeps the 200-character limit of a status post', async ({ member }) => {
    const post = await member.addStatus('daikoku', { congestion: 'full' });

    expect(await member.patch(`/posts/${post.id}`, { text: 'a'.repeat(201) })).toMatchObject({
      body: { maxLength: 200 },
    });
  });

  it('cannot blank a message without a photo', async ({ member }) => {
    const post = await member.addMessage();

    expect(await member.patch(`/posts/${post.id}`, { text: ' ' })).toMatchObject({ body: { code: 'TEXT_BLANK' } });
  });

  it('is refused under review', async ({ server, member }) => {
    const post = await member.addMessage();
    await putUnderReview(server, post.id);

    expect(await member.patch(`/posts/${post.id}`, { text: 'New' })).toMatchObject({
      status: 409,
      body: { code: 'POST_NOT_VISIBLE' },
    });
  });
});

describe('deleting', () => {
  it('leaves a placeholder in the chat', async ({ server, member }) => {
    const post = await member.addMessage();

    await member.delete(`/posts/${post.id}`);

    expect((await server.guest.getPostPage()).posts).toMatchObject([{ id: post.id, state: 'deleted', text: '' }]);
  });

  it('erases the stored text', async ({ server, member }) => {
    await member.delete(`/posts/${(await member.addMessage()).id}`);

    expect(await server.queryRows('SELECT text FROM posts')).toEqual([{ text: '' }]);
  });

  it('can be repeated', async ({ member }) => {
    const post = await member.addMessage();
    const first = await member.delete(`/posts/${post.id}`);

    expect(await member.delete(`/posts/${post.id}`)).toMatchObject({ status: 200, body: first.body });
  });
});

describe('the list of own posts', () => {
  it('is newest first, without deleted posts', async ({ member }) => {
    await member.addMessage('First');
    await member.delete(`/posts/${(await member.addMessage('Second')).id}`);
    await member.addMessage('Third');

    expect((await member.get('/me/posts')).body).toMatchObject({
      posts: [{ text: 'Third' }, { text: 'First' }],
      hasMore: false,
    });
  });

  it('loses no post to equal timestamps at the end of a page', async ({ server, member }) => {
    for (let hour = 0; hour < 18; hour++) {
      for (const id of ['daikoku', 'shibaura', 'hakozaki']) await member.createChatPost(id, { text: 'Hello' });
      server.clock.advanceHours(1);
    }

    const first = (await member.get('/me/posts')).body;
    const second = (await member.get(`/me/posts?before=${first.posts.at(-1).createdAt}`)).body;

    expect([first.posts.length, first.hasMore, second.posts.length, second.hasMore]).toEqual([51, true, 3, false]);
  });
});
