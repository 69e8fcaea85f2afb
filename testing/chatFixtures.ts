import type { Post, PostPage } from '@/api/generated';
import type { Runtime } from '@/context/createRuntime';

import { createPost } from './fixtures';

/** A higher `sequence` is a later time. */
export function getTimestamp(sequence: number) {
  return new Date(Date.UTC(2027, 0, 1, 3) + sequence * 1000).toISOString();
}

export function createNumberedPost(sequence: number, overrides: Partial<Post> = {}) {
  return createPost({
    id: `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`,
    text: `Message ${sequence}`,
    idempotencyKey: `key-${sequence}`,
    createdAt: getTimestamp(sequence),
    ...overrides,
  });
}

export function createPage(posts: Post[], overrides: Partial<PostPage> = {}): PostPage {
  return { posts, hasMore: false, nextSince: posts.at(-1)?.updatedAt ?? getTimestamp(0), ...overrides };
}

export function getRoomTexts({ postStore }: Pick<Runtime, 'postStore'>) {
  const { rooms, postsById } = postStore.getState();
  return rooms.daikoku?.postIds.map((postId) => postsById.get(postId)?.text);
}
