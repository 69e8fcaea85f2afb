import { getForecastWeekday } from './holidays.js';

export const HISTORY_WEEK_COUNT = 8;
const MIN_SLOT_REPORT_COUNT = 3;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The congestion reports of one rest area in one hour of one date. Levels are 0 (Empty) to 3 (Full). */
export interface HourlyTotal {
  date: string;
  hour: number;
  reportCount: number;
  levelSum: number;
}

export interface WeekdayForecast {
  weekday: number;
  /** null for an hour without reports, which is not the same as Empty. */
  hourly: (number | null)[];
  sampleCounts: number[];
}

type Sample = Pick<HourlyTotal, 'reportCount' | 'levelSum'>;

function sumSamples(samples: Sample[]): Sample {
  return {
    reportCount: samples.reduce((sum, sample) => sum + sample.reportCount, 0),
    levelSum: samples.reduce((sum, sample) => sum + sample.levelSum, 0),
  };
}

/** A slot with too few reports falls back to the same hour of all weekdays. */
function getSlotSample(history: (HourlyTotal & { weekday: number })[], weekday: number, hour: number): Sample {
  const hourTotals = history.filter((total) => total.hour === hour);
  const slot = sumSamples(hourTotals.filter((total) => total.weekday === weekday));
  return slot.reportCount >= MIN_SLOT_REPORT_COUNT ? slot : sumSamples(hourTotals);
}

function calculateAverageLevel({ reportCount, levelSum }: Sample): number | null {
  return reportCount === 0 ? null : Math.round(levelSum / reportCount);
}

export function forecastWeek(totals: HourlyTotal[]): WeekdayForecast[] {
  const history = totals.map((total) => ({ ...total, weekday: getForecastWeekday(total.date) }));
  return WEEKDAYS.map((weekday) => {
    const samples = HOURS.map((hour) => getSlotSample(history, weekday, hour));
    return {
      weekday,
      hourly: samples.map(calculateAverageLevel),
      sampleCounts: samples.map((sample) => sample.reportCount),
    };
  });
}

export function createEmptyForecast(weekday: number): WeekdayForecast {
  return { weekday, hourly: HOURS.map(() => null), sampleCounts: HOURS.map(() => 0) };
}

export function getPeakLevel(hourly: (number | null)[]): number | null {
  const levels = hourly.filter((level) => level !== null);
  return levels.length === 0 ? null : Math.max(...levels);
}
