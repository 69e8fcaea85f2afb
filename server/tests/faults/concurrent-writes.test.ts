import fc from 'fast-check';
import { describe, expect } from 'vitest';
import type { Post } from '../../src/posts/schemas.js';
import type { TestResponse } from '../support/client.js';
import { runConcurrently } from '../support/scenarios.js';
import { it, type TestMember, type TestServer } from '../support/server.js';

const MEMBER_COUNT = 5;
const REST_AREA_IDS = ['daikoku', 'umihotaru'];

interface ActionContext {
  actor: TestMember;
  admin: TestMember;
  /** A post of any member, with a comment on it. */
  post: Post;
  commentId: string;
}

const ACTIONS: Record<string, (context: ActionContext) => Promise<TestResponse>> = {
  postStatus: ({ actor, post }) => actor.createStatusPost(post.restAreaId, { congestion: 'full' }),
  postMessage: ({ actor, post }) => actor.createChatPost(post.restAreaId, { text: 'Hello' }),
  updatePost: ({ actor, post }) => actor.patch(`/posts/${post.id}`, { text: 'Edited' }),
  deletePost: ({ actor, post }) => actor.delete(`/posts/${post.id}`),
  like: ({ actor, post }) => actor.put(`/posts/${post.id}/like`),
  unlike: ({ actor, post }) => actor.delete(`/posts/${post.id}/like`),
  comment: ({ actor, post }) => actor.createComment(post.id, 'Thanks'),
  deleteComment: ({ actor, commentId }) => actor.delete(`/comments/${commentId}`),
  reportPost: ({ actor, post }) => actor.reportPost(post.id),
  reportComment: ({ actor, commentId }) => actor.post(`/comments/${commentId}/reports`, { reason: 'spam' }),
  block: ({ actor, post }) => actor.put(`/me/blocks/${post.userId}`),
  follow: ({ actor, post }) => actor.put(`/me/follows/${post.restAreaId}`, {}),
  registerPushToken: ({ actor }) => actor.put('/me/push-token', { token: 'dev-push:shared' }),
  deleteAccount: ({ actor }) => actor.delete('/me'),
  deleteAccountAndMessages: ({ actor }) => actor.delete('/me?deleteMessages=true'),
  dismiss: ({ admin, post }) => admin.post(`/admin/reports/post/${post.id}/dismiss`),
  remove: ({ admin, post }) => admin.post(`/admin/reports/post/${post.id}/remove`),
  restrict: ({ admin, actor }) =>
    admin.put(`/admin/users/${actor.id}/restriction`, { durationDays: 1, removeRecentPosts: true }),
};

const memberIndexes = fc.nat(MEMBER_COUNT - 1);
const steps = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), memberIndexes, memberIndexes);
const ROUNDS = fc.sample(fc.array(steps, { minLength: 40, maxLength: 40 }), { seed: 1, numRuns: 6, unbiased: true });

function createActionContexts(server: TestServer, admin: TestMember) {
  return runConcurrently(MEMBER_COUNT, async (index): Promise<ActionContext> => {
    const actor = await server.createMember();
    const post = await actor.addStatus(REST_AREA_IDS[index % 2] ?? '', { congestion: 'normal' });
    return { actor, admin, post, commentId: (await actor.addComment(post.id)).id };
  });
}

/**
 * Sends each round's requests concurrently, and calls `runJob` after each account deletion. Returns the responses that
 * no interleaving explains: server errors, and the 400 of an action whose request is malformed.
 */
async function runRounds(server: TestServer, admin: TestMember, runJob?: () => Promise<unknown>) {
  const responses = [];
  for (const round of ROUNDS) {
    const contexts = await createActionContexts(server, admin);
    server.clock.advanceMinutes(10);
    const requests = round.map(async ([name, actorIndex, targetIndex]) => {
      const response = await ACTIONS[name]?.({
        ...contexts[targetIndex],
        actor: contexts[actorIndex]?.actor,
      } as ActionContext);
      if (name.startsWith('deleteAccount')) await runJob?.();
      return { name, status: response?.status ?? 0 };
    });
    responses.push(...(await Promise.all(requests)));
  }
  return responses.filter(({ status }) => status >= 500 || status === 400);
}

describe('concurrent posting, likes, moderation and account deletion', () => {
  it('take their locks in one order', async ({ server, admin }) => {
    expect(await runRounds(server, admin)).toEqual([]);
    expect(server.logLines.join()).not.toContain('deadlock');
  });

  it('keep the counts exact', async ({ server, admin }) => {
    await runRounds(server, admin);

    expect(await server.queryRows('SELECT FROM likes')).not.toEqual([]);
    const postsWithWrongCounts = await server.queryRows(
      `SELECT id FROM posts p
       WHERE like_count <> (SELECT count(*) FROM likes WHERE post_id = p.id)
         OR comment_count <> (SELECT count(*) FROM comments WHERE post_id = p.id AND state = 'visible')`,
    );
    expect(postsWithWrongCounts).toEqual([]);
  });

  it('succeed while jobs erase the deleted accounts', async ({ server, admin }) => {
    const runJobs = () => Promise.all([server.runJob('erase-deleted-accounts'), server.runJob('send-alerts')]);

    expect(await runRounds(server, admin, runJobs)).toEqual([]);
    expect(await server.queryRows('SELECT FROM users WHERE deleted_at IS NOT NULL')).toEqual([]);
  });
});
