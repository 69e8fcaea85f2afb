import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { restrictMember } from '../support/scenarios.js';
import { it } from '../support/server.js';

const MESSAGE = { restAreaId: 'daikoku', text: 'Hello', idempotencyKey: 'key-1' };
const ONE_DAY_LATER = '2027-01-10T03:00:00.000Z';

describe('a restriction', () => {
  it('gives 403 with restrictedUntil', async ({ member, admin }) => {
    await restrictMember(admin, member);

    expect(await member.createChatPost('daikoku', MESSAGE)).toMatchObject({
      status: 403,
      body: { code: 'RESTRICTED', restrictedUntil: ONE_DAY_LATER },
    });
  });

  it('applies to a socket that is already open', async ({ member, admin }) => {
    const socket = await member.connectSocket();

    await restrictMember(admin, member);

    expect(await socket.emit('message:send', MESSAGE)).toMatchObject({
      ok: false,
      code: 'RESTRICTED',
      restrictedUntil: ONE_DAY_LATER,
    });
  });

  it("is announced to the member's sockets", async ({ member, admin }) => {
    const socket = await member.connectSocket();

    await restrictMember(admin, member);

    await socket.waitForEvent('account:update');
  });

  it('has no date when it is permanent', async ({ member, admin }) => {
    await restrictMember(admin, member, null);

    expect((await member.createChatPost('daikoku', MESSAGE)).body).toMatchObject({
      code: 'RESTRICTED',
      restrictedUntil: null,
    });
    expect((await member.get('/me')).body).toMatchObject({ isPermanentlyRestricted: true, restrictedUntil: null });
  });

  it('ends at restrictedUntil', async ({ server, member, admin }) => {
    await restrictMember(admin, member);

    server.clock.advanceDays(1);

    expect(await member.createChatPost('daikoku', MESSAGE)).toMatchObject({ status: 201 });
  });

  it('is not listed after restrictedUntil', async ({ server, member, admin }) => {
    await restrictMember(admin, member);

    server.clock.advanceDays(1);

    expect((await admin.get('/admin/restrictions')).body.restrictions).toEqual([]);
  });

  it('can be lifted', async ({ member, admin }) => {
    await restrictMember(admin, member, null);

    await admin.delete(`/admin/users/${member.id}/restriction`);

    expect(await member.createChatPost('daikoku', MESSAGE)).toMatchObject({ status: 201 });
  });

  it('is listed, permanent ones last', async ({ server, member, admin }) => {
    const otherMember = await server.createMember();
    await restrictMember(admin, member, null);
    await restrictMember(admin, otherMember, 1);

    expect((await admin.get('/admin/restrictions')).body.restrictions).toMatchObject([
      { user: { id: otherMember.id }, restrictedUntil: ONE_DAY_LATER },
      { user: { id: member.id }, restrictedUntil: null },
    ]);
  });

  it('can remove the posts of the last 24 hours', async ({ server, member, admin }) => {
    await member.addMessage('Old');
    server.clock.advanceHours(25);
    await member.addMessage('Recent');
    await member.addStatus('shibaura', { openState: 'closed' });

    await admin.put(`/admin/users/${member.id}/restriction`, { durationDays: 7, removeRecentPosts: true });

    expect((await member.get('/me/posts')).body.posts).toMatchObject([{ text: 'Old' }]);
    expect(await server.guest.getRestArea('shibaura')).toMatchObject({ status: 'unknown' });
  });

  it('closes the reports of the posts that it removes', async ({ member, admin }) => {
    await expectSuccess(admin.reportPost((await member.addMessage()).id));

    await admin.put(`/admin/users/${member.id}/restriction`, { durationDays: 7, removeRecentPosts: true });

    expect((await admin.get('/admin/reports')).body.items).toEqual([]);
  });

  it('prevents a new avatar', async ({ member, admin }) => {
    const avatarUrl = await member.addPhoto();
    await restrictMember(admin, member);

    expect(await member.patch('/me', { avatarUrl })).toMatchObject({ status: 403, body: { code: 'RESTRICTED' } });
  });

  it('prevents a new nickname', async ({ member, admin }) => {
    await restrictMember(admin, member);

    expect(await member.patch('/me', { nickname: 'Aki' })).toMatchObject({ status: 403, body: { code: 'RESTRICTED' } });
  });

  it('cannot target an administrator', async ({ server, admin }) => {
    const response = await admin.put(`/admin/users/${(await server.createAdmin()).id}/restriction`, {
      durationDays: 1,
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'CANNOT_RESTRICT_ADMIN' } });
  });

  it.for([{ durationDays: 2 }, {}])('refuses the body %j', async (body, { member, admin }) => {
    expect(await admin.put(`/admin/users/${member.id}/restriction`, body)).toMatchObject({
      status: 400,
      body: { field: 'durationDays' },
    });
  });
});
