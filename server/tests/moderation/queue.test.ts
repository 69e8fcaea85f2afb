import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { it } from '../support/moderation.js';
import { putUnderReview } from '../support/scenarios.js';

describe('the queue', () => {
  it('shows a post from its first report', async ({ member, reporter, admin, post }) => {
    await reporter.post(`/posts/${post.id}/reports`, { reason: 'falseInformation', note: 'It is empty' });

    expect((await admin.get('/admin/reports')).body).toMatchObject({
      totalCount: 1,
      items: [
        {
          targetType: 'post',
          targetId: post.id,
          restAreaId: 'daikoku',
          author: { id: member.id },
          congestion: 'full',
          state: 'visible',
          reports: [{ reason: 'falseInformation', note: 'It is empty', reporter: { id: reporter.id } }],
        },
      ],
    });
  });

  it('groups reports by post, the most reported first', async ({ server, member, reporter, admin, post }) => {
    await expectSuccess(reporter.reportPost(post.id));
    const hiddenPost = await member.addMessage();
    await putUnderReview(server, hiddenPost.id);

    expect((await admin.get('/admin/reports')).body.items).toMatchObject([
      { targetId: hiddenPost.id, state: 'underReview', reports: { length: 3 } },
      { targetId: post.id, reports: { length: 1 } },
    ]);
  });

  it("is counted by post in an administrator's profile", async ({ server, admin, post }) => {
    await putUnderReview(server, post.id);

    expect((await admin.get('/me/counts')).body.reportQueueCount).toBe(1);
  });

  it('keeps the text and photo as reported after an edit and a deletion', async ({ member, reporter, admin, post }) => {
    await expectSuccess(reporter.reportPost(post.id));

    await member.patch(`/posts/${post.id}`, { text: 'Harmless' });
    await member.delete(`/posts/${post.id}`);

    expect((await admin.get('/admin/reports')).body.items).toMatchObject([
      { text: 'Original', photoUrl: post.photoUrl, state: 'deleted' },
    ]);
  });
});

describe('Dismiss', () => {
  it('restores the post in its room', async ({ server, admin, post }) => {
    await putUnderReview(server, post.id);
    const socket = await server.guest.joinRoom();

    await admin.post(`/admin/reports/post/${post.id}/dismiss`);

    await socket.waitForEvent('message:update', { state: 'visible', text: 'Original', photoUrl: post.photoUrl });
  });

  it("restores the post in its rest area's list item", async ({ server, admin, post }) => {
    await putUnderReview(server, post.id);

    await admin.post(`/admin/reports/post/${post.id}/dismiss`);

    expect(await server.guest.getRestArea()).toMatchObject({ status: 'full', photos: [{ postId: post.id }] });
  });

  it('removes the post from the queue', async ({ server, admin, post }) => {
    await putUnderReview(server, post.id);

    await admin.post(`/admin/reports/post/${post.id}/dismiss`);

    expect((await admin.get('/admin/reports')).body).toEqual({ items: [], totalCount: 0 });
  });

  it('does not restore a deleted post', async ({ server, member, admin, post }) => {
    await putUnderReview(server, post.id);
    await member.delete(`/posts/${post.id}`);

    await expectSuccess(admin.post(`/admin/reports/post/${post.id}/dismiss`));

    expect((await server.guest.get(`/posts/${post.id}`)).body.state).toBe('deleted');
  });
});

describe('Delete post', () => {
  it('deletes the post', async ({ server, admin, post }) => {
    await admin.post(`/admin/reports/post/${post.id}/remove`);

    expect((await server.guest.get(`/posts/${post.id}`)).body.state).toBe('deleted');
  });

  it('marks its reports as actioned', async ({ server, reporter, admin, post }) => {
    await reporter.reportPost(post.id);

    await admin.post(`/admin/reports/post/${post.id}/remove`);

    expect(await server.queryRows('SELECT status FROM reports')).toEqual([{ status: 'actioned' }]);
  });
});
