import { getSourceAgeMinutes, isStatusExpired } from '../status';

const REPORTED_AT = '2027-01-10T03:00:00.000Z';

function getTimeAfter(seconds: number) {
  return Date.parse(REPORTED_AT) + seconds * 1000;
}

it.each([
  [0, 5],
  [300, 5],
  [301, 10],
  [1560, 30],
])('rounds a source age of %d seconds up to %d minutes', (ageSeconds, expectedMinutes) => {
  expect(getSourceAgeMinutes(REPORTED_AT, getTimeAfter(ageSeconds))).toBe(expectedMinutes);
});

it.each([
  [3600, false],
  [3601, true],
])('with a last report %d seconds old, isStatusExpired is %s', (ageSeconds, expectedResult) => {
  expect(isStatusExpired({ status: 'full', lastReportAt: REPORTED_AT }, getTimeAfter(ageSeconds))).toBe(expectedResult);
});
