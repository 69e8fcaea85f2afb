import type { Viewer } from '../auth/viewer.js';
import { addDays, getJapanDate, getWeekday } from '../common/japan-time.js';
import { addMilliseconds, DAY_MS } from '../common/time.js';
import { isViewerPremium } from '../premium/entitlement-service.js';
import { selectRestAreaRecords } from '../rest-areas/queries.js';
import { assertRestAreaExists } from '../rest-areas/service.js';
import type { Services } from '../services.js';
import { getClosureDate, getObservedDays, summarizeClosures } from './closure-history.js';
import { createEmptyForecast, forecastWeek, getPeakLevel, HISTORY_WEEK_COUNT } from './forecast.js';
import { findHoliday, getForecastWeekday } from './holidays.js';
import {
  upsertForecasts,
  selectFirstClosureTimes,
  selectForecasts,
  selectHourlyTotals,
  type ForecastRecord,
} from './queries.js';
import type { Prediction, PredictionCalendar } from './schemas.js';

const CALENDAR_DAY_COUNT = 30;

export async function generatePredictions({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const historyStart = addMilliseconds(now, -HISTORY_WEEK_COUNT * 7 * DAY_MS);
  for (const { id } of await selectRestAreaRecords(db)) {
    await upsertForecasts(db, id, forecastWeek(await selectHourlyTotals(db, id, historyStart, now)), now);
  }
}

/** `forecasts` is empty for a rest area that is newer than the last nightly run. */
function toPrediction(restAreaId: string, date: string, forecasts: ForecastRecord[], now: Date): Prediction {
  const weekday = getForecastWeekday(date);
  const forecast = forecasts.find((candidate) => candidate.weekday === weekday);
  const { hourly, sampleCounts } = forecast ?? createEmptyForecast(weekday);
  const holiday = findHoliday(date);
  return {
    restAreaId,
    date,
    isHoliday: holiday !== null,
    holidayName: holiday?.nameJa ?? null,
    holidayNameEn: holiday?.nameEn ?? null,
    hourly,
    sampleCounts,
    peakLevel: getPeakLevel(hourly),
    generatedAt: (forecast?.generatedAt ?? now).toISOString(),
  };
}

export async function getPredictionCalendar(
  services: Services,
  viewer: Viewer | null,
  restAreaId: string,
): Promise<PredictionCalendar> {
  const { db, clock } = services;
  const now = clock.now();
  await assertRestAreaExists(services, restAreaId);
  const [isPremium, forecasts, firstClosureTimes] = await Promise.all([
    isViewerPremium(db, viewer, now),
    selectForecasts(db, restAreaId),
    selectFirstClosureTimes(db, restAreaId, getObservedDays(now)),
  ]);

  const today = getJapanDate(now);
  const dates = Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => addDays(today, index));
  const unlockedDayCount = isPremium ? CALENDAR_DAY_COUNT : 1;
  const currentWeekdays = [today, getClosureDate(now)].map(getWeekday);
  return {
    today,
    predictions: dates.slice(0, unlockedDayCount).map((date) => toPrediction(restAreaId, date, forecasts, now)),
    lockedDates: dates.slice(unlockedDayCount),
    closureHistory: summarizeClosures(firstClosureTimes).filter(
      ({ weekday }) => isPremium || currentWeekdays.includes(weekday),
    ),
  };
}
