import { HOUR_MS, MINUTE_MS } from '../common/time.js';

/** At most `limit` uses per member in any period of `windowMs`. */
export interface Quota {
  name: string;
  limit: number;
  windowMs: number;
}

export const LONGEST_QUOTA_WINDOW_MS = HOUR_MS;

export const CHAT_QUOTA: Quota = { name: 'chat', limit: 30, windowMs: HOUR_MS };
export const EDIT_QUOTA: Quota = { name: 'edit', limit: 60, windowMs: HOUR_MS };
export const COMMENT_QUOTA: Quota = { name: 'comment', limit: 60, windowMs: HOUR_MS };
export const REPORT_QUOTA: Quota = { name: 'report', limit: 30, windowMs: HOUR_MS };
export const UPLOAD_QUOTA: Quota = { name: 'upload', limit: 60, windowMs: HOUR_MS };
export const PROFILE_QUOTA: Quota = { name: 'profile', limit: 10, windowMs: HOUR_MS };
export const LIKE_QUOTA: Quota = { name: 'like', limit: 600, windowMs: HOUR_MS };

export function getStatusQuota(restAreaId: string): Quota {
  return { name: `status:${restAreaId}`, limit: 1, windowMs: 10 * MINUTE_MS };
}
