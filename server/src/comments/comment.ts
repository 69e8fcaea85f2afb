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

export function toComment(record: CommentRecord): Comment {
  return {
    id: record.id,
    postId: record.postId,
    userId: record.userId,
    author: record.author && toAuthor(record.author),
    text: record.text,
    state: record.state,
    idempotencyKey: record.idempotencyKey,
    createdAt: record.createdAt.toISOString(),
  };
}
