import { z } from 'zod';
import type { Viewer } from '../auth/viewer.js';
import { ApiError, createNotFoundError, parseInput } from '../common/errors.js';
import type { Transaction } from '../db/database.js';
import { attachUpload } from '../media/attachment.js';
import { CHAT_QUOTA, EDIT_QUOTA, getStatusQuota } from '../quotas/quotas.js';
import { consumeQuota } from '../quotas/service.js';
import { lockRestArea, reserveChangeTimestamps } from '../rest-areas/change-queries.js';
import type { Services } from '../services.js';
import { lockMember, lockUnrestrictedMember } from '../users/service.js';
import { assertNotRestricted } from '../users/user.js';
import { recordPostChanges, recordPostCreation, removePosts } from './changes.js';
import { assertPostVisible, toPost, type PostRecord } from './post.js';
import { findPostByIdempotencyKey } from './read-queries.js';
import { getPostRecord, loadPost } from './read-service.js';
import { statusNoteSchema, type NewPost, type Post, type PostKind } from './schemas.js';
import { insertPost, lockRestAreaOfPost, updatePostText } from './write-queries.js';

const statusContentSchema = z.object({ text: statusNoteSchema });

/** The rules for the text that depend on the rest of the post. */
function assertValidText(text: string, kind: PostKind, hasPhoto: boolean): void {
  if (kind === 'status') {
    parseInput(statusContentSchema, { text });
  } else if (text === '' && !hasPhoto) {
    throw new ApiError('TEXT_BLANK', 'text: is blank, and the message has no photo', { field: 'text' });
  }
}

/** Takes the lock of the post's rest area, and returns the post as it is under that lock. */
export async function lockPost(tx: Transaction, viewer: Viewer, postId: string): Promise<PostRecord> {
  await lockRestAreaOfPost(tx, postId);
  return getPostRecord(tx, viewer, postId);
}

async function lockOwnPost(tx: Transaction, member: Viewer, postId: string): Promise<PostRecord> {
  const post = await lockPost(tx, member, postId);
  if (post.userId !== member.userId) throw new ApiError('FORBIDDEN', `post ${postId} belongs to another member`);
  return post;
}

export async function createPost(
  services: Services,
  member: Viewer,
  restAreaId: string,
  newPost: NewPost,
): Promise<Post> {
  const { userId } = member;
  const { kind, text = '', photoUrl, idempotencyKey } = newPost;
  assertValidText(text, kind, typeof photoUrl === 'string');

  return services.db.runTransaction(async (tx) => {
    const user = await lockMember(tx, userId);
    const original = await findPostByIdempotencyKey(tx, userId, idempotencyKey);
    if (original) return toPost(original, member);

    const now = services.clock.now();
    assertNotRestricted(user, now);
    await consumeQuota(tx, userId, kind === 'status' ? getStatusQuota(restAreaId) : CHAT_QUOTA, now);
    const photoId =
      typeof photoUrl === 'string'
        ? await attachUpload(tx, { url: photoUrl, ownerId: userId, field: 'photoUrl', now })
        : null;

    const restArea = await lockRestArea(tx, restAreaId);
    if (!restArea) throw createNotFoundError('rest area', restAreaId);
    if (!restArea.active) throw new ApiError('REST_AREA_INACTIVE', `rest area ${restAreaId} is inactive`);

    const createdAt = await reserveChangeTimestamps(tx, restAreaId, services.clock.now());
    const post = await insertPost(tx, { ...newPost, restAreaId, userId, photoId, createdAt });
    await recordPostCreation(services, tx, post, createdAt);
    return loadPost(tx, member, post.id);
  });
}

export function updatePost(services: Services, member: Viewer, postId: string, text: string): Promise<Post> {
  return services.db.runTransaction(async (tx) => {
    await lockUnrestrictedMember(tx, member.userId, services.clock.now());
    const post = await lockOwnPost(tx, member, postId);
    assertPostVisible(post);
    assertValidText(text, post.kind, post.photoId !== null);
    if (text === post.text) return toPost(post, member);

    await consumeQuota(tx, member.userId, EDIT_QUOTA, services.clock.now());
    await updatePostText(tx, postId, text);
    await recordPostChanges(services, tx, [post]);
    return loadPost(tx, member, postId);
  });
}

export function deletePost(services: Services, member: Viewer, postId: string): Promise<Post> {
  return services.db.runTransaction(async (tx) => {
    await lockOwnPost(tx, member, postId);
    await removePosts(services, tx, [postId]);
    return loadPost(tx, member, postId);
  });
}
