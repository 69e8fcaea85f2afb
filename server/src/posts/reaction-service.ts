import type { Viewer } from '../auth/viewer.js';
import { LIKE_QUOTA } from '../quotas/quotas.js';
import { consumeQuota } from '../quotas/service.js';
import type { Services } from '../services.js';
import { lockMember, lockUnrestrictedMember } from '../users/service.js';
import { recordCountChange } from './changes.js';
import { assertPostVisible } from './post.js';
import { deleteHide, deleteLike, insertHide, insertLike } from './reaction-queries.js';
import { getPostRecord, loadPost } from './read-service.js';
import type { Post } from './schemas.js';

export async function setPostLiked(
  services: Services,
  member: Viewer,
  postId: string,
  isLiked: boolean,
): Promise<Post> {
  // Likes of a popular post queue for its rest area's lock, so the checks come before it and the result after it.
  // The member's lock guards `post.isLiked`, and a like that races with a deletion is harmless.
  await services.db.runTransaction(async (tx) => {
    const now = services.clock.now();
    await lockUnrestrictedMember(tx, member.userId, now);
    const post = await getPostRecord(tx, member, postId);
    assertPostVisible(post);
    if (post.isLiked === isLiked) return;

    await consumeQuota(tx, member.userId, LIKE_QUOTA, now);
    await recordCountChange(services, tx, post);
    if (isLiked) {
      await insertLike(tx, member.userId, postId, now);
    } else {
      await deleteLike(tx, member.userId, postId);
    }
  });
  return loadPost(services.db, member, postId);
}

export function setPostHidden({ db }: Services, member: Viewer, postId: string, isHidden: boolean): Promise<void> {
  return db.runTransaction(async (tx) => {
    await lockMember(tx, member.userId);
    // Rejects with NOT_FOUND for an unknown postId.
    await getPostRecord(tx, member, postId);
    if (isHidden) {
      await insertHide(tx, member.userId, postId);
    } else {
      await deleteHide(tx, member.userId, postId);
    }
  });
}
