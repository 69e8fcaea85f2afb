import { parseHourly } from '@/testing/predictionFixtures';

import { listForecastDates, summarizeHours } from '../predictions';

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

it('covers today and the next 29 days', () => {
  const dates = listForecastDates('2027-01-31');

  expect([dates.at(0), dates.at(-1)]).toEqual(['2027-01-31', '2027-03-01']);
});
