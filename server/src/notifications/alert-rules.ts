import { HOUR_MS, MINUTE_MS } from '../common/time.js';
import type { Status } from '../rest-areas/schemas.js';
import { isWithinQuietHours } from './quiet-hours.js';
import type { NotificationPrefs } from './schemas.js';

export const ALERT_COOLDOWN_MS = 30 * MINUTE_MS;
const FREE_FOLLOW_LIMIT = 2;
const MAX_UNKNOWN_GAP_MS = 12 * HOUR_MS;
/** Bounds the retries, so that no outdated alerts are sent after an outage. */
const MAX_ALERT_AGE_MS = HOUR_MS;

export type KnownStatus = Exclude<Status, 'unknown'>;

export interface PreviousState {
  /** The last status other than Unknown, or null if the rest area never had one. */
  lastKnownStatus: KnownStatus | null;
  /** When `lastKnownStatus` changed to Unknown, or null if it was current until this change. */
  unknownSince: Date | null;
}

interface StatusChange extends PreviousState {
  status: Status;
  changedAt: Date;
}

/** A status change that has not been sent to one follower, with that follower's current settings. */
export interface PendingAlert extends NotificationPrefs {
  changedAt: Date;
  lastSentAt: Date | null;
  lastSentStatus: KnownStatus | null;
  notifyFull: boolean;
  notifyOpen: boolean;
  /** The number of the member's follows that are older than this one. */
  followIndex: number;
  isPremium: boolean;
  pushTokens: string[];
}

export function isFollowPaused(followIndex: number, isPremium: boolean): boolean {
  return !isPremium && followIndex >= FREE_FOLLOW_LIMIT;
}

function isUnavailable(status: Status | null): boolean {
  return status === 'full' || status === 'closed';
}

/** Whether a status change causes an alert: entering Full or Closed, or leaving them for Open or Crowded. */
export function isAlertingChange({ lastKnownStatus, unknownSince, status, changedAt }: StatusChange): boolean {
  if (status === 'unknown') return false;
  if (isUnavailable(status)) return true;

  const unknownGapMs = unknownSince ? changedAt.getTime() - unknownSince.getTime() : 0;
  return isUnavailable(lastKnownStatus) && unknownGapMs <= MAX_UNKNOWN_GAP_MS;
}

function isDeferred({ changedAt, lastSentAt }: PendingAlert): boolean {
  return lastSentAt !== null && changedAt.getTime() < lastSentAt.getTime() + ALERT_COOLDOWN_MS;
}

/** Decides, once the follower's cooldown has ended, whether to send the current `status` or to drop the alert. */
export function shouldSendAlert(alert: PendingAlert, status: KnownStatus, now: Date): boolean {
  const isToggleOn = isUnavailable(status) ? alert.notifyFull : alert.notifyOpen;
  const isReachable =
    alert.enabled && !isFollowPaused(alert.followIndex, alert.isPremium) && alert.pushTokens.length > 0;
  const isRepeat = isDeferred(alert) && status === alert.lastSentStatus;
  const isExpired = now.getTime() - alert.changedAt.getTime() > MAX_ALERT_AGE_MS;
  return isToggleOn && isReachable && !isRepeat && !isExpired && !isWithinQuietHours(now, alert);
}
