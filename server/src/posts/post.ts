import type { Viewer } from '../auth/viewer.js';
import { ApiError } from '../common/errors.js';
import { getPhotoUrls } from '../media/urls.js';
import type { Congestion, OpenState } from '../rest-areas/schemas.js';
import { toAuthor, type AuthorRecord } from '../users/user.js';
import type { Post, PostKind, PostState } from './schemas.js';
import { canReadPost } from './visibility.js';

/** What is needed to announce that a post has changed. */
export interface PostReference {
  id: string;
  restAreaId: string;
  kind: PostKind;
  photoId: string | null;
}

export interface PostRecord extends PostReference {
  userId: string | null;
  author: AuthorRecord | null;
  congestion: Congestion | null;
  openState: OpenState | null;
  text: string;
  likeCount: number;
  commentCount: number;
  state: PostState;
  isEdited: boolean;
  isLiked: boolean;
  idempotencyKey: string;
  createdAt: Date;
  updatedAt: Date;
}

const REDACTED_CONTENT = { congestion: null, openState: null, text: '', photoId: null };

/** The only way from a record to a response or an event. A broadcast is the view of a guest. */
export function toPost(record: PostRecord, viewer: Viewer | null): Post {
  const { congestion, openState, text, photoId } = canReadPost(record, viewer) ? record : REDACTED_CONTENT;
  return {
    id: record.id,
    restAreaId: record.restAreaId,
    userId: record.userId,
    author: record.author && toAuthor(record.author),
    kind: record.kind,
    congestion,
    openState,
    text,
    ...getPhotoUrls(photoId),
    likeCount: record.likeCount,
    commentCount: record.commentCount,
    state: record.state,
    isEdited: record.isEdited,
    idempotencyKey: record.idempotencyKey,
    createdAt: record.createdAt.toISOString(),
    updatedAt: record.updatedAt.toISOString(),
    ...(viewer && { isLiked: record.isLiked }),
  };
}

export function assertPostVisible({ id, state }: PostRecord): void {
  if (state !== 'visible') throw new ApiError('POST_NOT_VISIBLE', `post ${id} has the state ${state}`);
}
