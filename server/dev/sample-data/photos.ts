import { randomUUID } from 'node:crypto';
import { encodePhoto } from '../../src/media/image.js';
import { insertMedia } from '../../src/media/queries.js';
import type { Services } from '../../src/services.js';
import { renderPicture, withSvgDecoder, type Scene } from './pictures/render-picture.js';
import { attachSamplePhoto, type SamplePost } from './queries.js';
import { createRandom } from './random.js';

interface PostWithScene extends SamplePost {
  id: string;
  photo?: Scene;
}

async function seedPhoto({ db, clock, mediaStore }: Services, post: PostWithScene): Promise<void> {
  if (!post.photo) return;
  const picture = await renderPicture(post.photo, post.createdAt, createRandom(post.idempotencyKey));
  const mediaId = randomUUID();
  await insertMedia(db, mediaId, post.userId, clock.now());
  await mediaStore.save(mediaId, await encodePhoto(picture));
  await attachSamplePhoto(db, post.id, mediaId);
}

/**
 * Every run renders the photos again, for their new time of day. Call outside a transaction: rendering can take longer
 * than PostgreSQL lets one stay idle.
 */
export async function seedPhotos(services: Services, posts: PostWithScene[]): Promise<void> {
  await withSvgDecoder(() => Promise.all(posts.map((post) => seedPhoto(services, post))));
}
