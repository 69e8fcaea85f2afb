import { isClosureLikely, isClosureWeekdayRelevant, roundTime } from '../closureHistory';

it.each([
  ['20:32', '20:30'],
  ['20:58', '21:00'],
  ['23:58', '00:00'],
])('rounds the time %s to %s', (time, expectedTime) => {
  expect(roundTime(time)).toBe(expectedTime);
});

describe('isClosureWeekdayRelevant', () => {
  const SATURDAY = 6;

  it.each([
    ['05:59', true],
    ['06:00', false],
  ])("at %s on Sunday, Saturday's history applies to today: %s", (time, expectedResult) => {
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
