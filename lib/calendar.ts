import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { toJapanTime } from './time';

const DATE_PATTERN = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

/** A calendar date in Japan as "YYYY-MM-DD". Such strings sort chronologically. */
export type CalendarDate = string;

/** From Sunday to Saturday; null for a cell that belongs to another month. */
export type CalendarWeek = (CalendarDate | null)[];

export function getJapanDate(nowMs: number): CalendarDate {
  return toJapanTime(nowMs).format(DATE_PATTERN);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_PATTERN);
}

/** From 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return dayjs.utc(date).day();
}

export function getDayOfMonth(date: CalendarDate): number {
  return dayjs.utc(date).date();
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return dayjs.utc(date).startOf('month').format(DATE_PATTERN);
}

export function listMonthWeeks(monthStart: CalendarDate): CalendarWeek[] {
  const leadingCellCount = getWeekday(monthStart);
  const weekCount = Math.ceil((leadingCellCount + dayjs.utc(monthStart).daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, weekday) => {
      const date = addDays(monthStart, weekIndex * DAYS_PER_WEEK + weekday - leadingCellCount);
      return getMonthStart(date) === monthStart ? date : null;
    }),
  );
}

/** `pattern` is a dayjs format string; weekday and month names follow the language of `t`. */
export function formatCalendarDate(date: CalendarDate, pattern: string, t: TFunction): string {
  return dayjs.utc(date).locale(t('time.locale')).format(pattern);
}

export function formatWeekday(weekday: number, pattern: string, t: TFunction): string {
  return dayjs.utc(0).day(weekday).locale(t('time.locale')).format(pattern);
}
