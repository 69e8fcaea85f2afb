import { parseHourly } from '@/testing/predictionFixtures';

import {
  isClosureLikely,
  isClosureWeekdayRelevant,
  listForecastDates,
  roundTime,
  summarizeHours,
} from '../predictions';

describe('summarizeHours', () => {
  it('finds the busiest and the quietest hours', () => {
    expect(summarizeHours(parseHourly('111000011111111111223332'))).toEqual({
      type: 'varying',
      busiest: [{ startHour: 20, endHour: 23 }],
      quietest: [{ startHour: 3, endHour: 7 }],
    });
  });

  it('keeps the two longest ranges in chronological order', () => {
    expect(summarizeHours(parseHourly('311111111111331111113333'))).toMatchObject({
      busiest: [
        { startHour: 12, endHour: 14 },
        { startHour: 20, endHour: 24 },
      ],
    });
  });

  it('does not count an hour without data as quiet', () => {
    expect(summarizeHours(parseHourly('--------------------233-'))).toMatchObject({
      quietest: [{ startHour: 20, endHour: 21 }],
    });
  });

  it.each([
    ['1'.repeat(24), true],
    ['1'.repeat(23) + '-', false],
  ])('reports %s as constant with hasEveryHour %s', (pattern, hasEveryHour) => {
    expect(summarizeHours(parseHourly(pattern))).toEqual({ type: 'constant', level: 1, hasEveryHour });
  });

  it('reports a day without data', () => {
    expect(summarizeHours(parseHourly('-'.repeat(24)))).toEqual({ type: 'noData' });
  });
});

it.each([
  ['20:32', '20:30'],
  ['20:58', '21:00'],
  ['23:58', '00:00'],
])('rounds the time %s to %s', (time, expectedTime) => {
  expect(roundTime(time)).toBe(expectedTime);
});

it('covers today and the next 29 days', () => {
  const dates = listForecastDates('2027-01-31');

  expect([dates.at(0), dates.at(-1)]).toEqual(['2027-01-31', '2027-03-01']);
});

describe('isClosureWeekdayRelevant', () => {
  const SATURDAY = 6;

  it.each([
    ['05:59', true],
    ['06:00', false],
  ])("at %s on Sunday, Saturday's history bears on today: %s", (time, expectedResult) => {
    const nowMs = Date.parse(`2027-01-10T${time}:00+09:00`);

    expect(isClosureWeekdayRelevant(SATURDAY, '2027-01-10', nowMs)).toBe(expectedResult);
  });

  it("does not apply last night's weekday to a later date", () => {
    expect(isClosureWeekdayRelevant(SATURDAY, '2027-01-17', Date.parse('2027-01-10T02:00:00+09:00'))).toBe(false);
  });
});

describe('a closure on Saturdays', () => {
  it.each([
    ['20:30', 6, '2027-01-09T18:29', false],
    ['20:30', 6, '2027-01-09T18:30', true],
    ['20:30', 6, '2027-01-09T22:31', false],
    ['20:30', 6, '2027-01-08T20:30', false],
    ['20:30', 3, '2027-01-09T20:30', false],
    ['00:30', 4, '2027-01-09T23:00', true],
    ['00:30', 4, '2027-01-10T01:00', true],
    ['00:30', 4, '2027-01-09T01:00', false],
  ])('from %s on %i of 8 days is likely at %s: %s', (medianTime, closedDayCount, time, expectedResult) => {
    const pattern = { weekday: 6, closedDayCount, observedDayCount: 8, medianTime };

    expect(isClosureLikely(pattern, Date.parse(`${time}+09:00`))).toBe(expectedResult);
  });
});
