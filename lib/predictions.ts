import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { addDays, getJapanDate, getWeekday, type CalendarDate } from './calendar';
import { CONGESTION_LEVELS } from './status';
import { DAY_MS, HOUR_MS } from './time';

export const LEVELS = [0, 1, 2, 3] as const;

/** An index into `CONGESTION_LEVELS`. */
export type Level = (typeof LEVELS)[number];

export const HOURS_PER_DAY = 24;

const FORECAST_DAY_COUNT = 30;
const MAX_SUMMARY_RANGE_COUNT = 2;
const TIME_STEP_MINUTES = 5;

/** In the closure history a day runs from 06:00 to 06:00, so that a night is not split. */
const CLOSURE_DAY_START_HOUR = 6;

/** A closure is worth a warning for this long before and after its usual time. */
const CLOSURE_WARNING_MS = 2 * HOUR_MS;

interface ClosurePattern {
  weekday: number;
  closedDayCount: number;
  observedDayCount: number;
  /** "HH:mm". */
  medianTime: string;
}

/** `endHour` is exclusive. */
export interface HourRange {
  startHour: number;
  endHour: number;
}

export type HourlySummary =
  | { type: 'noData' }
  | { type: 'constant'; level: Level; hasEveryHour: boolean }
  | { type: 'varying'; busiest: HourRange[]; quietest: HourRange[] };

/** Narrows the API's number. Null stands for no data. */
export function parseLevel(value: number | null | undefined): Level | null {
  return LEVELS.find((level) => level === value) ?? null;
}

export function formatLevel(level: Level | null, t: TFunction): string {
  return level === null ? t('predictions.noData') : t(`status.report.${CONGESTION_LEVELS[level]}`);
}

export function formatHourRange({ startHour, endHour }: HourRange): string {
  return `${startHour}:00–${endHour}:00`;
}

/** Rounds "HH:mm" to 5 minutes, since a median of a few reports is no more exact than that. */
export function roundTime(time: string): string {
  const clock = dayjs.utc(`1970-01-01T${time}`);
  return clock.minute(Math.round(clock.minute() / TIME_STEP_MINUTES) * TIME_STEP_MINUTES).format('HH:mm');
}

export function listForecastDates(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => addDays(today, index));
}

function countHours({ startHour, endHour }: HourRange): number {
  return endHour - startHour;
}

/** The longest runs of hours at `level`, in chronological order. */
function findLongestRanges(hourly: (number | null)[], level: Level): HourRange[] {
  const ranges: HourRange[] = [];
  hourly.forEach((value, hour) => {
    if (value !== level) return;
    const lastRange = ranges.at(-1);
    if (lastRange?.endHour === hour) lastRange.endHour += 1;
    else ranges.push({ startHour: hour, endHour: hour + 1 });
  });
  return ranges
    .sort((first, second) => countHours(second) - countHours(first))
    .slice(0, MAX_SUMMARY_RANGE_COUNT)
    .sort((first, second) => first.startHour - second.startHour);
}

export function summarizeHours(hourly: (number | null)[]): HourlySummary {
  const levels = LEVELS.filter((level) => hourly.includes(level));
  const lowest = levels.at(0);
  const highest = levels.at(-1);
  if (lowest === undefined || highest === undefined) return { type: 'noData' };
  if (lowest === highest) return { type: 'constant', level: lowest, hasEveryHour: !hourly.includes(null) };
  return { type: 'varying', busiest: findLongestRanges(hourly, highest), quietest: findLongestRanges(hourly, lowest) };
}

function getClosureDate(timeMs: number): CalendarDate {
  return getJapanDate(timeMs - CLOSURE_DAY_START_HOUR * HOUR_MS);
}

/** Before 06:00, today's closures include those of the night that began yesterday. */
export function isClosureWeekdayRelevant(weekday: number, date: CalendarDate, nowMs: number): boolean {
  if (weekday === getWeekday(date)) return true;
  return date === getJapanDate(nowMs) && weekday === getWeekday(getClosureDate(nowMs));
}

/** True near the usual time of a closure that was reported on at least half of the observed days. */
export function isClosureLikely(pattern: ClosurePattern, nowMs: number): boolean {
  const date = getClosureDate(nowMs);
  if (pattern.weekday !== getWeekday(date) || 2 * pattern.closedDayCount < pattern.observedDayCount) return false;
  const sameDateMs = Date.parse(`${date}T${pattern.medianTime}:00+09:00`);
  const usualTimeMs = getClosureDate(sameDateMs) === date ? sameDateMs : sameDateMs + DAY_MS;
  return Math.abs(nowMs - usualTimeMs) <= CLOSURE_WARNING_MS;
}
