import { describe, expect } from 'vitest';
import type { Post } from '../../src/posts/schemas.js';
import type { TestClient } from '../support/client.js';
import { addPostWithPhoto, putUnderReview } from '../support/scenarios.js';
import { it, type TestMember, type TestServer } from '../support/server.js';

const SECRET = 'secret text';

type RemovePost = (server: TestServer, author: TestMember, post: Post) => Promise<unknown>;

const REMOVALS: [string, RemovePost][] = [
  ['deleted by its author', (_server, author, post) => author.delete(`/posts/${post.id}`)],
  [
    'deleted by an administrator',
    async (server, _author, post) => (await server.createAdmin()).post(`/admin/reports/post/${post.id}/remove`),
  ],
  ['under review', (server, _author, post) => putUnderReview(server, post.id)],
  ['deleted with the account', (_server, author) => author.delete('/me?deleteMessages=true')],
];

/** Calls every route whose response can contain a post, and returns all the bodies as one string. */
async function collectResponses(client: TestClient, post: Post) {
  const responses = [
    await client.get('/rest-areas'),
    await client.get('/rest-areas/daikoku'),
    await client.get('/rest-areas/daikoku/posts'),
    await client.get('/rest-areas/daikoku/posts?since=2027-01-01T00:00:00Z'),
    await client.get('/rest-areas/daikoku/posts?before=2028-01-01T00:00:00Z'),
    await client.get(`/posts/${post.id}`),
    await client.get(`/posts/${post.id}/comments`),
    await client.put(`/posts/${post.id}/like`),
    await client.delete(`/posts/${post.id}/like`),
    await client.put(`/posts/${post.id}/hide`),
    await client.get('/me/hidden-posts'),
    await client.get('/me/posts'),
    await client.get('/admin/reports'),
    await client.createChatPost('daikoku', { text: 'Replay', idempotencyKey: post.idempotencyKey }),
    await client.patch(`/posts/${post.id}`, { text: 'Edit' }),
    await client.delete(`/posts/${post.id}`),
  ];
  return JSON.stringify(responses.map(({ body }) => body));
}

describe.for(REMOVALS)('the text and photo of a post %s', ([, removePost]) => {
  it('reach a third party by no route', async ({ server, member }) => {
    const post = await addPostWithPhoto(member, SECRET);
    expect(await collectResponses(server.guest, post)).toContain(SECRET);

    await removePost(server, member, post);

    for (const client of [server.guest, await server.createMember()]) {
      const responses = await collectResponses(client, post);
      expect(responses).not.toContain(SECRET);
      expect(responses).not.toContain(post.photoUrl);
    }
  });

  it('reach a third party by no event', async ({ server, member }) => {
    const earlySocket = await server.guest.joinRoom();
    const post = await addPostWithPhoto(member, SECRET);
    await earlySocket.waitForEvent('message:new', { id: post.id });
    await earlySocket.waitForEvent('status:update', { status: 'full' });
    const socket = await (await server.createMember()).joinRoom();

    await removePost(server, member, post);

    await socket.waitForEvent('message:update', { id: post.id, text: '', photoUrl: null, congestion: null });
    await socket.waitForEvent('status:update', { status: 'unknown', photos: [] });
    expect(JSON.stringify(socket.events)).not.toContain(SECRET);
    expect(JSON.stringify(socket.events)).not.toContain(post.photoUrl);
  });

  it('reach a third party by no URL', async ({ server, member }) => {
    const post = await addPostWithPhoto(member, SECRET);

    await removePost(server, member, post);

    for (const client of [server.guest, await server.createMember()]) {
      expect(await client.get(post.photoUrl)).toMatchObject({ status: 404 });
      expect(await client.get(`${post.thumbnailUrl}`)).toMatchObject({ status: 404 });
    }
  });
});

describe('a post under review', () => {
  it("is absent from a fourth member's chat", async ({ server, member }) => {
    await putUnderReview(server, (await member.addMessage()).id);

    expect((await (await server.createMember()).getPostPage()).posts).toEqual([]);
  });

  it('stays readable for its author and for administrators', async ({ server, member, admin }) => {
    const { id, text, photoUrl } = await addPostWithPhoto(member);

    await putUnderReview(server, id);

    for (const client of [member, admin]) {
      expect((await client.getPostPage()).posts).toMatchObject([{ state: 'underReview', text, photoUrl }]);
      expect(await client.get(photoUrl)).toMatchObject({ status: 200 });
    }
  });

  it('hides its thread from third parties only', async ({ server, member }) => {
    const post = await member.addMessage();
    await member.addComment(post.id);

    await putUnderReview(server, post.id);

    expect((await server.guest.get(`/posts/${post.id}/comments`)).body.comments).toEqual([]);
    expect((await member.get(`/posts/${post.id}/comments`)).body.comments).toHaveLength(1);
  });
});
