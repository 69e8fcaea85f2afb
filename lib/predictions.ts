import type { TFunction } from 'i18next';

import { addDays, type CalendarDate } from './calendar';
import { CONGESTION_LEVELS } from './status';

export const LEVELS = [0, 1, 2, 3] as const;

/** An index into `CONGESTION_LEVELS`. */
export type Level = (typeof LEVELS)[number];

export const HOURS_PER_DAY = 24;

const FORECAST_DAY_COUNT = 30;
const MAX_SUMMARY_RANGE_COUNT = 2;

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
