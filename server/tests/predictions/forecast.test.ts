import { describe, expect, it } from 'vitest';
import { forecastWeek, getPeakLevel } from '../../src/predictions/forecast.js';
import { findHoliday, getForecastWeekday } from '../../src/predictions/holidays.js';

const [SUNDAY, MONDAY, TUESDAY, SATURDAY] = [0, 1, 2, 6];

/** Forecasts 21:00 on `weekday` from the levels reported at 21:00 on each date. */
function forecastSlot(weekday, levelsByDate) {
  const totals = Object.entries<number[]>(levelsByDate).map(([date, levels]) => ({
    date,
    hour: 21,
    reportCount: levels.length,
    levelSum: levels.reduce((sum, level) => sum + level),
  }));
  const { hourly, sampleCounts } = forecastWeek(totals)[weekday];
  return { level: hourly[21], sampleCount: sampleCounts[21] };
}

describe('forecastWeek', () => {
  it('averages a slot with exactly 3 reports on its own', () => {
    const slot = forecastSlot(SATURDAY, { '2026-12-05': [3, 3], '2026-12-12': [2], '2026-12-08': [0, 0, 0, 0] });

    expect(slot).toEqual({ level: 3, sampleCount: 3 });
  });

  it("falls back to the hour's average over all weekdays for a slot with exactly 2 reports", () => {
    const slot = forecastSlot(SATURDAY, { '2026-12-05': [3, 3], '2026-12-08': [0, 0, 0, 0] });

    expect(slot).toEqual({ level: 1, sampleCount: 6 });
  });

  it('weighs every report equally, whatever its date', () => {
    expect(forecastSlot(SATURDAY, { '2026-12-05': [0, 0, 0, 0, 0], '2026-12-12': [3] }).level).toBe(1);
  });

  it.each([
    { levels: [0, 0, 1, 1], expectedLevel: 1 },
    { levels: [2, 2, 3, 3], expectedLevel: 3 },
    { levels: [2, 2, 2, 3, 3], expectedLevel: 2 },
  ])('rounds the average of $levels half up to $expectedLevel', ({ levels, expectedLevel }) => {
    expect(forecastSlot(TUESDAY, { '2026-12-08': levels }).level).toBe(expectedLevel);
  });

  it('counts the reports of a Monday holiday as Sunday reports', () => {
    const history = { '2027-01-11': [3, 3, 3], '2027-01-18': [0, 0, 0] };

    expect(forecastSlot(SUNDAY, history)).toEqual({ level: 3, sampleCount: 3 });
    expect(forecastSlot(MONDAY, history)).toEqual({ level: 0, sampleCount: 3 });
  });

  it('gives no level to an hour without reports', () => {
    expect(forecastSlot(SATURDAY, {})).toEqual({ level: null, sampleCount: 0 });
  });
});

describe('getPeakLevel', () => {
  it('leaves out hours without data', () => {
    expect(getPeakLevel([null, 0, 2, 1, null])).toBe(2);
  });

  it('is null, not Empty, when no hour has data', () => {
    expect(getPeakLevel([null, null])).toBeNull();
  });
});

describe('holidays', () => {
  it.each([
    { date: '2027-01-11', kind: 'a Monday holiday' },
    { date: '2027-03-22', kind: 'a substitute holiday' },
    { date: '2026-09-22', kind: "a citizens' holiday" },
  ])('counts $date, $kind, as Sunday', ({ date }) => {
    expect(getForecastWeekday(date)).toBe(SUNDAY);
  });

  it('keeps the weekday of an ordinary day', () => {
    expect(getForecastWeekday('2027-01-12')).toBe(TUESDAY);
  });

  it('names a holiday in both languages', () => {
    expect(findHoliday('2027-01-11')).toEqual({ nameJa: '成人の日', nameEn: 'Coming of Age Day' });
  });
});
