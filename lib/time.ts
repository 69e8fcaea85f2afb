import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ja';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const JAPAN_OFFSET_HOURS = 9;

/** An ISO timestamp or epoch milliseconds. */
export type Instant = string | number;

/**
 * Returns Japan's wall clock at `instant`, for reading fields and formatting only. Japan has no daylight saving time,
 * so a fixed offset is exact, and dayjs's timezone plugin is unreliable on Hermes.
 */
export function toJapanTime(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(JAPAN_OFFSET_HOURS, 'hour');
}

export function isSameJapanDay(instant: Instant, otherInstant: Instant): boolean {
  return toJapanTime(instant).isSame(toJapanTime(otherInstant), 'day');
}

export function isSameJapanYear(instant: Instant, otherInstant: Instant): boolean {
  return toJapanTime(instant).year() === toJapanTime(otherInstant).year();
}

export function getJapanHour(instant: Instant): number {
  return toJapanTime(instant).hour();
}

/** `pattern` is a dayjs format string; weekday and month names follow the language of `t`. */
export function formatJapanTime(instant: Instant, pattern: string, t: TFunction): string {
  return toJapanTime(instant).locale(t('time.locale')).format(pattern);
}

export function formatDateTime(instant: Instant, nowMs: number, t: TFunction): string {
  const isCurrentYear = isSameJapanYear(instant, nowMs);
  return formatJapanTime(instant, t(isCurrentYear ? 'time.dateTimePattern' : 'time.yearDateTimePattern'), t);
}

export function getAgeMs(instant: Instant, nowMs: number): number {
  return nowMs - new Date(instant).getTime();
}

/** Relative under 24 hours, and the Japan date and time from then on. */
export function formatRelativeTime(instant: Instant, nowMs: number, t: TFunction): string {
  const ageMs = getAgeMs(instant, nowMs);
  if (ageMs < MINUTE_MS) return t('time.justNow');
  if (ageMs < HOUR_MS) return t('time.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('time.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
  return formatDateTime(instant, nowMs, t);
}

/** An age in its largest unit, such as "3 h", for a space too small for a sentence. */
export function formatShortAge(instant: Instant, nowMs: number, t: TFunction): string {
  const ageMs = getAgeMs(instant, nowMs);
  if (ageMs < MINUTE_MS) return t('time.short.now');
  if (ageMs < HOUR_MS) return t('time.short.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('time.short.hours', { hours: Math.floor(ageMs / HOUR_MS) });
  return formatJapanTime(instant, t('time.short.datePattern'), t);
}

/** Rounds up to whole minutes, so that a stated wait is never too short. */
export function formatDuration(durationMs: number, t: TFunction): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
}
