import holidayJp from '@holiday-jp/holiday_jp';
import { getWeekday } from '../common/japan-time.js';

const SUNDAY = 0;

/** National holidays by `YYYY-MM-DD`, substitute and citizens' holidays included. The library lists them up to 2050. */
const HOLIDAYS_BY_DATE: Record<string, { name: string; name_en: string }> = holidayJp.holidays;

interface Holiday {
  nameJa: string;
  nameEn: string;
}

export function findHoliday(date: string): Holiday | null {
  const holiday = HOLIDAYS_BY_DATE[date];
  return holiday ? { nameJa: holiday.name, nameEn: holiday.name_en } : null;
}

/** The weekday whose forecast applies to `date`: a holiday counts as Sunday. */
export function getForecastWeekday(date: string): number {
  return findHoliday(date) ? SUNDAY : getWeekday(date);
}
