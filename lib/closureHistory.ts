import dayjs from 'dayjs';

import { getJapanDate, getWeekday, type CalendarDate } from './calendar';
import { DAY_MS, HOUR_MS } from './time';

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

/** Rounds "HH:mm" to 5 minutes, since a median of a few reports is no more exact than that. */
export function roundTime(time: string): string {
  const parsedTime = dayjs.utc(`1970-01-01T${time}`);
  return parsedTime.minute(Math.round(parsedTime.minute() / TIME_STEP_MINUTES) * TIME_STEP_MINUTES).format('HH:mm');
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
