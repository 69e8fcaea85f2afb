import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { addPostWithPhoto } from '../support/scenarios.js';
import { it } from '../support/server.js';

const EVERY_DAY_OF_2026 = `generate_series(timestamptz '2026-01-01', '2026-12-31', '1 day') AS day`;

describe('account deletion', () => {
  it('revokes every session', async ({ server, member }) => {
    const otherSession = await server.createMember(member.name);

    await member.delete('/me');

    expect([(await member.get('/me')).status, (await otherSession.get('/me')).status]).toEqual([401, 401]);
  });

  it('disconnects the sockets of other sessions', async ({ server, member }) => {
    const socket = await (await server.createMember(member.name)).connectSocket();

    await member.delete('/me');

    await socket.waitForDisconnect();
  });

  it('keeps posts and comments without their author, live and in sync', async ({ server, member }) => {
    const post = await member.addMessage();
    await member.addComment(post.id);
    const { nextSince } = await server.guest.getPostPage();
    const socket = await server.guest.joinRoom();

    await member.delete('/me');

    const anonymous = { userId: null, author: null, state: 'visible' };
    await socket.waitForEvent('message:update', { ...anonymous, text: 'Hello' });
    await socket.waitForEvent('comment:update', { ...anonymous, text: 'Thanks' });
    expect((await server.guest.getPostPage(`?since=${nextSince}`)).posts).toMatchObject([anonymous]);
  });

  it('stops serving photos and the avatar before the job runs', async ({ server, member }) => {
    const { photoUrl } = await addPostWithPhoto(member);
    const avatarUrl = await member.addPhoto();
    await member.patch('/me', { avatarUrl });

    await member.delete('/me');

    expect([(await server.guest.get(photoUrl)).status, (await server.guest.get(avatarUrl)).status]).toEqual([404, 404]);
    expect(await server.guest.getRestArea()).toMatchObject({ status: 'full', photos: [] });
  });

  it('removes a message that was only a photo', async ({ server, member }) => {
    await member.addMessage('', { photoUrl: await member.addPhoto() });

    await member.delete('/me');

    expect((await server.guest.getPostPage()).posts).toMatchObject([{ state: 'deleted' }]);
  });

  it('also deletes posts and comments on request', async ({ server, member }) => {
    const otherPost = await (await server.createMember()).addMessage();
    await member.addComment(otherPost.id);
    await member.addMessage();

    await member.delete('/me?deleteMessages=true');

    expect((await server.guest.getPostPage()).posts).toMatchObject([
      { state: 'visible', commentCount: 0 },
      { state: 'deleted', text: '' },
    ]);
    expect((await server.guest.get(`/posts/${otherPost.id}/comments`)).body.comments).toMatchObject([
      { state: 'deleted' },
    ]);
  });

  it('anonymizes the posts that are created concurrently', async ({ server, member }) => {
    await member.addMessage();

    await Promise.all([
      member.createChatPost('shibaura', { text: 'Concurrent' }),
      expectSuccess(member.delete('/me')),
      member.createChatPost('hakozaki', { text: 'Concurrent' }),
    ]);

    expect(await server.queryRows('SELECT DISTINCT user_id FROM posts')).toEqual([{ user_id: null }]);
  });
});

describe('deleting an account with a long history', () => {
  it.for([
    [
      'posts',
      `INSERT INTO posts (rest_area_id, user_id, kind, text, idempotency_key, created_at, updated_at)
       SELECT 'daikoku', $1, 'chat', 'Hello', day, day, day FROM ${EVERY_DAY_OF_2026}`,
    ],
    [
      'comments',
      `INSERT INTO comments (post_id, user_id, text, idempotency_key, created_at)
       SELECT posts.id, $1, 'Thanks', day, day FROM posts, ${EVERY_DAY_OF_2026}`,
    ],
  ] as const)('of %s sends one sync:required instead of the updates', async ([, sql], { server, member }) => {
    const otherMember = await server.createMember();
    await otherMember.addMessage();
    await server.queryRows(sql, [member.id]);
    const socket = await server.guest.joinRoom();

    await expectSuccess(member.delete('/me'));

    await otherMember.addMessage('After the deletion');
    await socket.waitForEvent('message:new', { text: 'After the deletion' });
    expect(socket.events.map(({ name }) => name).filter((name) => name !== 'message:new')).toEqual(['sync:required']);
  });
});
