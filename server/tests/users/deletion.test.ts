import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { addPostWithPhoto, listMediaFiles, restrictMember } from '../support/scenarios.js';
import { it, type TestServer } from '../support/server.js';

async function dumpTables(server: TestServer) {
  const tables = await server.queryRows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  return JSON.stringify(
    await Promise.all(tables.map(({ tablename }) => server.queryRows(`SELECT * FROM ${tablename}`))),
  );
}

describe('account deletion', () => {
  it('revokes every session and closes its sockets', async ({ server, member }) => {
    const otherSession = await server.createMember(member.name);
    const socket = await otherSession.connectSocket();

    await member.delete('/me');

    await socket.waitForDisconnect();
    expect([(await member.get('/me')).status, (await otherSession.get('/me')).status]).toEqual([401, 401]);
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

  it('does not deadlock with concurrent actions on the same content', async ({ server, member, admin }) => {
    const post = await addPostWithPhoto(member);
    const others = await server.createMembers(4);

    const responses = await Promise.all([
      ...others.flatMap((other) => [
        other.reportPost(post.id),
        other.createComment(post.id, 'Hi'),
        other.put(`/me/blocks/${member.id}`),
      ]),
      member.delete('/me'),
      member.createChatPost('shibaura', { text: 'Last words' }),
      admin.put(`/admin/users/${member.id}/restriction`, { durationDays: 1, removeRecentPosts: true }),
    ]);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await server.queryRows('SELECT id FROM posts WHERE user_id = $1', [member.id])).toEqual([]);
  });
});

describe('the job that a deletion enqueues', () => {
  it("erases the member's files, and nobody else's", async ({ server, member }) => {
    const { photoUrl } = await addPostWithPhoto(await server.createMember());
    await addPostWithPhoto(member);
    await member.patch('/me', { avatarUrl: await member.addPhoto() });
    await member.addPhoto();
    await member.delete('/me');

    await server.runQueuedJobs();

    expect(await listMediaFiles(server)).toHaveLength(2);
    expect(await server.guest.get(photoUrl)).toMatchObject({ status: 200 });
  });

  it('leaves no id, subject, nickname, reported text or report note in any table', async ({ server, member }) => {
    const otherMember = await server.createMember();
    const otherPost = await otherMember.addMessage();
    await member.patch('/me', { nickname: 'private-nickname' });
    await otherMember.reportPost((await member.addMessage('private-text')).id);
    await otherMember.put(`/me/blocks/${member.id}`);
    await member.addComment(otherPost.id, 'private-comment');
    await member.put(`/posts/${otherPost.id}/like`);
    await member.post(`/posts/${otherPost.id}/reports`, { reason: 'other', note: 'private-note' });
    await member.delete('/me?deleteMessages=true');

    await server.runQueuedJobs();

    expect(await dumpTables(server)).not.toMatch(new RegExp(`private-|${member.id}|${member.name}`));
  });

  it('leaves a reported post that is still visible in the queue', async ({ server, member, admin }) => {
    await admin.reportPost((await member.addMessage('Still here')).id);
    await member.delete('/me');

    await server.runQueuedJobs();

    expect((await admin.get('/admin/reports')).body.items).toMatchObject([{ author: null, text: 'Still here' }]);
  });
});

describe('signing up again', () => {
  it('creates a new account', async ({ server, member }) => {
    await member.delete('/me');

    const { body } = await server.guest.post('/auth/google', { idToken: `dev:${member.name}` });

    expect(body.isNew).toBe(true);
    expect(body.user.id).not.toBe(member.id);
  });

  it('keeps a restriction', async ({ server, member, admin }) => {
    await restrictMember(admin, member, 7);
    await member.delete('/me');
    await server.runQueuedJobs();

    const newAccount = await server.createMember(member.name);

    expect(await newAccount.createChatPost('daikoku', { text: 'Back' })).toMatchObject({
      status: 403,
      body: { restrictedUntil: '2027-01-16T03:00:00.000Z' },
    });
  });

  it('keeps a permanent restriction beyond 30 days', async ({ server, member, admin }) => {
    await restrictMember(admin, member, null);
    await member.delete('/me');
    server.clock.advanceDays(400);
    await server.runJob('delete-expired-account-records');

    expect((await server.createMember(member.name)).user.isPermanentlyRestricted).toBe(true);
  });

  it('keeps the reward cooldown', async ({ server, member }) => {
    const nextRewardAt = '2027-01-10T03:00:00.000Z';
    await server.queryRows('UPDATE users SET next_reward_at = $1', [nextRewardAt]);
    await member.delete('/me');

    expect((await server.createMember(member.name)).user.nextRewardAt).toBe(nextRewardAt);
  });
});

describe('the hash of the subject', () => {
  it('is kept for 30 days', async ({ server, member }) => {
    const listHashesAfter = async (days: number) => {
      server.clock.advanceDays(days);
      await server.runJob('delete-expired-account-records');
      return server.queryRows('SELECT subject_hash FROM deleted_accounts');
    };

    await member.delete('/me');

    const expectedHash = createHash('sha256').update(`dev:${member.name}`).digest();
    expect(await listHashesAfter(29)).toEqual([{ subject_hash: expectedHash }]);
    expect(await listHashesAfter(1)).toEqual([]);
  });
});
