import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { addPostWithPhoto, countStatuses, listMediaFiles, runConcurrently } from '../support/scenarios.js';
import { it } from '../support/server.js';

const INVALID_PHOTO = { status: 400, body: { code: 'INVALID_PHOTO', field: 'photoUrl' } };

describe('photoUrl', () => {
  it.for(['https://example.com/a.jpg', '/media/../me', `/media/${randomUUID()}`, '', '/media/\0'])(
    'cannot be %j',
    async (photoUrl, { member }) => {
      expect(await member.createChatPost('daikoku', { photoUrl })).toMatchObject(INVALID_PHOTO);
    },
  );

  it("cannot be another member's upload", async ({ server, member }) => {
    const photoUrl = await (await server.createMember()).addPhoto();

    expect(await member.createChatPost('daikoku', { photoUrl })).toMatchObject(INVALID_PHOTO);
  });

  it('cannot be an upload of 24 hours ago', async ({ server, member }) => {
    const photoUrl = await member.addPhoto();
    server.clock.advanceHours(24);

    expect(await member.createChatPost('daikoku', { photoUrl })).toMatchObject(INVALID_PHOTO);
  });

  it('attaches once', async ({ member }) => {
    const photoUrl = await member.addPhoto();

    expect(countStatuses(await runConcurrently(3, () => member.createChatPost('daikoku', { photoUrl })))).toEqual({
      201: 1,
      400: 2,
    });
  });

  it('can be used again after its post was refused', async ({ member }) => {
    const photoUrl = await member.addPhoto();
    await member.createChatPost('ebina', { photoUrl });

    expect(await member.addMessage('', { photoUrl })).toMatchObject({ photoUrl });
  });
});

describe('a media URL', () => {
  it('is 404 until it is attached', async ({ member }) => {
    expect(await member.get(await member.addPhoto())).toMatchObject({ status: 404 });
  });

  it('is public for a visible post, but not for shared caches', async ({ server, member }) => {
    const { status, headers } = await server.guest.get((await addPostWithPhoto(member)).photoUrl);

    expect([status, headers.get('Content-Type'), headers.get('Cache-Control')]).toEqual([
      200,
      'image/jpeg',
      'private, max-age=3600',
    ]);
  });

  it("is open to administrators until a deleted post's reports close", async ({ server, member, admin }) => {
    const post = await addPostWithPhoto(member);
    await (await server.createMember()).reportPost(post.id);
    await member.delete(`/posts/${post.id}`);

    const whileOpen = await admin.get(post.photoUrl);
    await admin.post(`/admin/reports/post/${post.id}/dismiss`);
    const afterClosing = await admin.get(post.photoUrl);

    expect([whileOpen.status, afterClosing.status]).toEqual([200, 404]);
  });
});

describe('the media cleanup job', () => {
  it.for([
    [23, 2],
    [24, 0],
  ] as const)(
    'after %i hours leaves %i files of an unattached upload',
    async ([hours, expectedFileCount], { server, member }) => {
      await member.addPhoto();
      server.clock.advanceHours(hours);

      await server.runJob('delete-unused-media');

      expect(await listMediaFiles(server)).toHaveLength(expectedFileCount);
    },
  );

  it('deletes a replaced avatar and the photo of a deleted post', async ({ server, member }) => {
    await member.patch('/me', { avatarUrl: await member.addPhoto() });
    await member.patch('/me', { avatarUrl: null });
    await member.delete(`/posts/${(await addPostWithPhoto(member)).id}`);
    server.clock.advanceHours(24);

    await server.runJob('delete-unused-media');

    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('keeps an avatar, a visible photo and the evidence of an open report', async ({ server, member }) => {
    await member.patch('/me', { avatarUrl: await member.addPhoto() });
    await member.addMessage('', { photoUrl: await member.addPhoto() });
    const reportedPost = await addPostWithPhoto(member);
    await (await server.createMember()).reportPost(reportedPost.id);
    await member.delete(`/posts/${reportedPost.id}`);
    server.clock.advanceDays(2);

    await server.runJob('delete-unused-media');

    expect(await listMediaFiles(server)).toHaveLength(3 * 2);
  });
});
