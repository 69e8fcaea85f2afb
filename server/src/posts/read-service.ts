import type { Viewer } from '../auth/viewer.js';
import { createNotFoundError } from '../common/errors.js';
import type { Page } from '../common/pagination.js';
import type { Queryable } from '../db/database.js';
import type { Services } from '../services.js';
import { toPost, type PostRecord } from './post.js';
import {
  selectChangesSince,
  selectChatPage,
  selectHiddenPosts,
  selectOwnPosts,
  selectPostsByIds,
} from './read-queries.js';
import type { Post, PostList, PostPage, PostPageQuery } from './schemas.js';

interface ChangeRange {
  restAreaId: string;
  since: Date;
  lastChangedAt: Date;
}

function toPostList({ rows, hasMore }: Page<PostRecord>, viewer: Viewer | null): PostList {
  return { posts: rows.map((row) => toPost(row, viewer)), hasMore };
}

export async function getPostRecord(db: Queryable, viewer: Viewer | null, postId: string): Promise<PostRecord> {
  const [record] = await selectPostsByIds(db, viewer?.userId, [postId]);
  if (!record) throw createNotFoundError('post', postId);
  return record;
}

export async function loadPost(db: Queryable, viewer: Viewer | null, postId: string): Promise<Post> {
  return toPost(await getPostRecord(db, viewer, postId), viewer);
}

export function getPost({ db }: Services, viewer: Viewer | null, postId: string): Promise<Post> {
  return loadPost(db, viewer, postId);
}

/** Includes redacted posts under review, so that clients correct their cached copies. */
async function listChanges(
  db: Queryable,
  viewer: Viewer | null,
  { restAreaId, since, lastChangedAt }: ChangeRange,
): Promise<PostPage> {
  // The usual case when a phone connects, since it syncs every room.
  if (since >= lastChangedAt) return { posts: [], hasMore: false, nextSince: lastChangedAt.toISOString() };

  const page = await selectChangesSince(db, viewer?.userId, restAreaId, since);
  const lastUpdatedAt = page.rows.at(-1)?.updatedAt ?? lastChangedAt;
  // The last page advances to lastChangedAt, past the changes to posts that the viewer has filtered out.
  const nextSince = page.hasMore || lastUpdatedAt > lastChangedAt ? lastUpdatedAt : lastChangedAt;
  return { ...toPostList(page, viewer), nextSince: nextSince.toISOString() };
}

export async function listPosts(
  { db, loadLastChangedAt }: Services,
  viewer: Viewer | null,
  restAreaId: string,
  { since, before }: PostPageQuery,
): Promise<PostPage> {
  // Read first: every change up to this timestamp is committed, so the next query cannot miss one of them.
  const lastChangedAt = await loadLastChangedAt(restAreaId);
  if (!lastChangedAt) throw createNotFoundError('rest area', restAreaId);

  if (since) return listChanges(db, viewer, { restAreaId, since, lastChangedAt });

  const { rows, hasMore } = await selectChatPage(db, viewer, restAreaId, before);
  return { ...toPostList({ rows: rows.toReversed(), hasMore }, viewer), nextSince: lastChangedAt.toISOString() };
}

export async function listOwnPosts({ db }: Services, member: Viewer, before: Date | undefined): Promise<PostList> {
  return toPostList(await selectOwnPosts(db, member.userId, before), member);
}

export async function listHiddenPosts({ db }: Services, member: Viewer, before: Date | undefined): Promise<PostList> {
  return toPostList(await selectHiddenPosts(db, member.userId, before), member);
}
