import type { Viewer } from '../auth/viewer.js';
import { lockComment } from '../comments/service.js';
import { ApiError } from '../common/errors.js';
import type { Transaction } from '../db/database.js';
import { recordPostChanges } from '../posts/changes.js';
import { insertHide } from '../posts/reaction-queries.js';
import { updateReviewState } from '../posts/write-queries.js';
import { lockPost } from '../posts/write-service.js';
import { REPORT_QUOTA } from '../quotas/quotas.js';
import { consumeQuota } from '../quotas/service.js';
import type { Services } from '../services.js';
import { lockUnrestrictedMember } from '../users/service.js';
import { countOpenReporters, insertReport, type ReportedContent } from './report-queries.js';
import type { NewReport } from './schemas.js';

export const AUTO_HIDE_REPORTER_COUNT = 3;

async function createReport(
  tx: Transaction,
  member: Viewer,
  content: ReportedContent,
  report: NewReport,
  now: Date,
): Promise<void> {
  const reporterId = member.userId;
  if (content.userId === reporterId) throw new ApiError('CANNOT_REPORT_OWN', 'the reporter is the author');
  if (content.state === 'deleted') throw new ApiError('POST_NOT_VISIBLE', 'the content has been deleted');
  if (!(await insertReport(tx, content, { ...report, reporterId, createdAt: now }))) {
    throw new ApiError('ALREADY_REPORTED', 'the member has already reported this content');
  }
  await consumeQuota(tx, reporterId, REPORT_QUOTA, now);
}

export function reportPost(services: Services, member: Viewer, postId: string, report: NewReport): Promise<void> {
  return services.db.runTransaction(async (tx) => {
    const now = services.clock.now();
    await lockUnrestrictedMember(tx, member.userId, now);
    const post = await lockPost(tx, member, postId);
    await createReport(tx, member, { ...post, postId, commentId: null }, report, now);
    await insertHide(tx, member.userId, postId);

    if (post.state === 'visible' && (await countOpenReporters(tx, postId)) >= AUTO_HIDE_REPORTER_COUNT) {
      await updateReviewState(tx, postId, 'underReview');
      await recordPostChanges(services, tx, [post]);
    }
  });
}

/** The report itself hides the comment for the reporter. Comments are never hidden automatically. */
export function reportComment(
  { db, clock }: Services,
  member: Viewer,
  commentId: string,
  report: NewReport,
): Promise<void> {
  return db.runTransaction(async (tx) => {
    const now = clock.now();
    await lockUnrestrictedMember(tx, member.userId, now);
    const comment = await lockComment(tx, commentId);
    await createReport(tx, member, { ...comment, commentId }, report, now);
  });
}
