import type { Viewer } from '../auth/viewer.js';
import { lockComment, removeComments } from '../comments/service.js';
import type { Transaction } from '../db/database.js';
import { getPhotoUrls } from '../media/urls.js';
import { recordPostChanges, removePosts } from '../posts/changes.js';
import { updateReviewState } from '../posts/write-queries.js';
import { lockPost } from '../posts/write-service.js';
import type { Services } from '../services.js';
import { toAuthor } from '../users/user.js';
import { insertAuditEntry } from './audit-queries.js';
import {
  closeReports,
  selectOpenReports,
  selectQueueItems,
  type OpenReportRecord,
  type QueueItemRecord,
} from './report-queries.js';
import type { QueuedReport, ReportQueue, ReportQueueItem, ReportTarget } from './schemas.js';

function toQueuedReport({ id, reason, note, text, reporter, createdAt }: OpenReportRecord): QueuedReport {
  return { id, reason, note, text, reporter: reporter && toAuthor(reporter), createdAt: createdAt.toISOString() };
}

function toQueueItem(item: QueueItemRecord, allReports: OpenReportRecord[]): ReportQueueItem {
  const reports = allReports.filter(({ targetId }) => targetId === item.targetId);
  return {
    targetType: item.targetType,
    targetId: item.targetId,
    postId: item.postId,
    restAreaId: item.restAreaId,
    author: item.author && toAuthor(item.author),
    text: reports[0]?.text ?? '',
    ...getPhotoUrls(item.photoId),
    congestion: item.congestion,
    openState: item.openState,
    state: item.state,
    createdAt: item.createdAt.toISOString(),
    reports: reports.map(toQueuedReport),
  };
}

export async function getReportQueue({ db }: Services): Promise<ReportQueue> {
  const records = await selectQueueItems(db);
  const targetIds = records.map(({ targetId }) => targetId);
  const reports = await selectOpenReports(db, targetIds);
  const items = records
    .map((record) => toQueueItem(record, reports))
    // Another administrator can close the reports between the two queries.
    .filter((item) => item.reports.length > 0);
  return { items, totalCount: records[0]?.totalCount ?? 0 };
}

async function resolveReports(
  { clock }: Services,
  tx: Transaction,
  admin: Viewer,
  { targetType, targetId }: ReportTarget,
  status: 'dismissed' | 'actioned',
): Promise<void> {
  await closeReports(tx, [targetId], status);
  await insertAuditEntry(tx, {
    actorId: admin.userId,
    action: status === 'dismissed' ? 'dismissReports' : 'removeContent',
    targetId,
    details: { targetType },
    createdAt: clock.now(),
  });
}

export function dismissReports(services: Services, admin: Viewer, target: ReportTarget): Promise<void> {
  const { targetType, targetId } = target;
  return services.db.runTransaction(async (tx) => {
    if (targetType === 'comment') {
      await lockComment(tx, targetId);
    } else {
      const post = await lockPost(tx, admin, targetId);
      if (post.state === 'underReview') {
        await updateReviewState(tx, targetId, 'visible');
        await recordPostChanges(services, tx, [post]);
      }
    }
    await resolveReports(services, tx, admin, target, 'dismissed');
  });
}

export function removeReportedContent(services: Services, admin: Viewer, target: ReportTarget): Promise<void> {
  const { targetType, targetId } = target;
  return services.db.runTransaction(async (tx) => {
    if (targetType === 'comment') {
      await removeComments(services, tx, [await lockComment(tx, targetId)]);
    } else {
      await lockPost(tx, admin, targetId);
      await removePosts(services, tx, [targetId]);
    }
    await resolveReports(services, tx, admin, target, 'actioned');
  });
}
