import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { runConcurrently } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('a profile update', () => {
  it('sends a new nickname to an open chat', async ({ server, member }) => {
    const post = await member.addMessage();
    const reader = await server.guest.joinRoom();

    await member.patch('/me', { nickname: 'Aki' });

    await reader.waitForEvent('message:update', { id: post.id, author: { ...post.author, nickname: 'Aki' } });
  });

  it('returns a new avatar from the next sync', async ({ server, member }) => {
    const post = await member.addMessage();
    const avatarUrl = await member.addPhoto();

    await member.patch('/me', { avatarUrl });

    const { posts } = await server.guest.getPostPage(`?since=${post.createdAt}`);
    expect(posts).toMatchObject([{ id: post.id, author: { avatarUrl }, isEdited: false }]);
  });

  it('announces only the posts among the newest 50', async ({ server, member }) => {
    await member.addMessage('51st newest');
    await member.addMessage('50th newest');
    const writers = await server.createMembers(7);
    await Promise.all(writers.map((writer) => runConcurrently(7, () => writer.addMessage())));
    const { nextSince } = await server.guest.getPostPage();

    await member.patch('/me', { nickname: 'Aki' });

    expect((await server.guest.getPostPage(`?since=${nextSince}`)).posts).toMatchObject([{ text: '50th newest' }]);
  });

  it('announces nothing when the nickname and the avatar stay the same', async ({ server, member }) => {
    const post = await member.addMessage();

    await expectSuccess(member.patch('/me', { nickname: member.user.nickname, language: 'ja' }));

    expect((await server.guest.getPostPage(`?since=${post.createdAt}`)).posts).toEqual([]);
  });

  it('is refused after 10 changes within an hour', async ({ member }) => {
    await runConcurrently(10, (index) => member.patch('/me', { nickname: `Aki ${index}` }));

    const response = await member.patch('/me', { nickname: 'One more' });

    expect(response).toMatchObject({ status: 429, body: { code: 'RATE_LIMITED', retryAfterSeconds: 3600 } });
  });
});
