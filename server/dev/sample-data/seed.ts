import { randomUUID } from 'node:crypto';
import { insertComment } from '../../src/comments/queries.js';
import { addMilliseconds, MINUTE_MS } from '../../src/common/time.js';
import type { Transaction } from '../../src/db/database.js';
import { insertReport } from '../../src/moderation/report-queries.js';
import { AUTO_HIDE_REPORTER_COUNT } from '../../src/moderation/report-service.js';
import { upsertFollow } from '../../src/notifications/settings-queries.js';
import { insertHide, insertLike } from '../../src/posts/reaction-queries.js';
import { updateReviewState, updateChangeTimestamps } from '../../src/posts/write-queries.js';
import { generatePredictions } from '../../src/predictions/service.js';
import { lockAllRestAreas, reserveChangeTimestamps } from '../../src/rest-areas/change-queries.js';
import { refreshRestArea } from '../../src/rest-areas/changes.js';
import type { Services } from '../../src/services.js';
import { upsertUser } from '../../src/users/queries.js';
import { generateHistory } from './history.js';
import { REGULAR_MEMBERS, REST_AREAS_FOLLOWED_BY_MIO, SAMPLE_MEMBERS, type MemberIds } from './members.js';
import { seedPhotos } from './photos.js';
import { insertSamplePosts, moveSamplePost, type SamplePost } from './queries.js';
import { RECENT_POSTS, type RecentPost } from './recent-posts.js';

const REPLY_INTERVAL_MS = 2 * MINUTE_MS;

interface SeedContext {
  services: Services;
  tx: Transaction;
  memberIds: MemberIds;
  now: Date;
}

type SeededPost = RecentPost & SamplePost & { id: string };

async function seedMembers(tx: Transaction, now: Date): Promise<MemberIds> {
  const memberIds: Record<string, string> = {};
  for (const [key, profile] of Object.entries(SAMPLE_MEMBERS)) {
    memberIds[key] = await upsertUser(tx, {
      ...profile,
      id: randomUUID(),
      googleSubject: `dev:${key}`,
      createdAt: now,
    });
  }
  return memberIds as MemberIds;
}

async function seedHistory({ tx, memberIds, now }: SeedContext): Promise<void> {
  const posts = generateHistory(now).map((report) => ({
    ...report,
    userId: memberIds[report.author],
    idempotencyKey: `history:${report.restAreaId}:${report.createdAt.getTime()}`,
  }));
  await insertSamplePosts(tx, posts);
}

async function seedReactions({ tx, memberIds }: SeedContext, post: SeededPost): Promise<void> {
  const { id: postId, text = '', likeCount = 0, comments = [], reports = [] } = post;
  const getReplyTime = (index: number): Date => addMilliseconds(post.createdAt, (index + 1) * REPLY_INTERVAL_MS);

  for (const member of REGULAR_MEMBERS.filter((key) => key !== post.author).slice(0, likeCount)) {
    await insertLike(tx, memberIds[member], postId, post.createdAt);
  }
  for (const [index, [author, commentText]] of comments.entries()) {
    const comment = { postId, userId: memberIds[author], text: commentText, idempotencyKey: randomUUID() };
    await insertComment(tx, { ...comment, createdAt: getReplyTime(index) });
  }
  for (const [index, [reporter, reason, note]] of reports.entries()) {
    const content = { postId, commentId: null, userId: post.userId, text, state: 'visible' } as const;
    await insertReport(tx, content, { reporterId: memberIds[reporter], reason, note, createdAt: getReplyTime(index) });
    await insertHide(tx, memberIds[reporter], postId);
  }
  if (reports.length >= AUTO_HIDE_REPORTER_COUNT) await updateReviewState(tx, postId, 'underReview');
}

async function seedRecentPosts(
  context: SeedContext,
  restAreaId: string,
  recentPosts: RecentPost[],
): Promise<SeededPost[]> {
  const { services, tx, memberIds, now } = context;
  const posts: SeededPost[] = [];
  for (const recentPost of recentPosts) {
    const post = {
      ...recentPost,
      restAreaId,
      userId: memberIds[recentPost.author],
      idempotencyKey: `recent:${restAreaId}:${recentPost.minutesAgo}`,
      createdAt: addMilliseconds(now, -recentPost.minutesAgo * MINUTE_MS),
    };
    const [insertedId] = await insertSamplePosts(tx, [post]);
    if (insertedId) await seedReactions(context, { ...post, id: insertedId });
    posts.push({ ...post, id: insertedId ?? (await moveSamplePost(tx, post, now)) });
  }

  // New change timestamps carry the posts to an app that has cached an earlier run.
  const changedAt = await reserveChangeTimestamps(tx, restAreaId, now, posts.length);
  await updateChangeTimestamps(
    tx,
    posts.map(({ id }) => id),
    changedAt,
  );
  await refreshRestArea(services, tx, restAreaId);
  return posts;
}

/**
 * Call before the server listens. A later run adds only the history that is missing, and moves the recent posts
 * forward to the present.
 */
export async function seedSampleData(services: Services): Promise<void> {
  const now = services.clock.now();
  const seededPosts = await services.db.runTransaction(async (tx) => {
    const context = { services, tx, now, memberIds: await seedMembers(tx, now) };
    await lockAllRestAreas(tx);
    await seedHistory(context);

    const posts: SeededPost[] = [];
    for (const [restAreaId, recentPosts] of Object.entries(RECENT_POSTS)) {
      posts.push(...(await seedRecentPosts(context, restAreaId, recentPosts)));
    }
    for (const restAreaId of REST_AREAS_FOLLOWED_BY_MIO) {
      await upsertFollow(tx, context.memberIds.mio, restAreaId, {}, now);
    }
    return posts;
  });
  await seedPhotos(services, seededPosts);
  // The transaction's events preceded the photos.
  services.restAreaCache.invalidate();
  await generatePredictions(services);
}
