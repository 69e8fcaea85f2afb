import { randomUUID } from 'node:crypto';
import type { Viewer } from '../auth/viewer.js';
import { ApiError, createNotFoundError } from '../common/errors.js';
import { addMilliseconds } from '../common/time.js';
import { canReadPost } from '../posts/visibility.js';
import { UPLOAD_QUOTA } from '../quotas/quotas.js';
import { consumeQuota } from '../quotas/service.js';
import type { Services } from '../services.js';
import { findUser } from '../users/queries.js';
import { lockMember, lockUnrestrictedMember } from '../users/service.js';
import { UPLOAD_LIFETIME_MS } from './attachment.js';
import { encodePhoto, MAX_PHOTO_BYTES } from './image.js';
import { deleteMedia, insertMedia, selectMediaUsage, selectUnusedMediaIds, type MediaUsage } from './queries.js';
import type { MediaSize } from './schemas.js';
import { getMediaUrl } from './urls.js';

/** Stores a photo and returns its URL. */
export async function uploadPhoto(
  { db, clock, mediaStore }: Services,
  { userId }: Viewer,
  file: Blob,
): Promise<string> {
  if (file.size > MAX_PHOTO_BYTES) {
    const message = `file has ${file.size} bytes; the maximum is ${MAX_PHOTO_BYTES}`;
    throw new ApiError('PAYLOAD_TOO_LARGE', message, { field: 'file' });
  }
  // Decoding is the expensive step, so it comes after the quota check and holds no database connection.
  await db.runTransaction(async (tx) => {
    await lockUnrestrictedMember(tx, userId, clock.now());
    await consumeQuota(tx, userId, UPLOAD_QUOTA, clock.now());
  });
  const photo = await encodePhoto(new Uint8Array(await file.arrayBuffer()));

  const mediaId = randomUUID();
  // The row comes first, so that the job for unused media finds the files of a write that fails midway.
  await db.runTransaction(async (tx) => {
    await lockMember(tx, userId);
    await insertMedia(tx, mediaId, userId, clock.now());
  });
  await mediaStore.save(mediaId, photo);
  if (!(await findUser(db, userId))) {
    // The erasure of the account may have run before the files existed.
    await mediaStore.remove(mediaId);
    throw new ApiError('UNAUTHENTICATED', 'the account was deleted during the upload');
  }
  return getMediaUrl(mediaId);
}

function canReadMedia({ isAvatar, post }: MediaUsage, viewer: Viewer | null): boolean {
  if (!post) return isAvatar;
  return canReadPost(post, viewer) || (post.hasOpenReports && viewer?.role === 'admin');
}

export async function readPhoto(
  { db, mediaStore }: Services,
  viewer: Viewer | null,
  mediaId: string,
  size: MediaSize,
): Promise<Buffer<ArrayBuffer>> {
  if (!canReadMedia(await selectMediaUsage(db, mediaId), viewer)) throw createNotFoundError('media', mediaId);
  return mediaStore.read(mediaId, size);
}

/** Deletes the files before the rows, so that a retry after a failure still finds them. */
export async function eraseMedia({ db, mediaStore }: Services, mediaIds: string[]): Promise<void> {
  for (const mediaId of mediaIds) await mediaStore.remove(mediaId);
  await deleteMedia(db, mediaIds);
}

export async function deleteUnusedMedia(services: Services): Promise<void> {
  const createdUntil = addMilliseconds(services.clock.now(), -UPLOAD_LIFETIME_MS);
  await eraseMedia(services, await selectUnusedMediaIds(services.db, createdUntil));
}
