import type { PostAccess } from '../posts/visibility.js';
import { toAuthor, type AuthorRecord } from '../users/user.js';
import type { Comment, CommentState } from './schemas.js';

/** What is needed to announce that a comment has changed. */
export interface CommentReference {
  id: string;
  restAreaId: string;
}

export interface CommentRecord extends CommentReference {
  postId: string;
  post: PostAccess;
  userId: string | null;
  author: AuthorRecord | null;
  /** Erased when the comment is deleted. */
  text: string;
  state: CommentState;
  idempotencyKey: string;
  createdAt: Date;
}

export function toComment({
  id,
  postId,
  userId,
  author,
  text,
  state,
  idempotencyKey,
  createdAt,
}: CommentRecord): Comment {
  return {
    id,
    postId,
    userId,
    author: author && toAuthor(author),
    text,
    state,
    idempotencyKey,
    createdAt: createdAt.toISOString(),
  };
}
