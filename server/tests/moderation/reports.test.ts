import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { it } from '../support/moderation.js';
import { putUnderReview } from '../support/scenarios.js';

describe('reporting a post', () => {
  it('hides it for the reporter only', async ({ server, reporter, post }) => {
    await expectSuccess(reporter.reportPost(post.id));

    expect((await reporter.getPostPage()).posts).toEqual([]);
    expect((await server.guest.getPostPage()).posts).toMatchObject([{ state: 'visible' }]);
  });

  it('is refused for the author', async ({ member, post }) => {
    expect(await member.reportPost(post.id)).toMatchObject({ status: 403, body: { code: 'CANNOT_REPORT_OWN' } });
  });

  it('is refused the second time, after a dismissal too', async ({ reporter, admin, post }) => {
    await expectSuccess(reporter.reportPost(post.id));
    await expectSuccess(admin.post(`/admin/reports/post/${post.id}/dismiss`));

    expect(await reporter.reportPost(post.id)).toMatchObject({ status: 409, body: { code: 'ALREADY_REPORTED' } });
  });

  it('limits the note to 200 characters', async ({ reporter, post }) => {
    const response = await reporter.post(`/posts/${post.id}/reports`, { reason: 'other', note: 'a'.repeat(201) });

    expect(response.body).toMatchObject({ code: 'TEXT_TOO_LONG', field: 'note', maxLength: 200 });
  });
});

describe('auto-hide', () => {
  it('needs more than two reports', async ({ server, post }) => {
    for (const reporter of await server.createMembers(2)) await expectSuccess(reporter.reportPost(post.id));

    expect((await server.guest.get(`/posts/${post.id}`)).body.state).toBe('visible');
  });

  it.for([3, 6])(
    'happens exactly once for %i simultaneous reports',
    async (reporterCount, { server, member, post }) => {
      const reporters = await server.createMembers(reporterCount);
      const socket = await server.guest.joinRoom();

      await Promise.all(reporters.map((reporter) => reporter.reportPost(post.id)));

      await member.addMessage('Next');
      await socket.waitForEvent('message:new', { text: 'Next' });
      expect(socket.getPayloads('message:update')).toMatchObject([{ id: post.id, state: 'underReview' }]);
    },
  );

  it('cannot be caused by one person who signs up three times', async ({ server, post }) => {
    for (let attempt = 0; attempt < 3; attempt++) {
      const reporter = await server.createMember('same-person');
      await expectSuccess(reporter.reportPost(post.id));
      await expectSuccess(reporter.delete('/me'));
    }

    expect((await server.guest.get(`/posts/${post.id}`)).body.state).toBe('visible');
  });

  it('ignores dismissed reports', async ({ server, reporter, admin, post }) => {
    await putUnderReview(server, post.id);
    await expectSuccess(admin.post(`/admin/reports/post/${post.id}/dismiss`));

    await expectSuccess(reporter.reportPost(post.id));

    expect((await server.guest.get(`/posts/${post.id}`)).body.state).toBe('visible');
  });
});

describe('a reported comment', () => {
  const itWithComment = it.extend<{ commentId: string }>({
    commentId: async ({ member, reporter, post }, use) => {
      const { id } = await member.addComment(post.id, 'Rude');
      await reporter.post(`/comments/${id}/reports`, { reason: 'offensive' });
      await use(id);
    },
  });

  itWithComment('is hidden for the reporter', async ({ reporter, post, commentId }) => {
    expect((await reporter.get(`/posts/${post.id}/comments`)).body.comments).toEqual([]);
    expect((await reporter.get('/me/filters')).body).toMatchObject({
      hiddenCommentIds: [commentId],
      hiddenPostIds: [],
    });
  });

  itWithComment('enters the queue without the photo and status of its post', async ({ admin, post, commentId }) => {
    expect((await admin.get('/admin/reports')).body.items).toMatchObject([
      { targetType: 'comment', targetId: commentId, postId: post.id, text: 'Rude', photoUrl: null, congestion: null },
    ]);
  });

  itWithComment.for([
    ['remove', 'deleted'],
    ['dismiss', 'visible'],
  ])('leaves the queue on %s, and is then %s', async ([action, state], { admin, post, commentId }) => {
    await admin.post(`/admin/reports/comment/${commentId}/${action}`);

    expect((await admin.get(`/posts/${post.id}/comments`)).body.comments).toMatchObject([{ state }]);
    expect((await admin.get('/admin/reports')).body.items).toEqual([]);
  });
});
