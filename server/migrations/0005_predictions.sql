-- Up Migration
-- A forecast depends on the date only through its weekday, so seven rows cover a calendar that starts on any day.
CREATE TABLE weekday_forecasts (
  rest_area_id text NOT NULL REFERENCES rest_areas,
  weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  -- 24 levels; NULL for an hour without reports.
  hourly smallint[] NOT NULL,
  sample_counts integer[] NOT NULL,
  generated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (rest_area_id, weekday)
);

-- Down Migration
DROP TABLE weekday_forecasts;
