import type { Transaction } from '../db/database.js';
import { publishEvents, publishUpdates } from '../realtime/events.js';
import { reserveChangeTimestamps } from '../rest-areas/change-queries.js';
import { recordRestAreaChange } from '../rest-areas/changes.js';
import type { Services } from '../services.js';
import type { PostReference } from './post.js';
import { selectPostsOnNewestPages, markPostsDeleted, updateChangeTimestamps } from './write-queries.js';

// Every write to a post calls one of these functions in its transaction, and holds the rest area's lock.

function affectsRestArea({ kind, photoId }: PostReference): boolean {
  return kind === 'status' || photoId !== null;
}

export async function recordPostCreation(
  services: Services,
  tx: Transaction,
  post: PostReference,
  createdAt: Date,
): Promise<void> {
  await publishEvents(tx, [{ type: 'postCreated', restAreaId: post.restAreaId, postId: post.id }]);
  if (affectsRestArea(post)) await recordRestAreaChange(services, tx, post.restAreaId, createdAt);
}

function groupByRestArea(posts: PostReference[]): [string, PostReference[]][] {
  const restAreaIds = [...new Set(posts.map(({ restAreaId }) => restAreaId))];
  return restAreaIds.map((restAreaId) => [restAreaId, posts.filter((post) => post.restAreaId === restAreaId)]);
}

/** Gives posts of one rest area new change timestamps, and publishes the updates. Returns the first change timestamp. */
async function announcePosts(
  { clock }: Services,
  tx: Transaction,
  restAreaId: string,
  posts: PostReference[],
): Promise<Date> {
  const postIds = posts.map(({ id }) => id);
  const changedAt = await reserveChangeTimestamps(tx, restAreaId, clock.now(), posts.length);
  await updateChangeTimestamps(tx, postIds, changedAt);
  await publishUpdates(
    tx,
    postIds.map((postId) => ({ type: 'postUpdated', restAreaId, postId })),
  );
  return changedAt;
}

/** For a change of text or state, or a deleted author. */
export async function recordPostChanges(services: Services, tx: Transaction, allPosts: PostReference[]): Promise<void> {
  for (const [restAreaId, posts] of groupByRestArea(allPosts)) {
    const changedAt = await announcePosts(services, tx, restAreaId, posts);
    if (posts.some(affectsRestArea)) await recordRestAreaChange(services, tx, restAreaId, changedAt);
  }
}

/**
 * For a new nickname or avatar. Phones store only the newest page of each rest area, so only the member's posts on
 * those pages are announced, regardless of the post count. Requires the user's lock, and takes the rest areas' locks.
 */
export async function recordAuthorChange(services: Services, tx: Transaction, userId: string): Promise<void> {
  for (const [restAreaId, posts] of groupByRestArea(await selectPostsOnNewestPages(tx, userId))) {
    await announcePosts(services, tx, restAreaId, posts);
  }
}

/** For the like and comment counts, whose broadcasts are coalesced. Takes the lock, and returns the change timestamp. */
export async function recordCountChange(
  { clock }: Services,
  tx: Transaction,
  { id, restAreaId }: PostReference,
): Promise<Date> {
  const changedAt = await reserveChangeTimestamps(tx, restAreaId, clock.now());
  await updateChangeTimestamps(tx, [id], changedAt);
  await publishEvents(tx, [{ type: 'postCountsChanged', restAreaId, postId: id }]);
  return changedAt;
}

export async function removePosts(services: Services, tx: Transaction, postIds: string[]): Promise<void> {
  await recordPostChanges(services, tx, await markPostsDeleted(tx, postIds));
}
