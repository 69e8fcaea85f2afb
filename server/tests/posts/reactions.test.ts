import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { runConcurrently } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('a like', () => {
  it('counts once per member', async ({ member }) => {
    const post = await member.addMessage();

    await runConcurrently(5, () => member.put(`/posts/${post.id}/like`));

    expect((await member.getPostPage()).posts).toMatchObject([{ likeCount: 1, isLiked: true }]);
  });

  it("can be removed without touching another member's", async ({ server, member }) => {
    const path = `/posts/${(await member.addMessage()).id}/like`;
    await (await server.createMember()).put(path);
    await member.put(path);

    await member.delete(path);

    expect(await member.delete(path)).toMatchObject({ status: 200, body: { likeCount: 1, isLiked: false } });
  });

  it('is refused on a deleted post', async ({ member }) => {
    const post = await member.addMessage();
    await member.delete(`/posts/${post.id}`);

    expect(await member.put(`/posts/${post.id}/like`)).toMatchObject({ status: 409 });
  });

  it('from each of 40 members makes fewer broadcasts, with an exact final count', async ({ server, member }) => {
    const post = await member.addMessage();
    const members = await server.createMembers(40);
    const socket = await server.guest.joinRoom();

    await Promise.all(members.map((otherMember) => otherMember.put(`/posts/${post.id}/like`)));

    await socket.waitForEvent('message:update', { likeCount: 40 });
    expect(socket.getPayloads('message:update').length).toBeLessThan(40);
  });
});

describe('hiding', () => {
  it("removes a post from the member's chat and sync", async ({ server, member }) => {
    const viewer = await server.createMember();
    const post = await member.addMessage();

    await viewer.put(`/posts/${post.id}/hide`);

    expect((await viewer.getPostPage()).posts).toEqual([]);
    expect((await viewer.getPostPage('?since=2027-01-01T00:00:00Z')).posts).toEqual([]);
  });

  it("adds a post to the member's hidden list and filters", async ({ server, member }) => {
    const viewer = await server.createMember();
    const post = await member.addMessage();

    await viewer.put(`/posts/${post.id}/hide`);

    expect((await viewer.get('/me/hidden-posts')).body.posts).toMatchObject([{ id: post.id, text: 'Hello' }]);
    expect((await viewer.get('/me/filters')).body.hiddenPostIds).toEqual([post.id]);
  });

  it('affects nobody else', async ({ server, member }) => {
    const post = await member.addMessage();

    await expectSuccess((await server.createMember()).put(`/posts/${post.id}/hide`));

    expect((await member.getPostPage()).posts).toHaveLength(1);
  });

  it('is undone by unhiding', async ({ member }) => {
    const post = await member.addMessage();
    await expectSuccess(member.put(`/posts/${post.id}/hide`));

    await member.delete(`/posts/${post.id}/hide`);

    expect((await member.getPostPage()).posts).toHaveLength(1);
  });
});
