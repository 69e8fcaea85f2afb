import type { Viewer } from '../auth/viewer.js';
import type { PostState } from './schemas.js';

export interface PostAccess {
  state: PostState;
  userId: string | null;
}

/** Decides who gets the text, photo and reported status of a post, on every route and in every event. */
export function canReadPost(post: PostAccess, viewer: Viewer | null): boolean {
  switch (post.state) {
    case 'visible':
      return true;
    case 'underReview':
      return viewer !== null && (viewer.role === 'admin' || viewer.userId === post.userId);
    case 'deleted':
      return false;
  }
}

/** The thread of a deleted post stays readable. That of a post under review is hidden together with the post. */
export function canReadThread(post: PostAccess, viewer: Viewer | null): boolean {
  return post.state === 'deleted' || canReadPost(post, viewer);
}
