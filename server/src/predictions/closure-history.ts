import {
  addDays,
  formatTimeOfDay,
  getJapanDate,
  getJapanInstant,
  getJapanMinuteOfDay,
  getWeekday,
  MINUTES_PER_DAY,
} from '../common/japan-time.js';
import { HISTORY_WEEK_COUNT } from './forecast.js';
import type { ClosureHistory } from './schemas.js';

/** Closures happen at night, so a closure day runs from 06:00 to 06:00: Sunday 01:00 is still Saturday night. */
const DAY_START_MINUTE = 6 * 60;
const MIN_CLOSED_DAY_COUNT = 2;

export interface ObservedDays {
  firstDayStart: Date;
  dayCount: number;
}

export function getClosureDate(instant: Date): string {
  const date = getJapanDate(instant);
  return getJapanMinuteOfDay(instant) < DAY_START_MINUTE ? addDays(date, -1) : date;
}

/** Excludes the current day, on which a closure can still be reported. */
export function getObservedDays(now: Date): ObservedDays {
  const dayCount = 7 * HISTORY_WEEK_COUNT;
  return { firstDayStart: getJapanInstant(addDays(getClosureDate(now), -dayCount), DAY_START_MINUTE), dayCount };
}

function getMinutesSinceDayStart(instant: Date): number {
  return (getJapanMinuteOfDay(instant) - DAY_START_MINUTE + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function calculateMedian(values: number[]): number {
  const sorted = values.toSorted((left, right) => left - right);
  const middleValues = sorted.slice(Math.floor((sorted.length - 1) / 2), Math.floor(sorted.length / 2) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

/** `firstClosureTimes` holds the first Closed report of each observed day that has one. */
export function summarizeClosures(firstClosureTimes: Date[]): ClosureHistory[] {
  const minutesByWeekday = Array.from({ length: 7 }, (): number[] => []);
  for (const time of firstClosureTimes) {
    minutesByWeekday[getWeekday(getClosureDate(time))]?.push(getMinutesSinceDayStart(time));
  }

  return [...minutesByWeekday.entries()]
    .filter(([, minutes]) => minutes.length >= MIN_CLOSED_DAY_COUNT)
    .map(([weekday, minutes]) => ({
      weekday,
      closedDayCount: minutes.length,
      observedDayCount: HISTORY_WEEK_COUNT,
      medianTime: formatTimeOfDay(DAY_START_MINUTE + Math.round(calculateMedian(minutes))),
    }));
}
