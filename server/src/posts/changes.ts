import type { Transaction } from '../db/database.js';
import { publishEvents, publishUpdates } from '../realtime/events.js';
import { reserveChangeTimestamps } from '../rest-areas/change-queries.js';
import { recordRestAreaChange } from '../rest-areas/changes.js';
import type { Services } from '../services.js';
import type { PostReference } from './post.js';
import { markPostsDeleted, setUpdatedAt } from './write-queries.js';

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

/** For a change of text, state or author. */
export async function recordPostChanges(services: Services, tx: Transaction, allPosts: PostReference[]): Promise<void> {
  for (const restAreaId of new Set(allPosts.map((post) => post.restAreaId))) {
    const posts = allPosts.filter((post) => post.restAreaId === restAreaId);
    const postIds = posts.map(({ id }) => id);
    const changedAt = await reserveChangeTimestamps(tx, restAreaId, services.clock.now(), posts.length);
    await setUpdatedAt(tx, postIds, changedAt);
    await publishUpdates(
      tx,
      postIds.map((postId) => ({ type: 'postUpdated', restAreaId, postId })),
    );
    if (posts.some(affectsRestArea)) await recordRestAreaChange(services, tx, restAreaId, changedAt);
  }
}

/** For the like and comment counts, whose broadcasts are coalesced. Takes the lock, and returns the change timestamp. */
export async function recordCountChange(
  { clock }: Services,
  tx: Transaction,
  { id, restAreaId }: PostReference,
): Promise<Date> {
  const changedAt = await reserveChangeTimestamps(tx, restAreaId, clock.now());
  await setUpdatedAt(tx, [id], changedAt);
  await publishEvents(tx, [{ type: 'postCountsChanged', restAreaId, postId: id }]);
  return changedAt;
}

export async function removePosts(services: Services, tx: Transaction, postIds: string[]): Promise<void> {
  await recordPostChanges(services, tx, await markPostsDeleted(tx, postIds));
}
