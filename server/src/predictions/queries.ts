import type { Queryable } from '../db/database.js';
import type { ObservedDays } from './closure-history.js';
import type { HourlyTotal, WeekdayForecast } from './forecast.js';

export interface ForecastRecord extends WeekdayForecast {
  generatedAt: Date;
}

/** Sums the visible congestion reports of `[from, until]` by date and hour in Japan. */
export async function selectHourlyTotals(
  db: Queryable,
  restAreaId: string,
  from: Date,
  until: Date,
): Promise<HourlyTotal[]> {
  const { rows } = await db.query<HourlyTotal>(
    `SELECT to_char(japan_hour, 'YYYY-MM-DD') AS date, extract(hour FROM japan_hour)::int AS hour,
       count(*)::int AS "reportCount", sum(level)::int AS "levelSum"
     FROM (
       SELECT date_trunc('hour', created_at AT TIME ZONE 'Asia/Tokyo') AS japan_hour,
         CASE congestion WHEN 'empty' THEN 0 WHEN 'normal' THEN 1 WHEN 'crowded' THEN 2 WHEN 'full' THEN 3 END AS level
       FROM posts
       WHERE rest_area_id = $1 AND kind = 'status' AND state = 'visible' AND congestion IS NOT NULL
         AND created_at BETWEEN $2 AND $3
     ) reports
     GROUP BY japan_hour`,
    [restAreaId, from, until],
  );
  return rows;
}

export async function upsertForecasts(
  db: Queryable,
  restAreaId: string,
  forecasts: WeekdayForecast[],
  generatedAt: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO weekday_forecasts (rest_area_id, weekday, hourly, sample_counts, generated_at)
     SELECT $1, weekday, hourly, "sampleCounts", $3
     FROM json_to_recordset($2) AS forecast (weekday smallint, hourly smallint[], "sampleCounts" integer[])
     ON CONFLICT (rest_area_id, weekday) DO UPDATE
     SET hourly = excluded.hourly, sample_counts = excluded.sample_counts, generated_at = excluded.generated_at`,
    [restAreaId, JSON.stringify(forecasts), generatedAt],
  );
}

export async function selectForecasts(db: Queryable, restAreaId: string): Promise<ForecastRecord[]> {
  const { rows } = await db.query<ForecastRecord>(
    `SELECT weekday, hourly, sample_counts AS "sampleCounts", generated_at AS "generatedAt"
     FROM weekday_forecasts WHERE rest_area_id = $1`,
    [restAreaId],
  );
  return rows;
}

/** Reads one index entry per day, regardless of the number of reports. */
export async function selectFirstClosureTimes(
  db: Queryable,
  restAreaId: string,
  { firstDayStart, dayCount }: ObservedDays,
): Promise<Date[]> {
  const { rows } = await db.query<{ createdAt: Date }>(
    `SELECT closure.created_at AS "createdAt"
     FROM generate_series(0, $3 - 1) AS day_index, LATERAL (
       SELECT created_at FROM posts
       WHERE rest_area_id = $1 AND open_state = 'closed' AND state = 'visible'
         AND created_at >= $2::timestamptz + day_index * interval '24 hours'
         AND created_at < $2::timestamptz + (day_index + 1) * interval '24 hours'
       ORDER BY created_at LIMIT 1
     ) closure`,
    [restAreaId, firstDayStart, dayCount],
  );
  return rows.map(({ createdAt }) => createdAt);
}
