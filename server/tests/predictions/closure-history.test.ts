import { describe, expect, it } from 'vitest';
import { summarizeClosures } from '../../src/predictions/closure-history.js';

function summarizeJapanTimes(...times) {
  return summarizeClosures(times.map((time) => new Date(`${time}+09:00`)));
}

describe('summarizeClosures', () => {
  it('counts the closed days of a weekday and takes their median time', () => {
    expect(summarizeJapanTimes('2026-12-05T23:00', '2026-12-12T19:00', '2026-12-19T20:30')).toEqual([
      { weekday: 6, closedDayCount: 3, observedDayCount: 8, medianTime: '20:30' },
    ]);
  });

  it('leaves out a weekday with one closed day', () => {
    expect(summarizeJapanTimes('2026-12-04T21:00', '2026-12-05T21:00')).toEqual([]);
  });

  it('takes the midpoint of two times on either side of midnight', () => {
    expect(summarizeJapanTimes('2026-12-05T23:30', '2026-12-13T01:30')).toMatchObject([
      { weekday: 6, medianTime: '00:30' },
    ]);
  });

  it.each([
    { time: '05:59', expectedWeekday: 6 },
    { time: '06:00', expectedWeekday: 0 },
  ])('counts Sunday $time towards weekday $expectedWeekday', ({ time, expectedWeekday }) => {
    expect(summarizeJapanTimes(`2026-12-06T${time}`, `2026-12-13T${time}`)).toMatchObject([
      { weekday: expectedWeekday, medianTime: time },
    ]);
  });
});
