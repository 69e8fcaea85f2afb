import { getAgeMs, MINUTE_MS } from './time';

/** In ascending severity; the index is the level. */
export const CONGESTION_LEVELS = ['empty', 'normal', 'crowded', 'full'] as const;
export const OPEN_STATES = ['open', 'closed'] as const;
export const REPORT_VALUES = [...CONGESTION_LEVELS, ...OPEN_STATES] as const;

/** What one status report says. */
export type ReportValue = (typeof REPORT_VALUES)[number];

interface ReportFields {
  congestion: (typeof CONGESTION_LEVELS)[number] | null;
  openState: (typeof OPEN_STATES)[number] | null;
}

/** A report counts towards the status for this long. */
export const STATUS_WINDOW_MS = 60 * MINUTE_MS;

const SOURCE_AGE_STEP_MINUTES = 5;

/** Null for a chat message and for a redacted post. */
export function getReportValue({ congestion, openState }: ReportFields): ReportValue | null {
  return congestion ?? openState;
}

export function getReportFields(value: ReportValue): ReportFields {
  return value === 'open' || value === 'closed'
    ? { congestion: null, openState: value }
    : { congestion: value, openState: null };
}

/** The age of the oldest report in the window, rounded up to 5 minutes, as in "3 reports in 30 min". */
export function getSourceAgeMinutes(oldestReportAt: string, nowMs: number): number {
  const stepCount = Math.ceil(getAgeMs(oldestReportAt, nowMs) / MINUTE_MS / SOURCE_AGE_STEP_MINUTES);
  return Math.max(1, stepCount) * SOURCE_AGE_STEP_MINUTES;
}

/** True for a cached status whose reports have all expired. It must not be shown as current. */
export function isStatusExpired(restArea: { status: string; lastReportAt: string | null }, nowMs: number): boolean {
  const { status, lastReportAt } = restArea;
  return status !== 'unknown' && lastReportAt !== null && getAgeMs(lastReportAt, nowMs) > STATUS_WINDOW_MS;
}

/** A member can post one status report per rest area in this time. */
export const REPORT_INTERVAL_MS = 10 * MINUTE_MS;

/** The status that a report of `value` counts towards. */
export function getSupportedStatus(value: ReportValue): Exclude<ReportValue, 'empty' | 'normal'> {
  return value === 'empty' || value === 'normal' ? 'open' : value;
}
