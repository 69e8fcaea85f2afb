import { findEarliest } from '../common/time.js';
import type { Queryable } from '../db/database.js';
import { getMediaUrl, getThumbnailUrl } from '../media/urls.js';
import { selectLatestPhotos, selectRestAreaRecords, selectReportGroups, type PhotoRecord } from './queries.js';
import type { RestArea, RestAreaPhoto, StatusReport } from './schemas.js';
import { deriveStatus, type ReportGroup } from './status.js';

export interface RestAreaSnapshot {
  /** Includes the inactive rest areas. */
  restAreasById: Map<string, RestArea>;
  /** The response body of the list. */
  listJson: Uint8Array<ArrayBuffer>;
  expiresAt: Date | null;
}

function toStatusReport(report: ReportGroup | undefined): StatusReport | null {
  if (!report) return null;
  return { congestion: report.congestion, openState: report.openState, createdAt: report.createdAt.toISOString() };
}

function toPhoto({ postId, userId, photoId, createdAt }: PhotoRecord): RestAreaPhoto {
  return {
    postId,
    userId,
    url: getMediaUrl(photoId),
    thumbnailUrl: getThumbnailUrl(photoId),
    createdAt: createdAt.toISOString(),
  };
}

export async function loadSnapshot(db: Queryable, now: Date): Promise<RestAreaSnapshot> {
  const records = await selectRestAreaRecords(db);
  const restAreaIds = records.map(({ id }) => id);
  const [allGroups, allPhotos] = await Promise.all([selectReportGroups(db, restAreaIds, now), selectLatestPhotos(db)]);

  const items = records.map((record) => {
    const groups = allGroups.filter(({ restAreaId }) => restAreaId === record.id);
    const { status, reportCount, oldestReportAt, supportingReport, nextWeightChangeAt } = deriveStatus(groups, now);
    const lastReport = toStatusReport(groups[0]);
    const restArea: RestArea = {
      ...record,
      status,
      reportCount,
      oldestReportAt: oldestReportAt?.toISOString() ?? null,
      lastReportAt: lastReport?.createdAt ?? null,
      lastReport,
      supportingReport: toStatusReport(supportingReport),
      photos: allPhotos.filter(({ restAreaId }) => restAreaId === record.id).map(toPhoto),
      derivedAt: now.toISOString(),
    };
    return { restArea, nextWeightChangeAt };
  });

  const restAreas = items.map(({ restArea }) => restArea);
  return {
    restAreasById: new Map(restAreas.map((restArea) => [restArea.id, restArea])),
    listJson: new TextEncoder().encode(JSON.stringify({ restAreas: restAreas.filter(({ active }) => active) })),
    expiresAt: findEarliest(items.map(({ nextWeightChangeAt }) => nextWeightChangeAt)),
  };
}
