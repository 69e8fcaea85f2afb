import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { it } from '../support/server.js';

describe('blocking', () => {
  it("removes a member's posts and comments for the blocker", async ({ server, member }) => {
    const blocked = await server.createMember();
    const ownPost = await member.addMessage();
    await blocked.addMessage();
    await blocked.addComment(ownPost.id);

    await member.put(`/me/blocks/${blocked.id}`);

    expect((await member.getPostPage()).posts).toMatchObject([{ id: ownPost.id }]);
    expect((await member.get(`/posts/${ownPost.id}/comments`)).body.comments).toEqual([]);
  });

  it('lists the member in the profile and in the filters', async ({ server, member }) => {
    const { id, user } = await server.createMember();

    await member.put(`/me/blocks/${id}`);

    expect((await member.get('/me/blocks')).body.users).toEqual([{ id, nickname: user.nickname, avatarUrl: null }]);
    expect((await member.get('/me/filters')).body.blockedUserIds).toEqual([id]);
  });

  it('is undone by unblocking', async ({ server, member }) => {
    const blocked = await server.createMember();
    await blocked.addMessage();
    await expectSuccess(member.put(`/me/blocks/${blocked.id}`));

    await member.delete(`/me/blocks/${blocked.id}`);

    expect((await member.getPostPage()).posts).toHaveLength(1);
  });

  it("refuses the member's own id, in upper case too", async ({ member }) => {
    expect(await member.put(`/me/blocks/${member.id.toUpperCase()}`)).toMatchObject({ status: 403 });
  });

  it('refuses an unknown id', async ({ member }) => {
    expect(await member.put(`/me/blocks/${randomUUID()}`)).toMatchObject({ status: 404 });
  });
});
