import { describe, expect } from 'vitest';
import type { Post } from '../../src/posts/schemas.js';
import { it } from '../support/server.js';
import { connectSocket } from '../support/socket.js';

const MESSAGE = { restAreaId: 'daikoku', text: 'Hello', idempotencyKey: 'key-1' };

describe('the handshake', () => {
  it.for([['not-a-session'], [42], [{ nested: true }]])('refuses the token %j', async ([token], { server }) => {
    await expect(connectSocket(server.baseUrl, token)).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
  });
});

describe('message:send', () => {
  it('acknowledges with the post', async ({ member }) => {
    const socket = await member.connectSocket();

    expect(await socket.emit('message:send', MESSAGE)).toMatchObject({
      ok: true,
      post: { kind: 'chat', text: 'Hello', author: { id: member.id }, isLiked: false },
    });
  });

  it('reaches a guest in the room, without isLiked', async ({ server, member }) => {
    const reader = await server.guest.joinRoom();

    const { post } = await (await member.connectSocket()).emit('message:send', MESSAGE);

    await reader.waitForEvent('message:new', { id: post.id });
    expect(reader.getPayloads('message:new')).toEqual([{ ...post, isLiked: undefined }]);
  });

  it('creates one message for three concurrent sends with one key', async ({ server, member }) => {
    const socket = await member.connectSocket();

    const acks = await Promise.all([1, 2, 3].map(() => socket.emit('message:send', MESSAGE)));

    const { posts } = await server.guest.getPostPage();
    expect(posts).toHaveLength(1);
    expect(acks).toMatchObject(Array(3).fill({ ok: true, post: { id: posts[0]?.id } }));
  });

  it('broadcasts one message when the ack is lost and the sender retries on a new socket', async ({
    server,
    member,
  }) => {
    const reader = await server.guest.joinRoom();
    (await member.connectSocket()).socket.emit('message:send', MESSAGE);
    await reader.waitForEvent('message:new', { text: 'Hello' });

    await (await member.connectSocket()).emit('message:send', MESSAGE);

    await member.addMessage('Next');
    await reader.waitForEvent('message:new', { text: 'Next' });
    expect(reader.getPayloads<Post>('message:new').map(({ text }) => text)).toEqual(['Hello', 'Next']);
  });

  it('keeps the order of messages that are sent without waiting', async ({ server, member }) => {
    const reader = await server.guest.joinRoom();
    const socket = await member.connectSocket();
    const texts = Array.from({ length: 20 }, (_, index) => `message-${index}`);

    for (const text of texts) socket.socket.emit('message:send', { ...MESSAGE, text, idempotencyKey: text });

    await expect.poll(() => reader.getPayloads<Post>('message:new').map(({ text }) => text)).toEqual(texts);
  });

  it('refuses text over the limit with the limit', async ({ member }) => {
    const socket = await member.connectSocket();

    expect(await socket.emit('message:send', { ...MESSAGE, text: 'a'.repeat(501) })).toMatchObject({
      ok: false,
      code: 'TEXT_TOO_LONG',
      field: 'text',
      maxLength: 500,
    });
  });

  it('refuses a session that has expired since the handshake', async ({ server, member }) => {
    const socket = await member.connectSocket();
    server.clock.advanceDays(91);

    expect(await socket.emit('message:send', MESSAGE)).toMatchObject({ ok: false, code: 'UNAUTHENTICATED' });
  });
});

describe('rooms', () => {
  it('deliver nothing after room:leave', async ({ server, member }) => {
    const reader = await server.guest.joinRoom('daikoku');
    await reader.emit('room:join', { restAreaId: 'shibaura' });
    await reader.emit('room:leave', { restAreaId: 'daikoku' });

    await member.createChatPost('daikoku', { text: 'Left' });
    await member.createChatPost('shibaura', { text: 'Joined' });

    await reader.waitForEvent('message:new', { text: 'Joined' });
    expect(reader.getPayloads('message:new')).toHaveLength(1);
  });

  it('exist only for rest areas', async ({ server }) => {
    const socket = await server.guest.connectSocket();

    expect(await socket.emit('room:join', { restAreaId: 'ebina' })).toMatchObject({ ok: false, code: 'NOT_FOUND' });
  });
});

describe('a socket with invalid input', () => {
  it.for([[null], ['text'], [[]], [{ restAreaId: 7 }]])(
    'gets VALIDATION_FAILED for %j',
    async ([payload], { member }) => {
      const socket = await member.connectSocket();

      expect(await socket.emit('message:send', payload)).toMatchObject({ ok: false, code: 'VALIDATION_FAILED' });
    },
  );

  it('gets NOT_FOUND for an unknown event', async ({ server }) => {
    const socket = await server.guest.connectSocket();

    expect(await socket.emit('constructor', {})).toMatchObject({ ok: false, code: 'NOT_FOUND' });
  });

  it('is limited to 100 events in 10 seconds', async ({ server }) => {
    const socket = await server.guest.connectSocket();

    const acks = await Promise.all(Array.from({ length: 101 }, () => socket.emit('room:leave', MESSAGE)));

    expect(acks.filter(({ ok }) => !ok)).toMatchObject([
      { code: 'RATE_LIMITED', retryAfterSeconds: expect.any(Number) },
    ]);
  });

  it('is disconnected for a payload over 32 KB', async ({ member }) => {
    const socket = await member.connectSocket();

    socket.socket.emit('message:send', { ...MESSAGE, padding: 'a'.repeat(32 * 1024) });

    await socket.waitForDisconnect();
  });
});
