import { describe, expect } from 'vitest';
import { it } from '../support/server.js';

describe('the profile', () => {
  it.for(['大黒', '👨‍👩‍👧'.repeat(20)])('accepts the nickname %s', async (nickname, { member }) => {
    await member.patch('/me', { nickname });

    expect((await member.get('/me')).body.nickname).toBe(nickname);
  });

  it.for([
    ['🇯🇵', 'VALIDATION_FAILED'],
    ['two\nlines', 'VALIDATION_FAILED'],
    ['\u3000\u3000', 'TEXT_BLANK'],
    ['a'.repeat(21), 'TEXT_TOO_LONG'],
  ])('refuses the nickname %j with %s', async ([nickname, code], { member }) => {
    expect(await member.patch('/me', { nickname })).toMatchObject({ status: 400, body: { code, field: 'nickname' } });
  });

  it('changes only the given fields, and never the role', async ({ member }) => {
    await member.patch('/me', { language: 'ja', role: 'admin' });

    expect((await member.get('/me')).body).toEqual({ ...member.user, language: 'ja' });
  });

  it('shows on earlier posts', async ({ server, member }) => {
    await member.addMessage();
    const avatarUrl = await member.addPhoto();

    await member.patch('/me', { nickname: 'Aki', avatarUrl });

    expect((await server.guest.getPostPage()).posts).toMatchObject([{ author: { nickname: 'Aki', avatarUrl } }]);
  });

  it('counts posts, hides and blocks', async ({ server, member }) => {
    const otherMember = await server.createMember();
    await member.addMessage();
    await member.delete(`/posts/${(await member.addMessage()).id}`);
    await member.reportPost((await otherMember.addMessage()).id);
    await member.put(`/me/blocks/${otherMember.id}`);

    expect((await member.get('/me/counts')).body).toEqual({
      postCount: 1,
      hiddenPostCount: 1,
      blockedUserCount: 1,
      reportQueueCount: null,
    });
  });
});

describe('an avatar', () => {
  it('is public only while it is current', async ({ server, member }) => {
    const [oldUrl, newUrl] = [await member.addPhoto(), await member.addPhoto()];
    await member.patch('/me', { avatarUrl: oldUrl });

    await member.patch('/me', { avatarUrl: newUrl });

    expect(await server.guest.get(newUrl)).toMatchObject({ status: 200 });
    expect(await server.guest.get(oldUrl)).toMatchObject({ status: 404 });
  });

  it('can be submitted again unchanged', async ({ member }) => {
    const avatarUrl = await member.addPhoto();
    await member.patch('/me', { avatarUrl });

    expect(await member.patch('/me', { avatarUrl })).toMatchObject({ status: 200, body: { avatarUrl } });
  });

  it("must be the member's own upload", async ({ server, member }) => {
    const avatarUrl = await (await server.createMember()).addPhoto();

    expect(await member.patch('/me', { avatarUrl })).toMatchObject({
      body: { code: 'INVALID_PHOTO', field: 'avatarUrl' },
    });
  });
});
