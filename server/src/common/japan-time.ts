import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Japan has no daylight saving time. Nothing here reads the host's time zone. */
const JAPAN_UTC_OFFSET_HOURS = 9;
const DATE_FORMAT = 'YYYY-MM-DD';

export const MINUTES_PER_DAY = 24 * 60;

function shiftToJapanTime(instant: Date): dayjs.Dayjs {
  return dayjs.utc(instant).add(JAPAN_UTC_OFFSET_HOURS, 'hour');
}

/** The calendar date in Japan, as `YYYY-MM-DD`. */
export function getJapanDate(instant: Date): string {
  return shiftToJapanTime(instant).format(DATE_FORMAT);
}

export function getJapanMinuteOfDay(instant: Date): number {
  const time = shiftToJapanTime(instant);
  return time.hour() * 60 + time.minute();
}

/** The instant `minuteOfDay` minutes after midnight in Japan on `date`. */
export function getJapanInstant(date: string, minuteOfDay: number): Date {
  return dayjs.utc(date).add(minuteOfDay, 'minute').subtract(JAPAN_UTC_OFFSET_HOURS, 'hour').toDate();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes after midnight to `HH:mm`, wrapping at 24:00. */
export function formatTimeOfDay(minuteOfDay: number): string {
  return dayjs.utc(0).add(minuteOfDay, 'minute').format('HH:mm');
}
